import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Decoration } from "./Decoration";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Row } from "./Row";
import { Text } from "./Text";

export const Hint = memo(function Hint({
  message,
  icon = "InfoCircle",
}: {
  message: string;
  icon?: IconName;
}): ReactNode {
  return (
    <Row style={styles.hint}>
      <Decoration>
        <Icon name={icon} size={18} color="onSurfaceVariant" />
      </Decoration>
      <Text variant="label">{message}</Text>
    </Row>
  );
});

const styles = StyleSheet.create({ hint: { flexShrink: 1 } });
