import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { createStyles } from "../theme/createStyles";
import { RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { DISABLED_STYLE } from "./buttonColors";
import { Column } from "./Column";
import { Decoration } from "./Decoration";
import { playSelectionHaptic } from "./haptics";
import { IconContainer } from "./IconContainer";
import type { Option } from "./Option";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

type ChoiceRowProps = {
  role: "radio" | "checkbox";
  option: Omit<Option<unknown>, "value">;
  isChecked: boolean;
  onPress: () => void;
  isDisabled?: boolean;
};

/** One row of a radio group, a checkbox list or a picker. */
export function ChoiceRow({
  role,
  option,
  isChecked,
  onPress,
  isDisabled,
}: ChoiceRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <ScalePressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      pressedScale={0.99}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.row, isDisabled && DISABLED_STYLE]}
    >
      {option.icon && (
        <Decoration>
          <IconContainer icon={option.icon} />
        </Decoration>
      )}
      <Column gap={1} flex={1}>
        <Text weight={isChecked ? "bold" : "semibold"}>{option.label}</Text>
        {Boolean(option.description) && <Text variant="label">{option.description}</Text>}
      </Column>
      <View style={[styles.indicator, styles[role], isChecked && styles.checked]}>
        {isChecked && role === "radio" && <View style={styles.dot} />}
        {isChecked && role === "checkbox" && (
          <Svg width={14} height={14} viewBox="0 0 14 14" fill="none">
            <Path
              d="M2 7.5l3.5 3.5L12 3.5"
              stroke={colors.onSecondary}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TOUCH_TARGET + 4,
    paddingVertical: 10,
  },
  indicator: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.outline,
  },
  radio: { borderRadius: RADIUS.full },
  checkbox: { borderRadius: 7 },
  checked: { borderColor: colors.secondary, backgroundColor: colors.secondary },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.onSecondary },
}));
