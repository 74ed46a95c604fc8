import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { DISABLED_STYLE, useButtonColors, type ButtonVariant } from "./buttonColors";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ScalePressable } from "./ScalePressable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  isDisabled,
}: IconButtonProps): ReactNode {
  const { containerStyle, foreground } = useButtonColors(variant);
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      pressedScale={0.92}
      style={[styles.button, containerStyle, isDisabled && DISABLED_STYLE]}
    >
      <Icon name={icon} color={foreground} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
});
