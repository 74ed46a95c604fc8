import { LineBreaker } from "linebreak";
import type { Slice } from "./slices";
import { getParagraphDirection, splitRuns, toPrintableText, type TextDirection } from "./textRuns";
import type { TextStyle } from "./theme";

/** Splits `paragraph` at Unicode line-break opportunities, except inside a tag such as KP-PID-1002. */
function splitWords(paragraph: string): string[] {
  const words: string[] = [];
  let isInsideTag = false;
  for (const { substring } of new LineBreaker(paragraph)) {
    words.push(isInsideTag ? `${words.pop()}${substring}` : substring);
    isInsideTag = /[^\p{Ll}\s][-/]$/u.test(substring);
  }
  return words;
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
    const words = splitWords(paragraph).flatMap((word) =>
      this.measureWord(word.trimEnd(), style) > width ? Array.from(word) : word,
    );
    let line = { text: "", advance: 0, width: 0 };
    const lines = [line];
    for (const word of words) {
      const wordWidth = this.measureWord(word.trimEnd(), style);
      if (line.text !== "" && line.advance + wordWidth > width) {
        line = { text: "", advance: 0, width: 0 };
        lines.push(line);
      }
      line.text += word;
      line.width = line.advance + wordWidth;
      line.advance += this.measureWord(word, style);
    }

    const align = style.align ?? (direction === "rtl" ? "right" : "left");
    const indentFraction = { left: 0, center: 0.5, right: 1 }[align];
    return lines.map(({ text, width: lineWidth }) =>
      this.createLineSlice(text.trimEnd(), style, direction, (width - lineWidth) * indentFraction),
    );
  }

  private createLineSlice(
    line: string,
    style: TextStyle,
    direction: TextDirection,
    indent: number,
  ): Slice {
    return {
      height: style.lineHeight,
      paint: (x, y) => {
        const baseline = y + style.lineHeight / 2 + style.size * 0.36;
        this.document.fillColor(style.color).x = x + indent;
        for (const run of splitRuns(line, style.variant, direction)) {
          this.document
            .font(run.fontPath, style.size)
            .text(run.text, this.document.x, baseline, {
              lineBreak: false,
              baseline: "alphabetic",
            });
        }
      },
    };
  }

  private measureWord(word: string, style: TextStyle): number {
    const cache = this.unitWidths[style.variant];
    let unitWidth = cache.get(word);
    if (unitWidth === undefined) {
      unitWidth = splitRuns(word, style.variant, "ltr").reduce(
        (sum, run) => sum + this.document.font(run.fontPath, 1).widthOfString(run.text),
        0,
      );
      cache.set(word, unitWidth);
    }
    return unitWidth * style.size;
  }
}
