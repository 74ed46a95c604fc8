import { useEffect, useRef, type RefObject } from "react";
import { Platform, type View } from "react-native";

const STEP_BY_KEY: Record<string, -1 | 1> = { ArrowLeft: -1, ArrowRight: 1 };

/** In a browser, reports the left and right arrow keys while no dialog covers the returned view. */
export function useArrowKeys(onStep: (step: -1 | 1) => void): RefObject<View | null> {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS !== "web") return;
    const element = viewRef.current as unknown as HTMLElement;
    function handleKeyDown({ key }: KeyboardEvent): void {
      const step = STEP_BY_KEY[key];
      if (step !== undefined && element.closest("[inert]") === null) onStep(step);
    }
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, [onStep]);

  return viewRef;
}
