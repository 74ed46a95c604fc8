import { useState } from "react";
import type { ScrollViewProps, ViewStyle } from "react-native";
import { useTheme } from "../theme/useTheme";

type OverflowEdge = {
  measurementProps: Pick<ScrollViewProps, "onLayout" | "onContentSizeChange">;
  edgeStyle: ViewStyle;
};

/** Draws a line between a scroll view and the actions pinned under it while its content overflows. */
export function useOverflowEdge(): OverflowEdge {
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    measurementProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
    edgeStyle: {
      borderBottomWidth: 1,
      borderBottomColor: contentHeight > viewportHeight ? colors.outlineVariant : "transparent",
    },
  };
}
