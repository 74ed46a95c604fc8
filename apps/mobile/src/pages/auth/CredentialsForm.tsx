import type { SignInResult } from "@hazroom/domain/schemas/account";
import { type ReactElement, useState } from "react";
import { Column } from "../../components/Column";
import { CodeForm } from "./CodeForm";
import type { CodeRequest } from "./codeRequest";
import { PasswordForm } from "./PasswordForm";

type CredentialsFormProps = {
  submitLabel: string;
  /** An error that it throws is shown in the form. */
  onSignedIn: (result: SignInResult) => Promise<void> | void;
};

/** Obtains a token by password or emailed code. It stores nothing and starts no session. */
export function CredentialsForm(props: CredentialsFormProps): ReactElement {
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [email, setEmail] = useState("");

  function showCodeForm(request: CodeRequest): void {
    setEmail(request.email);
    setCodeRequest(request);
  }

  return (
    <Column gap={16}>
      {codeRequest ? (
        <CodeForm {...props} codeRequest={codeRequest} onBack={() => setCodeRequest(null)} />
      ) : (
        <PasswordForm {...props} initialEmail={email} onCodeRequested={showCodeForm} />
      )}
    </Column>
  );
}
