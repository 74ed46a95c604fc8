import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LabeledValue } from "../../../components/LabeledValue";
import { Text } from "../../../components/Text";
import { useLayout } from "../../../theme/useLayout";
import type { FieldChange } from "./recordFields";

type ChangeTableProps = {
  changes: readonly FieldChange[];
  beforeLabel: string;
  afterLabel: string;
};

export function ChangeTable({ changes, beforeLabel, afterLabel }: ChangeTableProps): ReactNode {
  const valueStyle = useLayout().hasLargeText ? styles.stackedValue : styles.value;
  return changes.map(({ label, before, after }) => (
    <View key={label} role="group" aria-label={label} style={styles.row}>
      <Text weight="bold" style={styles.field}>
        {label}
      </Text>
      <View style={styles.values}>
        <View style={valueStyle}>
          <LabeledValue label={beforeLabel}>
            <Text color="onSurfaceVariant">{before}</Text>
          </LabeledValue>
        </View>
        <View style={valueStyle}>
          <LabeledValue label={afterLabel} value={after} />
        </View>
      </View>
    </View>
  ));
}

// The values move under the field's name at the width where ValueGrid drops its third column.
const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", rowGap: 4 },
  field: { flexGrow: 1, flexBasis: 140 },
  values: { flexDirection: "row", flexWrap: "wrap", flexGrow: 2, flexShrink: 1, flexBasis: 280 },
  stackedValue: { width: "100%" },
  value: { width: "50%", paddingRight: 8 },
});
