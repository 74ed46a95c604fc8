import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyles } from "../theme/createStyles";
import { RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { playSelectionHaptic } from "./haptics";
import type { Option } from "./Option";
import { ScalePressable } from "./ScalePressable";
import { useSurfaceStyles } from "./surfaceStyles";
import { Text } from "./Text";

type Segment<Value> = Option<Value> & {
  count?: number;
  /** Outlines the segment when selected instead of filling it. */
  isSubtle?: boolean;
};

export type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  variant?: "surface" | "inset";
  isDisabled?: boolean;
};

export function SegmentedControl<const Value>({
  label,
  options,
  value,
  onChange,
  variant = "surface",
  isDisabled,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const surfaceStyles = useSurfaceStyles();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, surfaceStyles[variant]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const selectedColor = option.isSubtle ? "onSurface" : "onSecondary";
        return (
          <ScalePressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.indicator, option.isSubtle && styles.subtle]} />}
            <Text
              weight={isSelected ? "bold" : "semibold"}
              color={isSelected ? selectedColor : "onSurfaceVariant"}
              align="center"
              style={styles.label}
            >
              {option.count === undefined ? option.label : `${option.label} · ${option.count}`}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    minWidth: 64,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  indicator: {
    position: "absolute",
    inset: 3,
    borderRadius: RADIUS.icon,
    backgroundColor: colors.secondary,
  },
  subtle: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  label: { fontSize: 14 },
}));
