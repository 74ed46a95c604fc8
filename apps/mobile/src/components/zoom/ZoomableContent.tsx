import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { IconButton } from "../IconButton";
import { useZoom, type ZoomOptions } from "./useZoom";
import { createZoomBounds, type Size } from "./zoomGeometry";

export type ZoomableViewProps = ZoomOptions & {
  /** Width over height of the box that `children` are laid out in. */
  aspectRatio: number;
  maxScale?: number;
  children: ReactNode;
};

const BUTTON_ZOOM_FACTOR = 2;
const WHEEL_PIXELS_PER_DOUBLING = 300;
/** A browser reports a trackpad's pinch as small wheel steps with the control key held. */
const PINCH_PIXELS_PER_DOUBLING = 70;

export function ZoomableContent({
  viewport: { width, height },
  aspectRatio,
  maxScale = 6,
  children,
  ...options
}: ZoomableViewProps & { viewport: Size }): ReactElement {
  const { t } = useTranslation();
  const bounds = useMemo(
    () => createZoomBounds({ width, height }, aspectRatio, maxScale),
    [width, height, aspectRatio, maxScale],
  );
  const { gesture, animatedStyle, zoomBy } = useZoom(bounds, options);
  const viewportRef = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS !== "web") return;
    // In a browser a View's ref is its element. React's own wheel listener is passive.
    const element = viewportRef.current as unknown as HTMLElement;
    function handleWheel(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const pixelCount = event.ctrlKey ? PINCH_PIXELS_PER_DOUBLING : WHEEL_PIXELS_PER_DOUBLING;
      zoomBy(2 ** (-event.deltaY / pixelCount), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    }
    element.addEventListener("wheel", handleWheel, { passive: false });
    return () => element.removeEventListener("wheel", handleWheel);
  }, [zoomBy]);

  return (
    <View ref={viewportRef} style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[bounds.content, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="SearchZoomOut"
          variant="secondary"
          label={t("photos.zoomOut")}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="SearchZoomIn"
          variant="secondary"
          label={t("photos.zoomIn")}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: "center", justifyContent: "center" },
  buttons: { position: "absolute", right: 12, bottom: 12, flexDirection: "row", gap: 8 },
});
