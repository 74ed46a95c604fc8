import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../theme/metrics";
import { DISABLED_STYLE, useButtonColors } from "./buttonColors";
import { playSelectionHaptic } from "./haptics";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: "button" | "radio";
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: "inset" | "surface";
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

const SELECTION_ATTRIBUTES = {
  radio: "aria-checked",
  button: Platform.OS === "web" ? "aria-pressed" : "aria-selected",
};

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected,
  icon,
  trailingIcon,
  variant = "inset",
  accessibilityLabel,
  isDisabled,
}: ChipProps): ReactNode {
  const idleVariant = variant === "inset" ? "tonal" : "surface";
  const { containerStyle, foreground } = useButtonColors(isSelected ? "secondary" : idleVariant);

  return (
    <ScalePressable
      role={role}
      aria-label={accessibilityLabel}
      {...{ [SELECTION_ATTRIBUTES[role]]: isSelected }}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.chip, containerStyle, isDisabled && DISABLED_STYLE]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text weight="semibold" color={foreground} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: TOUCH_TARGET / 2,
  },
  label: { fontSize: 14, lineHeight: 18 },
});
