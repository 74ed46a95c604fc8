import { useDeferredValue, type ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

type LayerProps = ViewProps & {
  /** Hides the content but keeps its state, layout and scroll position. */
  isHidden?: boolean;
  /** Takes the content out of the accessibility tree and the keyboard's focus order. */
  isInert?: boolean;
};

/**
 * A view that can be covered by another. It never uses `display: none`, under which a virtualised
 * list measures every row as zero and renders them all.
 */
export function Layer({
  isHidden = false,
  isInert = isHidden,
  style,
  ...viewProps
}: LayerProps): ReactNode {
  // `inert` restyles every descendant, so a dialog is drawn first. Its scrim already takes taps.
  const inert = useDeferredValue(isInert) && isInert;
  return (
    <View
      {...viewProps}
      aria-hidden={isInert}
      {...(Platform.OS === "web" ? { inert } : { collapsable: false })}
      style={[styles.layer, style, isHidden && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  hidden: {
    opacity: 0,
    pointerEvents: "none",
    // `contentVisibility` keeps the content's computed styles and layout for when it is shown again.
    ...(Platform.OS === "web" && { visibility: "hidden", contentVisibility: "hidden" }),
  },
});
