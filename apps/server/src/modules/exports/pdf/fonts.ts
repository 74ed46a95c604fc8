import { createRequire } from "node:module";
import { openSync, type Font } from "fontkit";
import type { TextStyle } from "./theme";

const { resolve } = createRequire(import.meta.url);

function resolveFontPath(packageName: string, family: string, weight: string): string {
  return resolve(`@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`);
}

function listFontPaths(weight: string): string[] {
  return [
    resolveFontPath("inter", "Inter", weight),
    resolveFontPath("noto-sans", "NotoSans", weight),
    resolveFontPath("noto-sans-arabic", "NotoSansArabic", weight),
    resolveFontPath("noto-sans-math", "NotoSansMath", "400Regular"),
    resolveFontPath("noto-sans-sc", "NotoSansSC", weight),
  ];
}

/** In fallback order. */
const FONT_PATHS: Record<TextStyle["variant"], string[]> = {
  regular: listFontPaths("400Regular"),
  bold: listFontPaths("700Bold"),
  monospace: [resolveFontPath("noto-sans-mono", "NotoSansMono", "400Regular")],
};

const fontsByPath = new Map<string, Font>();

function hasGlyphs(fontPath: string, text: string): boolean {
  const font = fontsByPath.get(fontPath) ?? (openSync(fontPath) as Font);
  fontsByPath.set(fontPath, font);
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    // Every listed font covers printable ASCII.
    if (codePoint > 0x7e && !font.hasGlyphForCodePoint(codePoint)) return false;
  }
  return true;
}

/** Returns the first font that has a glyph for every character of `text`. */
export function findFontPath(text: string, variant: TextStyle["variant"]): string | undefined {
  return FONT_PATHS[variant].find((fontPath) => hasGlyphs(fontPath, text));
}
