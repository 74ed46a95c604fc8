import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { LabeledValue } from "../../../components/LabeledValue";
import { useLayout } from "../../../theme/useLayout";
import type { FieldValue } from "./recordFields";

type ValueGridProps = {
  values: readonly FieldValue[];
  /** The last cell. */
  children?: ReactNode;
};

const MIN_CELL_WIDTH = 140;
const MAX_COLUMN_COUNT = 3;

/** Lays values out in as many columns as fit. It measures itself, since it also sits in panels. */
export function ValueGrid({ values, children }: ValueGridProps): ReactNode {
  const { width: windowWidth, fontScale } = useLayout();
  const [width, setWidth] = useState(windowWidth);
  const fittingColumnCount = Math.floor(width / (MIN_CELL_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingColumnCount));
  const columnStyle = { width: `${100 / columnCount}%` } as const;

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {values.map(({ label, value, isWide }) => (
        <View key={label} style={[styles.cell, !isWide && columnStyle]}>
          <LabeledValue label={label} value={value} />
        </View>
      ))}
      {Boolean(children) && <View style={[styles.cell, columnStyle]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12 },
  cell: { width: "100%", paddingRight: 8 },
});
