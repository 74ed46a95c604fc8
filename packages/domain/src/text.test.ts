import { expect, it } from "vitest";
import { TEXT_LIMITS } from "./limits";
import { validateText } from "./text";

it.each([
  ["a title at the minimum", "abc", null],
  ["a title that is too short after trimming", "  ab  ", "too_short"],
  ["120 astral code points", "𠀀".repeat(120), null],
  ["121 astral code points", "𠀀".repeat(121), "too_long"],
  ["121 ASCII characters", "a".repeat(121), "too_long"],
  ["a NUL character", "ab\0c", "invalid_character"],
  ["a lone surrogate", "abc\ud800", "invalid_character"],
])("validates %s", (_description, text, expectedViolation) => {
  expect(validateText(text, TEXT_LIMITS.studyTitle)).toBe(expectedViolation);
});
