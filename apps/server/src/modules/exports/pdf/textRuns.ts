import createBidi from "bidi-js";
import type { Font } from "fontkit";
import { findFont } from "./fonts";
import type { TextStyle } from "./theme";

/** Characters that one font draws in one direction. */
export type TextRun = { text: string; font: Font };

export type TextDirection = "ltr" | "rtl";

const bidi = createBidi();
const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

/**
 * Returns `text` with printable characters and line feeds only. A character that no font has is
 * spelled as its code point, so that the report never drops one silently.
 */
export function toPrintableText(text: string, variant: TextStyle["variant"]): string {
  return text
    .normalize("NFC")
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, "\n")
    .replace(/\p{Default_Ignorable_Code_Point}/gu, "")
    .replace(/[^\P{Cc}\n]/gu, " ")
    .replace(/\P{ASCII}/gu, (character) =>
      findFont(character, variant)
        ? character
        : `[U+${character.codePointAt(0)?.toString(16).toUpperCase()}]`,
    );
}

export function getParagraphDirection(paragraph: string): TextDirection {
  const isRightToLeft =
    RIGHT_TO_LEFT_SCRIPT.test(paragraph) &&
    bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level === 1;
  return isRightToLeft ? "rtl" : "ltr";
}

/** Splits one line of printable text into runs, ordered from left to right. */
export function splitRuns(
  line: string,
  variant: TextStyle["variant"],
  direction: TextDirection,
): TextRun[] {
  const primaryFont = findFont("", variant) as Font;
  if (direction === "ltr" && findFont(line, variant) === primaryFont) {
    return [{ text: line, font: primaryFont }];
  }

  const embedding = bidi.getEmbeddingLevels(line, direction);
  const mirroredCharacters = bidi.getMirroredCharactersMap(line, embedding.levels);
  const runs: TextRun[] = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const character =
      mirroredCharacters.get(index) ?? String.fromCodePoint(line.codePointAt(index) ?? 0);
    // bidi-js counts UTF-16 units; the first half of a pair has already given the whole character.
    if (/\p{Cs}/u.test(character)) continue;
    const font = findFont(character, variant) ?? primaryFont;
    const lastRun = runs.at(-1);
    if (lastRun?.font === font) lastRun.text += character;
    else runs.push({ text: character, font });
  }
  // fontkit shapes these scripts in logical order and then reverses the glyphs itself.
  return runs.map((run) =>
    RIGHT_TO_LEFT_SCRIPT.test(run.text)
      ? { ...run, text: Array.from(run.text).reverse().join("") }
      : run,
  );
}
