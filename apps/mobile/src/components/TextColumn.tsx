import type { ReactNode } from "react";
import { useLayout } from "../theme/useLayout";
import { Column } from "./Column";

/** The width of a long word at a font scale of 1. */
const MIN_WIDTH = 128;

/** The texts of a wrapping `Row`. They fill its free width, or take a line of their own. */
export function TextColumn({ gap, children }: { gap: number; children: ReactNode }): ReactNode {
  const { fontScale } = useLayout();
  return (
    <Column gap={gap} style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_WIDTH * fontScale }}>
      {children}
    </Column>
  );
}
