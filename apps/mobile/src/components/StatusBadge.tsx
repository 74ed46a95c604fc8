import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../theme/useTheme";
import { Decoration } from "./Decoration";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { getToneColors, type Tone } from "./tones";

type StatusBadgeProps = { label: string; tone?: Tone; icon?: IconName; isSolid?: boolean };

export const StatusBadge = memo(function StatusBadge({
  label,
  tone = "neutral",
  icon,
  isSolid,
}: StatusBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = getToneColors(tone, isSolid);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && (
          <Decoration>
            <Icon name={icon} size={16} color={foreground} isBold />
          </Decoration>
        )}
        <Text variant="label" weight="semibold" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Keeps the badge at its own width in a column, without overriding a row's alignment.
  container: { flexDirection: "row", maxWidth: "100%" },
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 5,
    minHeight: 28,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 14,
  },
});
