import { useEffect, useRef, type ReactNode } from "react";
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

/** Leaves room for the label above the focused input. */
const FOCUSED_INPUT_OFFSET = 36;

/** The keyboard shrinks a dialog, after which this scrolls its focused input back into view. */
export function DialogScrollView({ children, contentStyle }: DialogScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const { measurementProps, edgeStyle } = useOverflowEdge();

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_INPUT_OFFSET) }),
      );
    });
    return () => subscription.remove();
  }, []);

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
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 1 } });
