import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../theme/useLayout";
import { ButtonRow } from "./ButtonRow";
import { Card } from "./Card";
import { Column } from "./Column";
import { ScrollArea } from "./ScrollArea";
import { useCanPinControls } from "./useCanPinControls";

type DetailPaneProps = {
  children: ReactNode;
  header?: ReactNode;
  actions?: ReactNode;
  /** Beside the actions, or above them where they do not fit side by side. */
  actionsNote?: ReactNode;
  /** When false, `children` fill the pane and do their own scrolling. */
  isScrollable?: boolean;
  /** A change scrolls back to the top without remounting the content. */
  scrollKey?: string;
};

export function DetailPane({
  children,
  header,
  actions,
  actionsNote,
  isScrollable = true,
  scrollKey,
}: DetailPaneProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isNarrow } = useLayout();

  const isPinned = useCanPinControls() || !isScrollable;
  const padding = isNarrow ? 11 : isCompact ? 15 : 20;

  const footer = Boolean(actions || actionsNote) && (
    <View style={isCompact ? styles.stackedFooter : styles.footer}>
      {Boolean(actionsNote) && <View style={!isCompact && styles.note}>{actionsNote}</View>}
      {Boolean(actions) && (
        <View style={!isCompact && styles.actions}>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      )}
    </View>
  );
  const contentStyle = {
    paddingHorizontal: padding,
    paddingTop: isPinned && header ? 4 : padding,
    paddingBottom: isPinned && footer ? 4 : padding,
  };

  return (
    <Card role="region" aria-label={t("common.details")} padding={0} gap={0} style={styles.pane}>
      {isPinned && Boolean(header) && (
        <Column style={{ padding, paddingBottom: 8 }}>{header}</Column>
      )}
      {isScrollable ? (
        <ScrollArea
          hasOverflowEdge={isPinned && Boolean(footer)}
          scrollKey={scrollKey}
          contentStyle={contentStyle}
        >
          {!isPinned && header}
          {children}
          {!isPinned && footer}
        </ScrollArea>
      ) : (
        <Column flex={1} style={[contentStyle, styles.flush]}>
          {children}
        </Column>
      )}
      {isPinned && footer && <View style={{ padding, paddingTop: 12 }}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: "hidden" },
  flush: { paddingBottom: 0 },
  stackedFooter: { gap: 10 },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 12 },
  note: { flexGrow: 99, flexShrink: 1, flexBasis: 260 },
  actions: { flexGrow: 1, maxWidth: "100%" },
});
