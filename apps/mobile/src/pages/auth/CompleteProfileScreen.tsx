import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { hasErrorCode } from "../../api/ApiError";
import { signOut } from "../../auth/sessionThunks";
import { Button } from "../../components/Button";
import { Form } from "../../components/form/Form";
import { FormError } from "../../components/form/FormError";
import { FormErrorNotice } from "../../components/form/FormErrorNotice";
import { FormSubmitButton } from "../../components/form/FormSubmitButton";
import { createOptionalTextSchema } from "../../components/form/validation";
import { useApiClient } from "../../hooks/useApiClient";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useUpdateProfile } from "../../hooks/useUpdateProfile";
import { useAppDispatch } from "../../redux/hooks";
import { setPassword } from "../../services/account";
import { AuthLayout } from "./AuthLayout";
import { NameField, NewPasswordField } from "./credentialFields";
import { createNameSchema } from "./validation";

type ProfileValues = { displayName: string; password: string };

export function CompleteProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const dispatch = useAppDispatch();
  const updateProfile = useUpdateProfile();
  const { hasPassword } = useCurrentUser();

  // The name is saved last, because saving it leaves this screen.
  async function saveProfile({ displayName, password }: ProfileValues): Promise<void> {
    try {
      if (password.trim()) await setPassword(apiClient, { password });
    } catch (error) {
      if (!hasErrorCode(error, "validation_failed")) throw error;
      throw new FormError(t("auth.profile.codeTooOld"), "password");
    }
    await updateProfile({ displayName });
  }

  return (
    <AuthLayout title={t("auth.profile.title")} subtitle={t("auth.profile.subtitle")}>
      <Form
        draftKey="profile"
        unstoredFields={["password"]}
        initialValues={{ displayName: "", password: "" }}
        validationSchema={object({
          displayName: createNameSchema(),
          password: createOptionalTextSchema(TEXT_LIMITS.password),
        })}
        onSubmit={saveProfile}
      >
        <NameField />
        {!hasPassword && (
          <NewPasswordField
            label={t("auth.password")}
            hint={t("auth.profile.passwordHint", { count: TEXT_LIMITS.password.min })}
            isOptional
          />
        )}
        <FormErrorNotice />
        <FormSubmitButton label={t("auth.continue")} size="large" />
        <Button
          label={t("auth.profile.otherAccount")}
          variant="text"
          onPress={() => void dispatch(signOut())}
        />
      </Form>
    </AuthLayout>
  );
}
