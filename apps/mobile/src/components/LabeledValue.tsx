import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Column";
import { Text } from "./Text";

type LabeledValueProps = { label: string; value?: string; children?: ReactNode };

export function LabeledValue({ label, value, children }: LabeledValueProps): ReactNode {
  return (
    <Column gap={3} style={styles.container}>
      <Text variant="label">{label}</Text>
      {value !== undefined && <Text weight="semibold">{value}</Text>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { maxWidth: "100%" } });
