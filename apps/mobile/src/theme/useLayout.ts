import { useWindowDimensions } from "react-native";
import { BROWSER_FONT_SCALE } from "./browserFontScale";

type SizeClass = "compact" | "medium" | "expanded";

type Layout = {
  sizeClass: SizeClass;
  isCompact: boolean;
  isExpanded: boolean;
  /** Whether the system text size calls for fewer things side by side. */
  hasLargeText: boolean;
  fontScale: number;
  gutter: number;
  width: number;
  height: number;
};

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 960;
const LARGE_FONT_SCALE = 1.5;

/** Classifies the window rather than the screen, so that split screen gets the right layout. */
export function useLayout(): Layout {
  const { width, height, fontScale: nativeFontScale } = useWindowDimensions();
  const fontScale = nativeFontScale * BROWSER_FONT_SCALE;
  const isCompact = width < MEDIUM_MIN_WIDTH;
  const isExpanded = width >= EXPANDED_MIN_WIDTH;
  const sizeClass = isCompact ? "compact" : isExpanded ? "expanded" : "medium";
  return {
    sizeClass,
    isCompact,
    isExpanded,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    fontScale,
    gutter: isCompact ? 18 : 24,
    width,
    height,
  };
}
