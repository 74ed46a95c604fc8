import type { ReactNode } from "react";
import { createStyles } from "../theme/createStyles";
import { RADIUS, TAB_BAR_HEIGHT } from "../theme/metrics";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

type FloatingActionButtonProps = {
  icon: IconName;
  label: string;
  isLabelVisible?: boolean;
  onPress: () => void;
};

export function FloatingActionButton({
  icon,
  label,
  isLabelVisible,
  onPress,
}: FloatingActionButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isLabelVisible && styles.extended]}
    >
      <Icon name={icon} size={24} color="onPrimary" />
      {isLabelVisible && (
        <Text variant="titleMedium" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minWidth: TAB_BAR_HEIGHT,
    height: TAB_BAR_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 18px ${colors.brand}59`,
  },
  extended: { paddingHorizontal: 22 },
}));
