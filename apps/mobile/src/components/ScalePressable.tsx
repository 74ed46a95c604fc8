import { useState, type ReactNode } from "react";
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "./animation";

type ScalePressableProps = Omit<PressableProps, "style" | "children"> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.7;

/** Shrinks while pressed. Under reduced motion it dims instead. */
export const ScalePressable = Platform.OS === "web" ? TransitionPressable : SpringPressable;

/** Uses a CSS transition, because `Animated` would render once per frame and inline every style. */
function TransitionPressable({
  pressedScale = PRESSED_SCALE,
  style,
  ...pressableProps
}: ScalePressableProps): ReactNode {
  const pressedStyle = useReducedMotion()
    ? { opacity: PRESSED_OPACITY }
    : { transform: [{ scale: pressedScale }] };
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.transition, pressed && pressedStyle, style]}
    />
  );
}

function SpringPressable({
  pressedScale = PRESSED_SCALE,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: ScalePressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [feedback] = useState(() => new Animated.Value(1));

  function showPressState(isPressed: boolean): void {
    if (isMotionReduced) {
      feedback.setValue(isPressed ? PRESSED_OPACITY : 1);
      return;
    }
    Animated.spring(feedback, {
      toValue: isPressed ? pressedScale : 1,
      speed: 50,
      bounciness: 0,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        showPressState(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        showPressState(false);
        onPressOut?.(event);
      }}
      style={[
        isMotionReduced ? { opacity: feedback } : { transform: [{ scale: feedback }] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  transition: {
    opacity: 1,
    ...(Platform.OS === "web" && { transitionProperty: "transform", transitionDuration: "100ms" }),
  },
});
