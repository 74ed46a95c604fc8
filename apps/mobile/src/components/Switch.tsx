import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyles } from "../theme/createStyles";
import { RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { useLayout } from "../theme/useLayout";
import { DISABLED_STYLE } from "./buttonColors";
import { playSelectionHaptic } from "./haptics";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { TransitionView } from "./TransitionView";

export type SwitchProps = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

/** The label is part of the touch target. */
export function Switch({
  label,
  description,
  value,
  onChange,
  accessibilityLabel = label,
  isDisabled,
}: SwitchProps): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useLayout();

  return (
    <ScalePressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      pressedScale={0.99}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={[styles.control, isNarrow && styles.wrapping]}
    >
      <View style={[styles.track, value && styles.activeTrack, isDisabled && DISABLED_STYLE]}>
        <TransitionView
          isActive={value}
          durationMs={140}
          translateX={[2, 22]}
          scale={[0.8, 1]}
          style={[styles.thumb, value && styles.activeThumb]}
        />
      </View>
      <View style={styles.texts}>
        <Text weight="semibold" color={value || description ? "onSurface" : "onSurfaceVariant"}>
          {label}
        </Text>
        {description !== undefined && <Text variant="label">{description}</Text>}
      </View>
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
  },
  wrapping: { flexWrap: "wrap" },
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: { borderColor: colors.info, backgroundColor: colors.info },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: colors.outline },
  activeThumb: { backgroundColor: colors.surface },
  texts: { flexShrink: 1 },
}));
