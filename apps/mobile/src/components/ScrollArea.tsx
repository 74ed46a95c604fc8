import { useEffect, useRef, type ComponentRef, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { PANE_GAP } from "../theme/metrics";
import { KeyboardAwareScrollView } from "./keyboardViews";
import { useBottomInset } from "./useBottomInset";
import { useOverflowEdge } from "./useOverflowEdge";

type ScrollAreaProps = {
  children: ReactNode;
  gap?: number;
  /** Centres content that is shorter than the area. */
  isCentered?: boolean;
  maxWidth?: number;
  /** A change scrolls back to the top without remounting the content. */
  scrollKey?: string;
  hasOverflowEdge?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

/** Leaves room for a field's error between the focused input and the keyboard. */
const KEYBOARD_OFFSET = 48;

export function ScrollArea({
  children,
  gap = PANE_GAP,
  isCentered,
  maxWidth,
  scrollKey,
  hasOverflowEdge,
  contentStyle,
}: ScrollAreaProps): ReactNode {
  const paddingBottom = useBottomInset();
  const { measurementProps, edgeStyle } = useOverflowEdge();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  useEffect(() => {
    if (scrollKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey]);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      tabIndex={0}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...(hasOverflowEdge && measurementProps)}
      style={[styles.scrollView, hasOverflowEdge && edgeStyle]}
      contentContainerStyle={styles.container}
    >
      <View
        style={[
          styles.content,
          isCentered && styles.centered,
          { gap, maxWidth, paddingBottom },
          contentStyle,
        ]}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, alignSelf: "center", width: "100%" },
  centered: { justifyContent: "center" },
});
