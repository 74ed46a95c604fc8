import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { signOut } from "../../auth/sessionThunks";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Notice } from "../../components/Notice";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";
import { useAppDispatch } from "../../redux/hooks";

type SignOutButtonProps = {
  variant: "tonal" | "text";
  /** Opens the list of unsynced items, where that screen is reachable. */
  onReviewUnsynced?: () => void;
};

export function SignOutButton({ variant, onReviewUnsynced }: SignOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { unsyncedCount } = useOutboxCounts();
  const [isConfirming, setIsConfirming] = useState(false);

  function reviewUnsynced(): void {
    setIsConfirming(false);
    onReviewUnsynced?.();
  }

  return (
    <>
      <Button
        label={t("auth.signOut.action")}
        icon="Logout"
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("auth.signOut.title")}
          message={t("auth.signOut.message")}
          confirmLabel={t("auth.signOut.action")}
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirming(false)}
        >
          {unsyncedCount > 0 && (
            <Notice
              icon="Clock"
              title={t("auth.signOut.unsyncedTitle", { count: unsyncedCount })}
              message={t("auth.signOut.unsyncedMessage")}
              action={
                onReviewUnsynced && { label: t("auth.signOut.review"), onPress: reviewUnsynced }
              }
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
