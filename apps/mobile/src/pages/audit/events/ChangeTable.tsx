import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "../../../components/Column";
import { Icon } from "../../../components/Icon";
import { LabeledValue } from "../../../components/LabeledValue";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useLayout } from "../../../theme/useLayout";
import type { FieldChange } from "./recordFields";

type ChangeTableProps = {
  changes: readonly FieldChange[];
  beforeLabel: string;
  afterLabel: string;
};

export function ChangeTable({ changes, beforeLabel, afterLabel }: ChangeTableProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Column>
      {changes.map(({ label, before, after }) => (
        <View key={label} style={isCompact ? styles.stacked : styles.inline}>
          <Text weight="bold" style={!isCompact && styles.field}>
            {label}
          </Text>
          <Row gap={0} align="flex-start" flex={isCompact ? undefined : 2}>
            <Row align="flex-start" style={styles.before}>
              <Column flex={1}>
                <LabeledValue label={beforeLabel}>
                  <Text color="onSurfaceVariant">{before}</Text>
                </LabeledValue>
              </Column>
              <Icon name="ArrowRight" size={16} color="onSurfaceVariant" />
            </Row>
            <Column flex={1}>
              <LabeledValue label={afterLabel} value={after} />
            </Column>
          </Row>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 4 },
  inline: { flexDirection: "row", marginRight: -10 },
  field: { flex: 1 },
  before: { width: "50%", paddingRight: 12 },
});
