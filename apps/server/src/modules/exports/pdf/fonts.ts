import { createRequire } from "node:module";
import { openSync, type Font, type Glyph, type GlyphPosition, type GlyphRun } from "fontkit";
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
    resolveFontPath("noto-sans-hebrew", "NotoSansHebrew", weight),
    resolveFontPath("noto-sans-thai", "NotoSansThai", weight),
    resolveFontPath("noto-sans-math", "NotoSansMath", "400Regular"),
    resolveFontPath("noto-sans-sc", "NotoSansSC", weight),
    resolveFontPath("noto-sans-kr", "NotoSansKR", weight),
  ];
}

/** In fallback order. */
const FONT_PATHS: Record<TextStyle["variant"], string[]> = {
  regular: listFontPaths("400Regular"),
  bold: listFontPaths("700Bold"),
  monospace: [resolveFontPath("noto-sans-mono", "NotoSansMono", "400Regular")],
};

/** The part of a glyph run that PDFKit reads. It caches one per word, and a full run takes 5 kB. */
class CompactGlyphRun {
  constructor(
    readonly glyphs: Glyph[],
    readonly positions: GlyphPosition[],
  ) {}

  get advanceWidth(): number {
    return this.positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
  }
}

const fontsByPath = new Map<string, Font>();

function openFont(fontPath: string): Font {
  const font = openSync(fontPath) as Font;
  const layOutGlyphs = font.layout.bind(font);
  font.layout = (text: string): GlyphRun => {
    // Inter's contextual alternates would print "3x4" as "3×4", and "->" as an arrow.
    const { glyphs, positions } = layOutGlyphs(text, { calt: false });
    return new CompactGlyphRun(glyphs, positions) as GlyphRun;
  };
  fontsByPath.set(fontPath, font);
  return font;
}

function hasGlyphs(font: Font, text: string): boolean {
  // Every listed font covers ASCII.
  const characters: string[] = text.match(/\P{ASCII}/gu) ?? [];
  return characters.every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Returns the first font that has a glyph for every character of `text`. Fonts open on demand. */
export function findFont(text: string, variant: TextStyle["variant"]): Font | undefined {
  for (const fontPath of FONT_PATHS[variant]) {
    const font = fontsByPath.get(fontPath) ?? openFont(fontPath);
    if (hasGlyphs(font, text)) return font;
  }
  return undefined;
}

/** PDFKit accepts a fontkit font, which its type declarations do not list. */
export function selectFont(
  document: PDFKit.PDFDocument,
  font: Font,
  size: number,
): PDFKit.PDFDocument {
  return document.font(font as unknown as PDFKit.Mixins.PDFFontSource, size);
}
