import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "../../components/Column";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import type { SyncState } from "../../domain/StudyView";
import { useLayout } from "../../theme/useLayout";
import { RejectedChangeNotice } from "./RejectedChangeNotice";
import { SyncStateBadge } from "./SyncStateBadge";

type RecordHeadingProps = {
  /** The record's number, or null while it has not synced. */
  label: string | null;
  text: string;
  syncState: SyncState | undefined;
  action: ReactNode;
  /** Badges and remarks that follow the label. */
  children: ReactNode;
};

const MAX_HEADLINE_LENGTH = 140;
const MAX_TITLE_LENGTH = 400;

/** The top of a detail pane. The text is never truncated; a longer one gets a smaller style. */
export function RecordHeading({
  label,
  text,
  syncState,
  action,
  children,
}: RecordHeadingProps): ReactNode {
  const { isCompact } = useLayout();
  const titleVariant = text.length > MAX_TITLE_LENGTH ? "titleMedium" : "titleLarge";
  const variant = isCompact || text.length > MAX_HEADLINE_LENGTH ? titleVariant : "headline";

  return (
    <Column>
      <Row align="flex-start">
        <Row flex={1} isWrapping>
          {label !== null && <Text variant="titleMedium">{label}</Text>}
          {children}
          <SyncStateBadge syncState={syncState} />
        </Row>
        <View style={styles.action}>{action}</View>
      </Row>
      <Text variant={variant} isHeading>
        {text}
      </Text>
      {syncState === "rejected" && <RejectedChangeNotice />}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -10, marginRight: -6 } });
