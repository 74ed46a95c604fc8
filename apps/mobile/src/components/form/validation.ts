import type { TextLimit } from "@hazroom/domain/limits";
import { validateText } from "@hazroom/domain/text";
import { string, type StringSchema } from "yup";
import { i18n } from "../../i18n/i18n";

/** yup's own `min` and `max` count UTF-16 units, so lengths use the rule that the server uses. */
export function getTextError(text: string, limit: TextLimit): string | null {
  switch (validateText(text, limit)) {
    case "too_short":
      return i18n.t("forms.tooShort", { min: limit.min });
    case "too_long":
      return i18n.t("forms.tooLong", { max: limit.max });
    case "invalid_character":
      return i18n.t("forms.invalidCharacter");
    case null:
      return null;
  }
}

/** Returns a schema that fails with the message of `getError`, unless that is null. */
export function createStringSchema(getError: (text: string) => string | null): StringSchema {
  return string().test((text = "", context) => {
    const message = getError(text);
    // A function keeps yup from interpolating `${...}` in the message.
    return message === null || context.createError({ message: () => message });
  });
}

export function createTextSchema(limit: TextLimit, requiredMessage?: string): StringSchema {
  return createStringSchema((text) =>
    text.trim() === "" ? (requiredMessage ?? i18n.t("forms.required")) : getTextError(text, limit),
  );
}

export function createOptionalTextSchema(limit: TextLimit): StringSchema {
  return createStringSchema((text) => (text.trim() === "" ? null : getTextError(text, limit)));
}

export function toNullableText(text: string): string | null {
  return text.trim() || null;
}
