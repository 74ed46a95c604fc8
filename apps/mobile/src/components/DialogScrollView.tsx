import { createContext, useCallback, useEffect, useRef, type ReactNode } from "react";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useOverflowEdge } from "./useOverflowEdge";

type DialogScrollViewProps = { children: ReactNode; contentStyle: StyleProp<ViewStyle> };

type RevealView = (view: Pick<View, "measureLayout"> | null) => void;

/** Scrolls a descendant of the dialog into view. */
export const RevealViewContext = createContext<RevealView | null>(null);

/** Leaves room for the label above an input. */
const REVEAL_MARGIN = 36;

export function DialogScrollView({ children, contentStyle }: DialogScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const isRevealingRef = useRef(false);
  const { measurementProps, edgeStyle } = useOverflowEdge();

  // Of several fields that become invalid in one frame, only the first is revealed.
  const revealView = useCallback<RevealView>((view) => {
    if (!view || isRevealingRef.current) return;
    isRevealingRef.current = true;
    requestAnimationFrame(() => {
      isRevealingRef.current = false;
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) }),
      );
    });
  }, []);

  // The keyboard shrinks the dialog, which can leave the focused input outside it.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      revealView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [revealView]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      {...measurementProps}
      style={[styles.scrollView, edgeStyle]}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 1 } });
