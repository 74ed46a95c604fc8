import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "./Column";
import { useLayout } from "../theme/useLayout";

/** Gives each child an equal column on a wide window, and stacks them on a narrower one. */
export function CardColumns({ children }: { children: ReactNode }): ReactElement {
  const { isExpanded } = useLayout();
  return (
    <View style={[styles.columns, isExpanded && styles.expandedColumns]}>
      {Children.map(children, (child) => (
        <Column gap={16} flex={isExpanded ? 1 : undefined}>
          {child}
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: 16 },
  expandedColumns: { flexDirection: "row" },
});
