import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { signOut } from "../../auth/sessionThunks";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Notice } from "../../components/Notice";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";
import { useAppDispatch } from "../../redux/hooks";

export function SignOutButton({ variant }: { variant: "tonal" | "text" }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const canReview = navigation.getState()?.routeNames.includes("Sync");
  const { unsyncedCount } = useOutboxCounts();
  const [isConfirming, setIsConfirming] = useState(false);

  function reviewUnsynced(): void {
    setIsConfirming(false);
    navigation.navigate("Sync");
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
                canReview ? { label: t("auth.signOut.review"), onPress: reviewUnsynced } : undefined
              }
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
