import { use, useEffect, useId, useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { Layer } from "./Layer";
import { OverlayStackContext } from "./OverlayHost";
import { IsScreenVisibleContext } from "./screenContexts";
import { useHardwareBack } from "./useHardwareBack";

type OverlayProps = { label: string; onClose: () => void; children: ReactNode };

/** A modal layer over the whole window. It is open while mounted on a visible screen. */
export function Overlay(props: OverlayProps): ReactNode {
  const isScreenVisible = use(IsScreenVisibleContext);

  // Runs before the portal mounts its content, so a field with `autoFocus` keeps the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    isScreenVisible && (
      <Portal>
        <OverlayContent {...props} />
      </Portal>
    )
  );
}

function OverlayContent({ label, onClose, children }: OverlayProps): ReactNode {
  const stack = use(OverlayStackContext);
  if (!stack) throw new Error("Overlay requires an OverlayHost ancestor");
  const { topOverlayId, pushOverlay } = stack;
  const overlayId = useId();
  const dialogRef = useRef<View>(null);
  // Until it is on the stack the overlay must not be inert, or `autoFocus` would be ignored.
  const [isStacked, setIsStacked] = useState(false);
  const isCovered = isStacked && topOverlayId !== overlayId;
  const [opener] = useState(() => (Platform.OS === "web" ? document.activeElement : null));

  useLayoutEffect(() => {
    setIsStacked(true);
    return pushOverlay(overlayId);
  }, [pushOverlay, overlayId]);

  // In a browser, keyboard focus moves into the dialog, and back to its opener afterwards.
  useEffect(() => {
    if (Platform.OS !== "web") return;
    if (!document.activeElement?.matches("input, textarea")) dialogRef.current?.focus();
    return () => {
      requestAnimationFrame(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body) {
          opener.focus({ preventScroll: true });
        }
      });
    };
  }, [opener]);

  useHardwareBack(!isCovered, onClose);

  return (
    <Layer isInert={isCovered} style={StyleSheet.absoluteFill}>
      <View
        ref={dialogRef}
        role="dialog"
        aria-modal={!isCovered}
        aria-label={label}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        {children}
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1, outlineStyle: "solid", outlineWidth: 0 } });
