import { useState, type ReactNode } from "react";
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { HAS_NATIVE_DRIVER } from "./animation";

type ScalePressableProps = Omit<PressableProps, "style" | "children"> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Shrinks while pressed. Under reduced motion it dims instead. */
export function ScalePressable({
  pressedScale = 0.97,
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: ScalePressableProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [feedback] = useState(() => new Animated.Value(1));

  function showPressState(isPressed: boolean): void {
    if (isMotionReduced) {
      feedback.setValue(isPressed ? 0.7 : 1);
      return;
    }
    Animated.spring(feedback, {
      toValue: isPressed ? pressedScale : 1,
      speed: 50,
      bounciness: 0,
      useNativeDriver: HAS_NATIVE_DRIVER,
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
