import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ZoomableViewProps } from "./zoom/ZoomableContent";
import { createZoomBounds, type Size } from "./zoom/zoomGeometry";

/** In a browser the gesture libraries are a script of their own, whose download can fail. */
export const ZOOM_MODULE_QUERY = {
  queryKey: ["zoomModule"],
  queryFn: () => import("./zoom/ZoomableContent"),
  staleTime: "static",
  gcTime: Infinity,
} as const;

/** Fills its parent, and fits `children` inside it until the user zooms. */
export function ZoomableView(props: ZoomableViewProps): ReactElement {
  const [viewport, setViewport] = useState<Size | null>(null);
  const { data: zoomModule } = useQuery(ZOOM_MODULE_QUERY);
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setViewport(layout);
      }}
    >
      {viewport !== null &&
        (zoomModule ? (
          <zoomModule.ZoomableContent viewport={viewport} {...props} />
        ) : (
          <View style={createZoomBounds(viewport, props.aspectRatio, 1).content}>
            {props.children}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
