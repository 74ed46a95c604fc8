import type { SignInResult } from "@hazroom/domain/schemas/account";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button } from "../../components/Button";
import { Form } from "../../components/form/Form";
import { FormErrorNotice } from "../../components/form/FormErrorNotice";
import { FormSubmitButton } from "../../components/form/FormSubmitButton";
import { showErrorToast } from "../../components/toast";
import { useApiClient } from "../../hooks/useApiClient";
import { setPassword } from "../../services/account";
import { AuthLayout } from "./AuthLayout";
import { NewPasswordField } from "./credentialFields";
import { createNewPasswordSchema } from "./validation";

type NewPasswordStepProps = {
  /** Its token came from a code just now, so the server asks for no current password. */
  result: SignInResult;
  onSignedIn: (result: SignInResult) => Promise<void>;
};

export function NewPasswordStep({ result, onSignedIn }: NewPasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();

  async function savePassword({ password }: { password: string }): Promise<void> {
    await setPassword(apiClient, { password }, result.token);
    await onSignedIn({ ...result, user: { ...result.user, hasPassword: true } });
  }

  return (
    <AuthLayout title={t("auth.reset.chooseTitle")} subtitle={t("auth.reset.chooseSubtitle")}>
      <Form
        draftKey={null}
        initialValues={{ password: "" }}
        validationSchema={object({ password: createNewPasswordSchema() })}
        onSubmit={savePassword}
      >
        <NewPasswordField autoFocus />
        <FormErrorNotice />
        <FormSubmitButton label={t("auth.reset.save")} size="large" />
        <Button
          label={t("auth.reset.skip")}
          variant="text"
          onPress={() => void onSignedIn(result).catch(showErrorToast)}
        />
      </Form>
    </AuthLayout>
  );
}
