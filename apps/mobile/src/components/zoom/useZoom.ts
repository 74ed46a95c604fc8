import { useCallback, useMemo } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  clampOffset,
  IDENTITY_TRANSFORM,
  zoomAroundPoint,
  zoomToRegion,
  type Point,
  type Region,
  type ZoomBounds,
} from "./zoomGeometry";

export type ZoomOptions = {
  initialRegion?: Region | null;
  /** Called for a horizontal swipe at scale 1, with 1 for the next item and -1 for the previous. */
  onSwipe?: (step: -1 | 1) => void;
};

type Zoom = {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  /** Without `focus`, animates around the viewport's centre. */
  zoomBy: (factor: number, focus?: Point) => void;
};

const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE = 80;
/** A flick counts as far as its velocity would carry it in this time. */
const SWIPE_PROJECTION_SECONDS = 0.1;
const TIMING = { duration: 180 };

export function useZoom(bounds: ZoomBounds, { initialRegion, onSwipe }: ZoomOptions): Zoom {
  const transform = useSharedValue(
    initialRegion ? zoomToRegion(initialRegion, bounds) : { ...IDENTITY_TRANSFORM },
  );
  const swipeOffset = useSharedValue(0);
  const isSwiping = useSharedValue(false);

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      isSwiping.set(false);
      transform.set(
        zoomAroundPoint(transform.get(), scaleChange, { x: focalX, y: focalY }, bounds),
      );
    });

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onStart(({ numberOfPointers }) => {
        "worklet";
        isSwiping.set(
          onSwipe !== undefined && numberOfPointers === 1 && transform.get().scale <= 1,
        );
      })
      .onChange(({ changeX, changeY, translationX }) => {
        "worklet";
        const { scale, x, y } = transform.get();
        swipeOffset.set(isSwiping.get() ? translationX : 0);
        transform.set(clampOffset({ scale, x: x + changeX, y: y + changeY }, bounds));
      })
      .onEnd(({ translationX, velocityX }) => {
        "worklet";
        swipeOffset.set(withTiming(0, TIMING));
        const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
        if (onSwipe && isSwiping.get() && Math.abs(distance) > SWIPE_DISTANCE) {
          scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
        }
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd((focus) => {
        "worklet";
        const factor = transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
        transform.set(withTiming(zoomAroundPoint(transform.get(), factor, focus, bounds), TIMING));
      });

    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [bounds, isSwiping, onSwipe, swipeOffset, transform]);

  const animatedStyle = useAnimatedStyle(() => {
    "worklet";
    // Clamped here too, because a rotation changes `bounds` without a gesture.
    const { scale, x, y } = clampOffset(transform.get(), bounds);
    return { transform: [{ translateX: x + swipeOffset.get() }, { translateY: y }, { scale }] };
  });

  const zoomBy = useCallback(
    (factor: number, focus?: Point) => {
      const center = { x: bounds.viewport.width / 2, y: bounds.viewport.height / 2 };
      const nextTransform = zoomAroundPoint(transform.get(), factor, focus ?? center, bounds);
      transform.set(focus ? nextTransform : withTiming(nextTransform, TIMING));
    },
    [bounds, transform],
  );

  return { gesture, animatedStyle, zoomBy };
}
