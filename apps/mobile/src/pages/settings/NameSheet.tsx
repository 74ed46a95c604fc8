import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormSheet } from "../../components/form/FormSheet";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useUpdateProfile } from "../../hooks/useUpdateProfile";
import { NameField } from "../auth/credentialFields";
import { createNameSchema } from "../auth/validation";

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  return (
    <FormSheet
      title={t("settings.account.nameTitle")}
      submitLabel={t("common.save")}
      draftKey="user.name"
      initialValues={{ displayName }}
      validationSchema={object({ displayName: createNameSchema() })}
      onSubmit={updateProfile}
      onClose={onClose}
    >
      <NameField hint={t("settings.account.nameHint")} submitsOnEnter />
    </FormSheet>
  );
}
