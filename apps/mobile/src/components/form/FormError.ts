import { getErrorMessage } from "../../i18n/getErrorMessage";

/** A submission failure whose `message` is already in the user's words. */
export class FormError extends Error {
  /** The field that shows the message. Without one it is shown above the submit button. */
  readonly fieldName: string | undefined;

  constructor(message: string, fieldName?: string) {
    super(message);
    this.name = "FormError";
    this.fieldName = fieldName;
  }
}

export function getSubmitErrorMessage(error: unknown): string {
  return error instanceof FormError ? error.message : getErrorMessage(error);
}
