import type { ReactNode } from "react";
import { useLayout } from "../theme/useLayout";

/** An icon or avatar that repeats the text beside it, and is omitted where that needs its width. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return !useLayout().isNarrow && children;
}
