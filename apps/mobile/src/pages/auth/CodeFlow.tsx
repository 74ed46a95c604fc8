import type { SignInResult } from "@hazroom/domain/schemas/account";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useHardwareBack } from "../../components/useHardwareBack";
import { AuthLayout } from "./AuthLayout";
import { CodeForm } from "./CodeForm";
import type { CodeRequest } from "./codeRequest";
import { EmailForm } from "./EmailForm";
import { NewPasswordStep } from "./NewPasswordStep";

/** Where a flow begins: with a code that has been requested, or by asking for the address. */
export type CodeFlowStart =
  | { purpose: "signIn"; codeRequest: CodeRequest }
  | { purpose: "signUp" | "reset" | "invalidLink"; email: string };

type CodeFlowProps = {
  start: CodeFlowStart;
  onSignedIn: (result: SignInResult) => Promise<void>;
  onCancel: (email: string) => void;
};

/** One emailed code serves sign-up, sign-in and a forgotten password. */
export function CodeFlow({ start, onSignedIn, onCancel }: CodeFlowProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<CodeFlowStart | { result: SignInResult }>(start);
  useHardwareBack(true, () => onCancel("email" in start ? start.email : start.codeRequest.email));

  if ("result" in step) return <NewPasswordStep result={step.result} onSignedIn={onSignedIn} />;

  if (step.purpose === "signIn") {
    return (
      <AuthLayout title={t("auth.code.title")} subtitle={t("auth.code.subtitle")}>
        <CodeForm
          codeRequest={step.codeRequest}
          submitLabel={t("auth.continue")}
          onSignedIn={start.purpose === "reset" ? (result) => setStep({ result }) : onSignedIn}
          onBack={() => onCancel(step.codeRequest.email)}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title={t(`auth.${step.purpose}.title`)}
      subtitle={t(`auth.${step.purpose}.subtitle`)}
    >
      <EmailForm
        initialEmail={step.email}
        onCodeRequested={(codeRequest) => setStep({ purpose: "signIn", codeRequest })}
        onBack={() => onCancel(step.email)}
      />
    </AuthLayout>
  );
}
