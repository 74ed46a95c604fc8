import { createContext, useCallback, useMemo, useState, type ReactNode } from "react";
import { Portal } from "react-native-paper";
import { Layer } from "./Layer";
import { ToastHost } from "./ToastHost";

type OverlayStack = {
  topOverlayId: string | undefined;
  /** Returns the function that removes the overlay from the stack. */
  pushOverlay: (overlayId: string) => () => void;
};

export const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Draws dialogs and toasts above `children`, which are inert while a dialog is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const topOverlayId = overlayIds.at(-1);

  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);
  const stack = useMemo(() => ({ topOverlayId, pushOverlay }), [topOverlayId, pushOverlay]);

  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <Layer isInert={topOverlayId !== undefined}>{children}</Layer>
      </Portal.Host>
      <ToastHost />
    </OverlayStackContext>
  );
}
