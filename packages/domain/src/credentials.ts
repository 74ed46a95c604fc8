/** Has no 0, 1, I, L or O, which are misread when a code is copied from another screen. */
export const SIGN_IN_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
export const SIGN_IN_CODE_LENGTH = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 15;

const MAX_EMAIL_LENGTH = 254;

/** One dot-atom address. It excludes everything that a mail header reads as a list or a name. */
const EMAIL_PATTERN =
  /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

/** Email addresses compare without case or surrounding whitespace. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isEmailValid(email: string): boolean {
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}

/** Writes typed or pasted input as `XXXX-XXXX`, whatever its case and separators. */
export function formatSignInCode(input: string): string {
  const characters = input.toUpperCase().replace(/[^A-Z0-9]/g, "");
  const groupLength = SIGN_IN_CODE_LENGTH / 2;
  return characters.length > groupLength
    ? `${characters.slice(0, groupLength)}-${characters.slice(groupLength)}`
    : characters;
}
