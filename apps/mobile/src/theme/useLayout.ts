import { useWindowDimensions } from "react-native";
import { BROWSER_FONT_SCALE } from "./browserFontScale";
import { MAX_FONT_SCALE } from "./metrics";

type SizeClass = "compact" | "medium" | "expanded";

type Layout = {
  sizeClass: SizeClass;
  isCompact: boolean;
  isExpanded: boolean;
  /** Whether the system text size calls for fewer things side by side. */
  hasLargeText: boolean;
  /** Whether large text in a compact window needs the whole width of a row. */
  isNarrow: boolean;
  fontScale: number;
  gutter: number;
  /** The width of the first of two panes. */
  listPaneWidth: number;
  width: number;
  height: number;
};

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 960;
const LARGE_FONT_SCALE = 1.5;

/** Classifies the window rather than the screen, so that split screen gets the right layout. */
export function useLayout(): Layout {
  const { width, height, fontScale: nativeFontScale } = useWindowDimensions();
  const fontScale = Math.min(nativeFontScale * BROWSER_FONT_SCALE, MAX_FONT_SCALE);
  const isCompact = width < MEDIUM_MIN_WIDTH;
  const isExpanded = width >= EXPANDED_MIN_WIDTH;
  const sizeClass = isCompact ? "compact" : isExpanded ? "expanded" : "medium";
  const hasLargeText = fontScale >= LARGE_FONT_SCALE;
  const isNarrow = isCompact && hasLargeText;
  return {
    sizeClass,
    isCompact,
    isExpanded,
    hasLargeText,
    isNarrow,
    fontScale,
    gutter: isNarrow ? 12 : isCompact ? 18 : 24,
    listPaneWidth: hasLargeText ? 440 : 360,
    width,
    height,
  };
}
