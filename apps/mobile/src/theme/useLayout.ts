import { useWindowDimensions } from "react-native";

export type SizeClass = "compact" | "medium" | "expanded";

type Layout = {
  sizeClass: SizeClass;
  isCompact: boolean;
  isExpanded: boolean;
  gutter: number;
  width: number;
  height: number;
};

const MEDIUM_MIN_WIDTH = 600;
const EXPANDED_MIN_WIDTH = 960;

/** Classifies the window rather than the screen, so that split screen gets the right layout. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isCompact = width < MEDIUM_MIN_WIDTH;
  const isExpanded = width >= EXPANDED_MIN_WIDTH;
  const sizeClass = isCompact ? "compact" : isExpanded ? "expanded" : "medium";
  return { sizeClass, isCompact, isExpanded, gutter: isCompact ? 18 : 24, width, height };
}
