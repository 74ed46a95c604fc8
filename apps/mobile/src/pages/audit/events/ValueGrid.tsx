import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LabeledValue } from "../../../components/LabeledValue";
import { useLayout } from "../../../theme/useLayout";
import type { FieldValue } from "./recordFields";

type ValueGridProps = { values: readonly FieldValue[]; columnCount?: number; children?: ReactNode };

/** A longer value takes a whole row. */
const MAX_CELL_TEXT_LENGTH = 38;

export function ValueGrid({ values, columnCount, children }: ValueGridProps): ReactNode {
  const { isCompact } = useLayout();
  const cellStyle = { width: `${100 / (columnCount ?? (isCompact ? 2 : 3))}%` } as const;
  const longValues = values.filter(({ value }) => value.length > MAX_CELL_TEXT_LENGTH);
  const shortValues = values.filter((value) => !longValues.includes(value));

  return (
    <View style={styles.grid}>
      {[...longValues, ...shortValues].map((value, index) => (
        <View key={value.label} style={[styles.cell, index >= longValues.length && cellStyle]}>
          <LabeledValue {...value} />
        </View>
      ))}
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, cellStyle]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12, marginRight: -10 },
  cell: { width: "100%", paddingRight: 10 },
});
