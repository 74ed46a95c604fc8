import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import { Notice } from "../../components/Notice";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { describeCodeRequest } from "../auth/codeRequest";
import { CodeField, NewPasswordField } from "../auth/credentialFields";
import { createCodeSchema, createNewPasswordSchema } from "../auth/validation";
import { useChangePassword } from "./useChangePassword";

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { hasPassword } = useCurrentUser();
  const { codeRequest, isRequestingCode, requestCode, savePassword } = useChangePassword();
  const needsCurrentPassword = hasPassword && !codeRequest;

  return (
    <FormSheet
      title={t(hasPassword ? "settings.password.changeTitle" : "settings.password.setTitle")}
      subtitle={t("auth.reset.chooseSubtitle")}
      submitLabel={t("settings.password.save")}
      draftKey={null}
      initialValues={{ currentPassword: "", code: "", password: "" }}
      validationSchema={object({
        currentPassword: needsCurrentPassword
          ? string().trim().required(t("auth.passwordRequired"))
          : string(),
        code: codeRequest ? createCodeSchema() : string(),
        password: createNewPasswordSchema(),
      })}
      onSubmit={savePassword}
      onClose={onClose}
    >
      {needsCurrentPassword && (
        <FormTextField
          name="currentPassword"
          label={t("settings.password.current")}
          icon="Lock"
          isPassword
          autoComplete="current-password"
          autoFocus
        />
      )}
      {codeRequest && (
        <>
          <Notice icon="Sms" message={describeCodeRequest(codeRequest)} />
          <CodeField autoFocus />
        </>
      )}
      <NewPasswordField autoFocus={!hasPassword} />
      {(hasPassword || codeRequest) && (
        <Button
          label={t(codeRequest ? "auth.code.resend" : "settings.password.useCode")}
          variant="text"
          isLoading={isRequestingCode}
          onPress={requestCode}
        />
      )}
    </FormSheet>
  );
}
