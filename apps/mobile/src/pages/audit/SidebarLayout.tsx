import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollArea } from "../../components/ScrollArea";
import { PANE_GAP } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";

type SidebarLayoutProps = {
  /** Shown in an expanded window only. */
  sidebar: ReactNode;
  children: ReactNode;
};

export function SidebarLayout({ sidebar, children }: SidebarLayoutProps): ReactNode {
  const { isExpanded, listPaneWidth } = useLayout();
  return (
    <View style={styles.panes}>
      {isExpanded && (
        <View style={{ width: listPaneWidth }}>
          <ScrollArea gap={12}>{sidebar}</ScrollArea>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: PANE_GAP },
  content: { flex: 1 },
});
