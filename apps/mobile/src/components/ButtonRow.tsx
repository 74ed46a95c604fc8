import { createContext, type ReactNode } from "react";
import { useLayout } from "../theme/useLayout";
import { Row } from "./Row";

export const IsButtonStretchedContext = createContext(false);

/** A wrapping row of actions: right-aligned on a tablet, and stretched on a phone. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <Row gap={isCompact ? 8 : 12} align="stretch" justify="flex-end" isWrapping>
      <IsButtonStretchedContext value={isCompact}>{children}</IsButtonStretchedContext>
    </Row>
  );
}
