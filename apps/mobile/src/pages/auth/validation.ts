import { formatSignInCode, isEmailValid, SIGN_IN_CODE_LENGTH } from "@hazroom/domain/credentials";
import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { Schema } from "yup";
import { createStringSchema, createTextSchema } from "../../components/form/validation";
import { i18n } from "../../i18n/i18n";

export function createEmailSchema(requiredMessage: string = i18n.t("auth.emailRequired")): Schema {
  return createStringSchema((email) => {
    if (email.trim() === "") return requiredMessage;
    return isEmailValid(email) ? null : i18n.t("auth.emailInvalid");
  });
}

export function createCodeSchema(): Schema {
  return createStringSchema((code) =>
    formatSignInCode(code).replace("-", "").length === SIGN_IN_CODE_LENGTH
      ? null
      : i18n.t("auth.code.required", { count: SIGN_IN_CODE_LENGTH }),
  );
}

export function createNewPasswordSchema(): Schema {
  return createTextSchema(TEXT_LIMITS.password, i18n.t("auth.newPasswordRequired"));
}

export function createNameSchema(): Schema {
  return createTextSchema(TEXT_LIMITS.short, i18n.t("auth.profile.nameRequired"));
}
