import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "../../components/Row";

/** Lays its children out side by side at equal widths, or one under another where they do not fit. */
export function TileRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap={12} align="stretch" isWrapping>
      {Children.map(children, (child) => child && <View style={styles.tile}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexShrink: 1, flexBasis: 236 } });
