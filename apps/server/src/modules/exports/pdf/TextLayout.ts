import { LineBreaker } from "linebreak";
import { selectFont } from "./fonts";
import type { Slice } from "./slices";
import { getParagraphDirection, splitRuns, toPrintableText, type TextDirection } from "./textRuns";
import type { TextStyle } from "./theme";

const INDENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Splits `paragraph` at Unicode line-break opportunities, except inside a tag such as KP-PID-1002. */
function splitWords(paragraph: string): string[] {
  const words: string[] = [];
  let isInsideTag = false;
  for (const { substring } of new LineBreaker(paragraph)) {
    words.push(isInsideTag ? `${words.pop()}${substring}` : substring);
    isInsideTag = !substring.endsWith(" ") && /[^\p{Ll}\s][-/]$/u.test(substring);
  }
  return words;
}

/** A class rather than a closure, because a large report holds over 100,000 lines at once. */
class LineSlice implements Slice {
  constructor(
    private readonly document: PDFKit.PDFDocument,
    private readonly text: string,
    private readonly style: TextStyle,
    private readonly direction: TextDirection,
    private readonly indent: number,
  ) {}

  get height(): number {
    return this.style.lineHeight;
  }

  paint(x: number, y: number): void {
    const { document, style } = this;
    const baseline = y + style.lineHeight / 2 + style.size * 0.36;
    document.fillColor(style.color).x = x + this.indent;
    // In a right-to-left line the trailing space would come first, and shift the text.
    const text = this.direction === "rtl" ? this.text.trimEnd() : this.text;
    for (const run of splitRuns(text, style.variant, this.direction)) {
      selectFont(document, run.font, style.size).text(run.text, document.x, baseline, {
        lineBreak: false,
        baseline: "alphabetic",
      });
    }
  }
}

/** Breaks text into lines with font fallback and bidirectional order, which PDFKit lacks. */
export class TextLayout {
  /** Widths at font size 1. A report repeats a few thousand words many times. */
  private readonly unitWidths: Record<TextStyle["variant"], Map<string, number>> = {
    regular: new Map(),
    bold: new Map(),
    monospace: new Map(),
  };

  constructor(private readonly document: PDFKit.PDFDocument) {}

  /** Returns one slice per line. No text is cut: a word wider than `width` continues below. */
  wrapText(text: string, style: TextStyle, width: number): Slice[] {
    return toPrintableText(text, style.variant)
      .split("\n")
      .flatMap((paragraph) => this.wrapParagraph(paragraph, style, width));
  }

  private wrapParagraph(paragraph: string, style: TextStyle, width: number): Slice[] {
    const direction = getParagraphDirection(paragraph);
    const indentFraction =
      INDENT_FRACTIONS[style.align ?? (direction === "rtl" ? "right" : "left")];
    const spaceWidth = this.measureWord(" ", style);
    const words = splitWords(paragraph).flatMap((word) =>
      this.measureWord(word, style) > width ? Array.from(word) : word,
    );

    let line = { words: [] as string[], advance: 0, width: 0 };
    const lines = [line];
    for (const word of words) {
      // Each word keeps its trailing space, which is how PDFKit's glyph cache keys it.
      const advance = this.measureWord(word, style);
      const wordWidth = word.endsWith(" ") ? advance - spaceWidth : advance;
      if (line.words.length > 0 && line.advance + wordWidth > width) {
        line = { words: [], advance: 0, width: 0 };
        lines.push(line);
      }
      line.words.push(word);
      line.width = line.advance + wordWidth;
      line.advance += advance;
    }
    return lines.map(
      ({ words: lineWords, width: lineWidth }) =>
        new LineSlice(
          this.document,
          lineWords.join(""),
          style,
          direction,
          (width - lineWidth) * indentFraction,
        ),
    );
  }

  private measureWord(word: string, style: TextStyle): number {
    const cache = this.unitWidths[style.variant];
    let unitWidth = cache.get(word);
    if (unitWidth === undefined) {
      unitWidth = splitRuns(word, style.variant, "ltr").reduce(
        (sum, run) => sum + selectFont(this.document, run.font, 1).widthOfString(run.text),
        0,
      );
      cache.set(word, unitWidth);
    }
    return unitWidth * style.size;
  }
}
