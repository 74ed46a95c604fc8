import { useEffect, useRef, useState } from "react";
import { Animated, Easing } from "react-native";
import { useReducedMotion as useNativeReducedMotion } from "react-native-reanimated";
import { IS_WEB } from "./platform";

export const HAS_NATIVE_DRIVER = !IS_WEB;

const reducedMotionQuery = IS_WEB ? window.matchMedia("(prefers-reduced-motion: reduce)") : null;

/** A browser reads the setting itself, so that it loads Reanimated only for a zoomable image. */
export const useReducedMotion = reducedMotionQuery
  ? (): boolean => reducedMotionQuery.matches
  : useNativeReducedMotion;

type TransitionOptions = {
  durationMs: number;
  initialValue?: number;
  /** Set when the value drives anything but opacity or a transform. */
  isLayoutValue?: boolean;
};

/** Returns a value that eases to `targetValue`, or jumps to it under reduced motion. */
export function useAnimatedTransition(
  targetValue: number,
  { durationMs, initialValue = targetValue, isLayoutValue = false }: TransitionOptions,
): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? targetValue : initialValue));
  const lastTargetRef = useRef(initialValue);

  useEffect(() => {
    if (lastTargetRef.current === targetValue) return;
    lastTargetRef.current = targetValue;
    Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: HAS_NATIVE_DRIVER && !isLayoutValue,
    }).start();
  }, [value, targetValue, durationMs, isLayoutValue, isMotionReduced]);

  return value;
}
