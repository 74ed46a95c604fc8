import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, type FlexProps } from "./Column";

type RowProps = FlexProps & { isWrapping?: boolean };

export function Row({
  gap = 8,
  align = "center",
  isWrapping,
  style,
  ...flexProps
}: RowProps): ReactNode {
  return (
    <Column
      {...flexProps}
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", maxWidth: "100%" },
  wrapping: { flexWrap: "wrap" },
});
