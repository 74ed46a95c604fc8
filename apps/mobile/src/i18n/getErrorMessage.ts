import { errors } from "./en/errors";
import { i18n } from "./i18n";

type KnownErrorCode = keyof typeof errors.codes;

/** Returns the users' wording for `error`, chosen by its `code`. Its `message` is never shown. */
export function getErrorMessage(error: unknown): string {
  const code = typeof error === "object" && error !== null && "code" in error ? error.code : null;
  return isKnownErrorCode(code) ? i18n.t(`errors.codes.${code}`) : i18n.t("errors.unknown");
}

function isKnownErrorCode(code: unknown): code is KnownErrorCode {
  return typeof code === "string" && Object.hasOwn(errors.codes, code);
}
