import { startTransition, useEffect, useRef, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { Circle } from "react-native-svg";
import { useAnimatedTransition, useBrowserTransition, useReducedMotion } from "./animation";

type ProgressArcProps = {
  /** Above 0, up to 1. */
  progress: number;
  r: number;
  stroke: string;
  strokeWidth: number;
};

const TRANSITION = { durationMs: 720, initialValue: 0, isLayoutValue: true };
const ARC_PROPS = { strokeLinecap: "round", transform: "rotate(-90)" } as const;

/** A clockwise arc from the top of a circle around the origin, which eases to its length. */
export const ProgressArc = Platform.OS === "web" ? BrowserArc : NativeArc;

function getDashStyle(progress: number, radius: number): { strokeDasharray: string } {
  const circumference = 2 * Math.PI * radius;
  return { strokeDasharray: `${progress * circumference} ${circumference}` };
}

function BrowserArc({ progress, ...circleProps }: ProgressArcProps): ReactNode {
  const circleRef = useRef<SVGCircleElement>(null);
  const { r: radius } = circleProps;
  useBrowserTransition(circleRef, progress, (value) => getDashStyle(value, radius), TRANSITION);
  return (
    <circle ref={circleRef} {...ARC_PROPS} {...circleProps} {...getDashStyle(progress, radius)} />
  );
}

function NativeArc({ progress, ...circleProps }: ProgressArcProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const transition = useAnimatedTransition(progress, TRANSITION);
  const [animatedProgress, setAnimatedProgress] = useState(0);

  useEffect(() => {
    // An urgent update on every frame would keep restarting the render of a search result.
    const listenerId = transition.addListener(({ value }) =>
      startTransition(() => setAnimatedProgress(value)),
    );
    return () => transition.removeListener(listenerId);
  }, [transition]);

  const dashStyle = getDashStyle(isMotionReduced ? progress : animatedProgress, circleProps.r);
  return <Circle {...ARC_PROPS} {...circleProps} {...dashStyle} />;
}
