import type { TextLimit } from "./limits";

export type TextViolation = "too_short" | "too_long" | "invalid_character";

/** With the `u` flag, `\p{Cs}` matches only a surrogate that is not part of a pair. */
const LONE_SURROGATE = /\p{Cs}/u;
const HIGH_SURROGATES = /[\ud800-\udbff]/g;

/** The one text rule that forms and request schemas share. Returns null for a valid `text`. */
export function validateText(text: string, limit: TextLimit): TextViolation | null {
  const trimmedText = text.trim();
  // A code point is at most two UTF-16 units, so oversized input is refused without iterating it.
  if (trimmedText.length > limit.max * 2) return "too_long";
  if (trimmedText.includes("\0") || LONE_SURROGATE.test(trimmedText)) return "invalid_character";
  const codePointCount = trimmedText.length - (trimmedText.match(HIGH_SURROGATES)?.length ?? 0);
  if (codePointCount < limit.min) return "too_short";
  return codePointCount > limit.max ? "too_long" : null;
}
