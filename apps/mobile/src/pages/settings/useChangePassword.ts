import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/ApiError";
import { signIn } from "../../auth/sessionThunks";
import { FormError } from "../../components/form/FormError";
import { showErrorToast, showToast } from "../../components/toast";
import { useApiClient } from "../../hooks/useApiClient";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { useAppDispatch } from "../../redux/hooks";
import { setPassword } from "../../services/account";
import { type CodeRequest, sendCodeRequest, verifyTypedCode } from "../auth/codeRequest";

type PasswordValues = { currentPassword: string; code: string; password: string };

type PasswordChange = {
  /** Not null once the user proves their identity with an emailed code. */
  codeRequest: CodeRequest | null;
  isRequestingCode: boolean;
  requestCode: () => void;
  savePassword: (values: PasswordValues) => Promise<void>;
};

export function useChangePassword(): PasswordChange {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const dispatch = useAppDispatch();
  const refreshWorkspace = useRefreshWorkspace();
  const { email, hasPassword } = useCurrentUser();
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const sendCode = async (): Promise<void> =>
    setCodeRequest(await sendCodeRequest(apiClient, email));
  const codeMutation = useMutation({
    mutationFn: sendCode,
    onError: (error) => showErrorToast(error),
  });

  async function savePassword({ currentPassword, code, password }: PasswordValues): Promise<void> {
    // The session takes the code's token first, because saving revokes every other token.
    if (codeRequest) await dispatch(signIn(await verifyTypedCode(apiClient, { email, code })));
    try {
      await setPassword(
        apiClient,
        hasPassword && !codeRequest ? { password, currentPassword } : { password },
      );
    } catch (error) {
      if (hasErrorCode(error, "invalid_credentials")) {
        throw new FormError(t("settings.password.currentWrong"), "currentPassword");
      }
      if (hasPassword || !hasErrorCode(error, "validation_failed")) throw error;
      // A first password needs a token that came from a code in the last 15 minutes.
      await sendCode();
      throw new FormError(t("settings.password.codeNeeded"), "code");
    }
    showToast({
      title: t("settings.password.saved"),
      message: t("settings.password.savedMessage"),
      icon: "Lock",
    });
    void refreshWorkspace();
  }

  return {
    codeRequest,
    isRequestingCode: codeMutation.isPending,
    requestCode: () => codeMutation.mutate(),
    savePassword,
  };
}
