import { createContext, type ReactNode } from "react";
import { useLayout } from "./useLayout";

/** The size beyond which the system's text size setting enlarges no `Text`. */
export const MaxFontSizeContext = createContext(Infinity);

/** Holds the app's longest word in bold, with a card's padding and the gutters. */
const MIN_WINDOW_WIDTH_IN_EM = 11.4;
const MAX_COMPACT_PINNED_FONT_SIZE = 20;

type FontSizeLimitProps = {
  /** Set around text that does not scroll, and so takes its height from the content. */
  isPinned?: boolean;
  children: ReactNode;
};

export function FontSizeLimit({ isPinned, children }: FontSizeLimitProps): ReactNode {
  const { width, isCompact, fontScale } = useLayout();
  const limit =
    isPinned && isCompact ? MAX_COMPACT_PINNED_FONT_SIZE : width / MIN_WINDOW_WIDTH_IN_EM;
  return (
    <MaxFontSizeContext value={fontScale > 1 ? limit : Infinity}>{children}</MaxFontSizeContext>
  );
}
