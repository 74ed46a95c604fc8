import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { FontSizeLimit } from "../theme/FontSizeLimit";
import { useLayout } from "../theme/useLayout";

/** Keeps a control's focus outline inside the scroll view. */
const OUTLINE_MARGIN = 4;

/** A screen's header and banners. They scroll rather than take over half of the screen. */
export function PinnedArea({ children }: { children: ReactNode }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.area}
      contentContainerStyle={{ gap: isCompact ? 12 : 16, padding: OUTLINE_MARGIN }}
    >
      <FontSizeLimit isPinned>{children}</FontSizeLimit>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 0, flexShrink: 0, maxHeight: "50%", margin: -OUTLINE_MARGIN },
});
