import type { PasswordCredentials, SignInResult } from "@hazroom/domain/schemas/account";
import { useNavigation } from "@react-navigation/native";
import { useFormikContext } from "formik";
import { type ComponentType, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { signIn } from "../../auth/sessionThunks";
import { Button } from "../../components/Button";
import { Column } from "../../components/Column";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { showErrorToast } from "../../components/toast";
import type { SignInAccessoryProps } from "../../domain/SignInAccessory";
import { useApiClient } from "../../hooks/useApiClient";
import { useClockValue } from "../../hooks/useClockValue";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";
import { formatGreeting } from "../../i18n/formatDate";
import { useAppDispatch, useAppSelector } from "../../redux/hooks";
import { verifyPassword } from "../../services/auth";
import { AuthLayout } from "./AuthLayout";
import { CodeFlow, type CodeFlowStart } from "./CodeFlow";
import { PasswordForm } from "./PasswordForm";

type SignInScreenProps = { Accessory?: ComponentType<SignInAccessoryProps> };

export function SignInScreen({ Accessory }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const timeOfDayGreeting = useClockValue(formatGreeting);
  const apiClient = useApiClient();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { user, isTokenExpired } = useAppSelector((state) => state.auth);
  const { unsyncedCount } = useOutboxCounts();
  const [email, setEmail] = useState<string | null>(null);
  const [flowStart, setFlowStart] = useState<CodeFlowStart | null>(null);

  const startSession = (result: SignInResult): Promise<void> => dispatch(signIn(result));
  const signInWithPassword = (credentials: PasswordCredentials): Promise<void> =>
    verifyPassword(apiClient, credentials)
      .then(startSession)
      .catch((error: unknown) => showErrorToast(error, t("auth.signInFailed")));

  function cancelFlow(typedEmail: string): void {
    setEmail(typedEmail);
    setFlowStart(null);
  }

  if (flowStart)
    return <CodeFlow start={flowStart} onSignedIn={startSession} onCancel={cancelFlow} />;

  return (
    <AuthLayout
      title={timeOfDayGreeting}
      subtitle={t("auth.signInPrompt")}
      footer={
        <>
          {Accessory && <Accessory signIn={signInWithPassword} />}
          <Column gap={0} align="center">
            <Text variant="label" align="center">
              {t("auth.brand.methodology")}
            </Text>
            <Button
              label={t("auth.verifyBundle")}
              icon="ShieldSearch"
              variant="text"
              onPress={() => navigation.navigate("Verifier")}
            />
          </Column>
        </>
      }
    >
      {isTokenExpired && (
        <Notice
          title={t("auth.expired.title")}
          message={t("auth.expired.message", { count: unsyncedCount })}
        />
      )}
      <PasswordForm
        // Signing out can first look like an expired token; the key then clears that user's address.
        key={user?.id}
        initialEmail={email ?? user?.email ?? ""}
        submitLabel={t("auth.signIn")}
        onSignedIn={startSession}
        onCodeRequested={(codeRequest) => setFlowStart({ purpose: "signIn", codeRequest })}
      >
        <AccountLinks onStart={setFlowStart} />
      </PasswordForm>
    </AuthLayout>
  );
}

function AccountLinks({ onStart }: { onStart: (start: CodeFlowStart) => void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useFormikContext<PasswordCredentials>().values;
  return (
    <Row justify="space-around" gap={0} isWrapping>
      {(["signUp", "reset"] as const).map((purpose) => (
        <Button
          key={purpose}
          label={t(`auth.${purpose}.action`)}
          variant="text"
          onPress={() => onStart({ purpose, email })}
        />
      ))}
    </Row>
  );
}
