import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../components/form/fields";

type FieldProps = { autoFocus?: boolean; submitsOnEnter?: boolean };

export function EmailField(
  props: FieldProps & { label?: string; autoComplete?: "off" },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t("auth.email")}
      placeholder={t("auth.emailPlaceholder")}
      icon="Sms"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="code"
      label={t("auth.code.label")}
      placeholder={t("auth.code.placeholder")}
      icon="Key"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

export function NewPasswordField(
  props: FieldProps & { label?: string; hint?: string; isOptional?: boolean },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="password"
      label={t("auth.newPassword")}
      hint={t("auth.passwordHint", { count: TEXT_LIMITS.password.min })}
      icon="Lock"
      isPassword
      autoComplete="new-password"
      submitsOnEnter
      {...props}
    />
  );
}

export function NameField(props: FieldProps & { hint?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="displayName"
      label={t("auth.profile.name")}
      icon="User"
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      {...props}
    />
  );
}
