import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { getSubmitErrorMessage } from "./form/FormError";
import { playWarningHaptic } from "./haptics";
import type { IconName } from "./icons";
import { Notice } from "./Notice";

type ConfirmDialogProps = {
  title: string;
  message?: string;
  icon?: IconName;
  children?: ReactNode;
  confirmLabel: string;
  confirmIcon?: IconName;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
};

export function ConfirmDialog({
  title,
  message,
  icon,
  children,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State alone would let through a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  async function runConfirmation(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      playWarningHaptic();
      setErrorMessage(getSubmitErrorMessage(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  function requestClose(): void {
    if (!isPendingRef.current) onClose();
  }

  return (
    <Dialog
      title={title}
      subtitle={message}
      icon={icon}
      onClose={requestClose}
      notice={errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      actions={
        <>
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="tonal"
            size="large"
            isDisabled={isPending}
            onPress={requestClose}
            style={styles.action}
          />
          <Button
            label={confirmLabel}
            icon={confirmIcon}
            variant={isDestructive ? "danger" : "secondary"}
            size="large"
            isLoading={isPending}
            onPress={() => void runConfirmation()}
            style={styles.action}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
