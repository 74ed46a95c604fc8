import { isEmailValid } from "@hazroom/domain/credentials";
import type { CodeCredentials, SignInResult } from "@hazroom/domain/schemas/account";
import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { hasErrorCode } from "../../api/ApiError";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { LabeledValue } from "../../components/LabeledValue";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { useApiClient } from "../../hooks/useApiClient";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { useAppSelector } from "../../redux/hooks";
import { verifySignInCode } from "../../services/auth";
import { AuthLayout } from "./AuthLayout";
import { CodeFlow } from "./CodeFlow";
import { NewPasswordStep } from "./NewPasswordStep";

const NATIVE_LINK_URL = "hazroom://magic-link";

type MagicLinkPromptProps = {
  credentials: CodeCredentials;
  onSignedIn: (result: SignInResult) => Promise<void>;
  onCancel: () => void;
};

/** Sends the code only after a tap, because company mail scanners open links and run their scripts. */
export function MagicLinkPrompt({
  credentials,
  onSignedIn,
  onCancel,
}: MagicLinkPromptProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const currentUser = useAppSelector((state) => state.auth.user);
  const { email, code } = credentials;
  const verification = useMutation({
    mutationFn: async (purpose: "signIn" | "reset") => {
      const result = await verifySignInCode(apiClient, credentials);
      if (purpose === "signIn") await onSignedIn(result);
      return result;
    },
    gcTime: 0,
  });
  const { data: result, variables: purpose, error, isPending } = verification;

  if (!isEmailValid(email) || !code || hasErrorCode(error, "invalid_code", "validation_failed")) {
    return (
      <CodeFlow
        start={{ purpose: "invalidLink", email }}
        onSignedIn={onSignedIn}
        onCancel={onCancel}
      />
    );
  }
  if (result && purpose === "reset")
    return <NewPasswordStep result={result} onSignedIn={onSignedIn} />;

  return (
    <AuthLayout title={t("auth.link.title")} subtitle={t("auth.link.subtitle")}>
      <Card variant="inset">
        <LabeledValue label={t("auth.link.signInAs")} value={email} />
      </Card>
      {currentUser && currentUser.email !== email && (
        <Notice
          message={t("auth.link.otherUser", { name: currentUser.displayName || currentUser.email })}
        />
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={t("auth.signIn")}
        trailingIcon="LoginCurve"
        size="large"
        isLoading={isPending}
        onPress={() => verification.mutate("signIn")}
      />
      {Platform.OS === "web" && (
        <Button
          label={t("auth.link.openApp")}
          icon="Mobile"
          variant="tonal"
          size="large"
          onPress={() =>
            void openURL(`${NATIVE_LINK_URL}?${new URLSearchParams(credentials).toString()}`)
          }
        />
      )}
      <Row justify="space-around" gap={0} isWrapping>
        <Button
          label={t("auth.link.resetPassword")}
          variant="text"
          isDisabled={isPending}
          onPress={() => verification.mutate("reset")}
        />
        <Button label={t("common.cancel")} variant="text" onPress={onCancel} />
      </Row>
    </AuthLayout>
  );
}
