import { useRef, type ReactNode } from "react";
import { Animated, Platform, View, type ViewProps } from "react-native";
import { useAnimatedTransition, useBrowserTransition, type TransitionOptions } from "./animation";

/** A style's value while the view is inactive, and while it is active. */
type Range = [number, number];

type Ranges = Record<"opacity" | "translateX" | "translateY" | "scale", Range>;

type TransitionViewProps = ViewProps &
  Partial<Ranges> & {
    /** Without it, the view becomes active when it mounts. */
    isActive?: boolean;
    durationMs: number;
  };

type PlatformProps = {
  viewProps: ViewProps;
  ranges: Ranges;
  rangeIndex: number;
  options: TransitionOptions;
};

const ALWAYS_ZERO: Range = [0, 0];
const ALWAYS_ONE: Range = [1, 1];

/** Eases between two states off the JavaScript thread, so that no frame of it renders. */
export function TransitionView({
  isActive,
  durationMs,
  opacity = ALWAYS_ONE,
  translateX = ALWAYS_ZERO,
  translateY = ALWAYS_ZERO,
  scale = ALWAYS_ONE,
  ...viewProps
}: TransitionViewProps): ReactNode {
  const PlatformView = Platform.OS === "web" ? BrowserTransitionView : NativeTransitionView;
  return (
    <PlatformView
      viewProps={viewProps}
      ranges={{ opacity, translateX, translateY, scale }}
      rangeIndex={Number(isActive ?? true)}
      options={{ durationMs, initialValue: Number(isActive ?? false) }}
    />
  );
}

function BrowserTransitionView({
  viewProps,
  ranges,
  rangeIndex,
  options,
}: PlatformProps): ReactNode {
  const { opacity, translateX, translateY, scale } = ranges;
  const viewRef = useRef<View>(null);
  const getKeyframe = (index: number): { opacity?: number; transform: string } => ({
    opacity: opacity[index],
    transform: `translate(${translateX[index]}px, ${translateY[index]}px) scale(${scale[index]})`,
  });
  useBrowserTransition(viewRef, rangeIndex, getKeyframe, options);
  return <View ref={viewRef} {...viewProps} style={[viewProps.style, getKeyframe(rangeIndex)]} />;
}

function NativeTransitionView({
  viewProps,
  ranges,
  rangeIndex,
  options,
}: PlatformProps): ReactNode {
  const progress = useAnimatedTransition(rangeIndex, options);
  const interpolateRange = (outputRange: Range): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const animatedStyle = {
    opacity: interpolateRange(ranges.opacity),
    transform: [
      { translateX: interpolateRange(ranges.translateX) },
      { translateY: interpolateRange(ranges.translateY) },
      { scale: interpolateRange(ranges.scale) },
    ],
  };
  return <Animated.View {...viewProps} style={[viewProps.style, animatedStyle]} />;
}
