import { use, type ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { LARGE_TOUCH_TARGET, RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { useLayout } from "../theme/useLayout";
import { DISABLED_STYLE, useButtonColors, type ButtonVariant } from "./buttonColors";
import { IsButtonStretchedContext } from "./ButtonRow";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ScalePressable } from "./ScalePressable";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** `primary` creates a record and `secondary` commits a change. */
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  size?: "medium" | "large";
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row equally with its flexible siblings. */
  isFlexible?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const MIN_FLEXIBLE_WIDTH = 112;

export function Button({
  label,
  onPress,
  variant = "secondary",
  icon,
  trailingIcon,
  size = "medium",
  isLoading = false,
  isDisabled = false,
  isFlexible,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const { containerStyle, foreground } = useButtonColors(variant);
  const { fontScale, isNarrow } = useLayout();
  const isStretched = use(IsButtonStretchedContext);

  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        containerStyle,
        size === "large" && styles.large,
        variant === "surface" && styles.pill,
        variant === "text" && styles.dense,
        isStretched && styles.stretched,
        isFlexible && [styles.flexible, { minWidth: MIN_FLEXIBLE_WIDTH * fontScale }],
        isNarrow && styles.dense,
        isDisabled && DISABLED_STYLE,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        icon && !isNarrow && <Icon name={icon} color={foreground} />
      )}
      <Text
        variant={size === "large" ? "titleMedium" : "body"}
        weight="bold"
        color={foreground}
        align="center"
      >
        {label}
      </Text>
      {trailingIcon && !isNarrow && <Icon name={trailingIcon} size={18} color={foreground} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  large: { minHeight: LARGE_TOUCH_TARGET, paddingHorizontal: 22 },
  pill: { borderRadius: TOUCH_TARGET / 2 },
  dense: { paddingHorizontal: 10 },
  stretched: { flexGrow: 1, paddingHorizontal: 14 },
  flexible: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 12 },
});
