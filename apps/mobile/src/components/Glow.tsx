import { memo, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

type GlowProps = {
  color: string;
  opacity: number;
  /** The centre and radius, in percent of the parent's width and height. */
  x: number;
  y: number;
  radius: number;
  /** Keeps the gradient circular by measuring in percent of the longer side. */
  isCircular?: boolean;
};

/** A radial gradient that fills its parent. */
export const Glow = memo(function Glow({
  color,
  opacity,
  x,
  y,
  radius,
  isCircular,
}: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio={isCircular ? "xMaxYMin slice" : "none"}
      >
        <Defs>
          <RadialGradient id={gradientId} cx={x} cy={y} r={radius} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.45} stopColor={color} stopOpacity={opacity * 0.42} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
