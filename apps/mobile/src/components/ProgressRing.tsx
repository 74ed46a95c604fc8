import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/useTheme";
import { ProgressArc } from "./ProgressArc";
import { Text } from "./Text";

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  size?: number;
  label?: string;
  accessibilityLabel: string;
  color?: ColorName;
  children?: ReactNode;
};

const TICK_COUNT = 48;
const MIN_SIZE_WITH_TICKS = 72;
// Lengths are in a 100-unit view box whose origin is the ring's centre.
const STROKE_WIDTH = 9;
const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  const formatPoint = (radius: number): string =>
    `${(radius * Math.cos(angle)).toFixed(2)} ${(radius * Math.sin(angle)).toFixed(2)}`;
  return `M${formatPoint(44.5)}L${formatPoint(49)}`;
}).join("");

export function ProgressRing({
  progress,
  size = 96,
  label,
  accessibilityLabel,
  color = "info",
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const hasTicks = size >= MIN_SIZE_WITH_TICKS;
  const radius = hasTicks ? 35.5 : 45;
  const innerDiameter = ((2 * radius - STROKE_WIDTH) * size) / 100;
  const fontSize = Math.min(innerDiameter * 0.32, (innerDiameter * 1.4) / (label?.length ?? 1));

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100" fill="none">
        {hasTicks && (
          <Path
            d={TICKS_PATH}
            stroke={colors[color]}
            strokeOpacity={0.6}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        )}
        <Circle r={radius} stroke={colors.outlineVariant} strokeWidth={STROKE_WIDTH} />
        {progress > 0 && (
          <ProgressArc
            progress={Math.min(progress, 1)}
            r={radius}
            stroke={colors[color]}
            strokeWidth={STROKE_WIDTH}
          />
        )}
      </Svg>
      <View style={styles.center}>
        {label !== undefined && (
          <Text
            weight="extrabold"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.25, letterSpacing: -0.3 }}
          >
            {label}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
