import { normalizeEmail } from "@hazroom/domain/credentials";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { hasErrorCode } from "../../api/ApiError";
import { deleteAccount } from "../../auth/sessionThunks";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { FormError } from "../../components/form/FormError";
import { FormSheet } from "../../components/form/FormSheet";
import { createStringSchema } from "../../components/form/validation";
import { Text } from "../../components/Text";
import { useAccount } from "../../hooks/useAccount";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";
import { useAppDispatch } from "../../redux/hooks";
import { EmailField } from "../auth/credentialFields";

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { email } = useCurrentUser();
  const { data: account } = useAccount();
  const { unsyncedCount } = useOutboxCounts();

  async function submitDeletion(): Promise<void> {
    try {
      await dispatch(deleteAccount());
    } catch (error) {
      if (!hasErrorCode(error, "last_admin")) throw error;
      const workspace = account?.workspaces.find(({ id }) => id === error.details?.workspaceId);
      throw workspace
        ? new FormError(t("settings.deletion.lastAdmin", { workspace: workspace.name }))
        : error;
    }
  }

  if (unsyncedCount > 0) {
    return (
      <ConfirmDialog
        icon="CloudChange"
        title={t("settings.deletion.unsyncedTitle")}
        message={t("settings.deletion.unsyncedMessage", { count: unsyncedCount })}
        confirmLabel={t("auth.signOut.review")}
        onConfirm={() => navigation.navigate("Sync")}
        onClose={onClose}
      />
    );
  }

  return (
    <FormSheet
      title={t("settings.deletion.title")}
      submitLabel={t("settings.deletion.action")}
      submitVariant="danger"
      draftKey={null}
      initialValues={{ email: "" }}
      validationSchema={object({
        email: createStringSchema((typedEmail) =>
          normalizeEmail(typedEmail) === email ? null : t("settings.deletion.mismatch", { email }),
        ),
      })}
      onSubmit={submitDeletion}
      onClose={onClose}
    >
      <Text color="onSurfaceVariant">{t("settings.deletion.message")}</Text>
      <EmailField label={t("settings.deletion.confirmLabel")} autoComplete="off" />
    </FormSheet>
  );
}
