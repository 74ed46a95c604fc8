import type { ReactNode } from "react";
import { Column } from "../../../components/Column";

type ActivityAreaProps = { onActivity: () => void; children: ReactNode };

/** Fills its parent and reports each touch inside it, without taking the touch. */
export function ActivityArea({ onActivity, children }: ActivityAreaProps): ReactNode {
  function observeTouch(): boolean {
    onActivity();
    return false;
  }
  return (
    <Column flex={1} gap={0} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </Column>
  );
}
