import { expect, it } from "vitest";
import { getParagraphDirection, splitRuns, toPrintableText } from "./textRuns";

it.each([
  ["an Arabic name", "محمد حسن", ["حسن", " ", "محمد"]],
  ["an Arabic name in an English line", "By محمد حسن today", ["By ", "حسن", " ", "محمد", " today"]],
  ["a tag in brackets in an Arabic line", "مضخة (P-101)", ["(P-101) ", "مضخة"]],
  ["a Chinese name in an English line", "By 王小明", ["By ", "王小明"]],
  ["a Hebrew name in an English line", "By דוד כהן", ["By ", "כהן", " ", "דוד"]],
])("orders the runs of %s from left to right", (_description, line, expectedTexts) => {
  expect(splitRuns(line, "regular", getParagraphDirection(line)).map(({ text }) => text)).toEqual(
    expectedTexts,
  );
});

it.each(["דוד כהן", "สมชาย ใจดี", "김민준", "さくら", "अर्जुन"])("has a font for %s", (name) => {
  expect(toPrintableText(name, "bold")).toBe(name);
});

it("spells out a character that no font has, and replaces control characters", () => {
  expect(toPrintableText("Hot\t🔥\r\nline", "regular")).toBe("Hot [U+1F525]\nline");
});
