import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from "react";
import { Animated, Easing, Platform } from "react-native";
import { nativeLibraries } from "./nativeLibraries";

export const HAS_NATIVE_DRIVER = Platform.OS !== "web";

/** `Easing.out(Easing.cubic)` in CSS. */
const BROWSER_EASING = "cubic-bezier(0.33, 1, 0.68, 1)";

const reducedMotionQuery =
  Platform.OS === "web" ? window.matchMedia("(prefers-reduced-motion: reduce)") : null;

export const useReducedMotion =
  nativeLibraries?.reanimated.useReducedMotion ??
  ((): boolean => reducedMotionQuery?.matches === true);

export type TransitionOptions = {
  durationMs: number;
  initialValue: number;
  /** Set when the value drives anything but opacity or a transform. */
  isLayoutValue?: boolean;
};

/** Returns a value that eases to `targetValue`, or jumps to it under reduced motion. */
export function useAnimatedTransition(
  targetValue: number,
  { durationMs, initialValue, isLayoutValue = false }: TransitionOptions,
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

/**
 * Has the browser ease the element in `elementRef`, which is rendered with the style of
 * `targetValue`, from that of the previous value. `Animated` would render once per frame there.
 */
export function useBrowserTransition(
  elementRef: RefObject<unknown>,
  targetValue: number,
  getKeyframe: (value: number) => Keyframe,
  { durationMs, initialValue }: TransitionOptions,
): void {
  const isMotionReduced = useReducedMotion();
  const lastTargetRef = useRef(initialValue);

  const animateFrom = useEffectEvent((value: number) => {
    if (isMotionReduced || !(elementRef.current instanceof Element)) return;
    elementRef.current.animate([getKeyframe(value), getKeyframe(targetValue)], {
      duration: durationMs,
      easing: BROWSER_EASING,
    });
  });
  useLayoutEffect(() => {
    if (lastTargetRef.current !== targetValue) animateFrom(lastTargetRef.current);
    lastTargetRef.current = targetValue;
  }, [targetValue]);
}
