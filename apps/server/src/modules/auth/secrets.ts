import { createHash, randomBytes, randomInt } from "node:crypto";
import {
  formatSignInCode,
  SIGN_IN_CODE_ALPHABET,
  SIGN_IN_CODE_LENGTH,
} from "@hazroom/domain/credentials";
import { hash, hashRaw, verify } from "@node-rs/argon2";

export const USER_TOKEN_PREFIX = "hzu_";
export const API_KEY_PREFIX = "hzk_";

/** 19 MiB and two passes. The library's default algorithm is argon2id. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function generateSecret(prefix: string): string {
  return prefix + randomBytes(24).toString("hex");
}

/** A generated secret has 192 random bits, so a fast unsalted hash protects it. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("hex");
}

/** Keyboards differ in whether they compose accents, so passwords are compared in NFKC. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"), ARGON2_OPTIONS);
}

/** Computes one argon2 hash even without a `passwordHash`, so its duration reveals no account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}

export function generateSignInCode(): string {
  const characters = Array.from({ length: SIGN_IN_CODE_LENGTH }, () =>
    SIGN_IN_CODE_ALPHABET.charAt(randomInt(SIGN_IN_CODE_ALPHABET.length)),
  );
  return formatSignInCode(characters.join(""));
}

/**
 * A code has only 40 bits, so it needs a slow hash. The salt derives from `email`, which lets one
 * computation be compared with every live code of that address.
 */
export async function hashSignInCode(email: string, code: string): Promise<string> {
  const salt = createHash("sha256").update(email).digest();
  const digest = await hashRaw(formatSignInCode(code), { ...ARGON2_OPTIONS, salt });
  return digest.toString("hex");
}
