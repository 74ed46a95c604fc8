import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button } from "../../components/Button";
import { Form } from "../../components/form/Form";
import { FormErrorNotice } from "../../components/form/FormErrorNotice";
import { FormSubmitButton } from "../../components/form/FormSubmitButton";
import { useApiClient } from "../../hooks/useApiClient";
import { type CodeRequest, sendCodeRequest } from "./codeRequest";
import { EmailField } from "./credentialFields";
import { createEmailSchema } from "./validation";

type EmailFormProps = {
  initialEmail: string;
  onCodeRequested: (codeRequest: CodeRequest) => void;
  onBack: () => void;
};

export function EmailForm({ initialEmail, onCodeRequested, onBack }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  return (
    <Form
      draftKey={null}
      initialValues={{ email: initialEmail }}
      validationSchema={object({ email: createEmailSchema() })}
      onSubmit={async ({ email }) => onCodeRequested(await sendCodeRequest(apiClient, email))}
    >
      <EmailField autoFocus submitsOnEnter />
      <FormErrorNotice />
      <FormSubmitButton label={t("auth.code.send")} size="large" />
      <Button label={t("auth.backToSignIn")} variant="text" onPress={onBack} />
    </Form>
  );
}
