import type { SignInResult } from "@hazroom/domain/schemas/account";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button } from "../../components/Button";
import { Form } from "../../components/form/Form";
import { FormErrorNotice } from "../../components/form/FormErrorNotice";
import { FormSubmitButton } from "../../components/form/FormSubmitButton";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { showErrorToast, showToast } from "../../components/toast";
import { useApiClient } from "../../hooks/useApiClient";
import {
  type CodeRequest,
  describeCodeRequest,
  sendCodeRequest,
  verifyTypedCode,
} from "./codeRequest";
import { CodeField } from "./credentialFields";
import { createCodeSchema } from "./validation";

type CodeFormProps = {
  codeRequest: CodeRequest;
  submitLabel: string;
  onSignedIn: (result: SignInResult) => Promise<void> | void;
  onBack: () => void;
};

export function CodeForm({
  codeRequest,
  submitLabel,
  onSignedIn,
  onBack,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { email } = codeRequest;
  const resend = useMutation({
    mutationFn: () => sendCodeRequest(apiClient, email),
    onSuccess: ({ retryAfterMinutes }) => {
      if (retryAfterMinutes === null) showToast({ title: t("auth.code.resent"), icon: "Sms" });
    },
    onError: (error) => showErrorToast(error),
  });

  return (
    <Form
      draftKey={null}
      initialValues={{ code: "" }}
      validationSchema={object({ code: createCodeSchema() })}
      onSubmit={async ({ code }) => onSignedIn(await verifyTypedCode(apiClient, { email, code }))}
    >
      <Notice icon="Sms" message={describeCodeRequest(resend.data ?? codeRequest)} />
      <CodeField autoFocus submitsOnEnter />
      <FormErrorNotice />
      <FormSubmitButton label={submitLabel} size="large" />
      <Row justify="space-around" gap={0} isWrapping>
        <Button label={t("auth.backToSignIn")} variant="text" onPress={onBack} />
        <Button
          label={t("auth.code.resend")}
          variant="text"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
      </Row>
    </Form>
  );
}
