import { createRequire } from "node:module";
import path from "node:path";
import { DomainError } from "@hazroom/domain/errors";
import { createCanvas } from "@napi-rs/canvas";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import sharp from "sharp";
import type { DrawingImage } from "./drawingImage";

/** At this width, the 2.5 mm lettering of an A0 sheet is 15 pixels high. */
const LONG_EDGE_PIXELS = 7_000;
/** 600 dpi, in pixels per PDF point. */
const MAX_SCALE = 600 / 72;

const PDFJS_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve("pdfjs-dist/package.json"),
);

const CONTENT_LOSS_WARNING =
  /ignoring (errors|XObject|sub-stream)|Unable to decode|Invalid stream|Filter .+ is not supported|Error during font loading/;

/**
 * Renders one page, or throws if part of it is missing from the result. `pageNumber` may be null
 * only for a PDF that has no other page. Call it only in a process that does nothing else.
 */
export async function renderPdfPage(
  bytes: Buffer,
  pageNumber: number | null,
): Promise<DrawingImage> {
  // pdf.js reports skipped content only on the console. With `stopAtErrors` it still resolves, and
  // leaves the page blank.
  const warnings: string[] = [];
  const { warn } = console;
  console.warn = (message: unknown) => void warnings.push(String(message));
  const image = await rasterizePage(bytes, pageNumber).finally(() => (console.warn = warn));
  const contentLoss = warnings.find((warning) => CONTENT_LOSS_WARNING.test(warning));
  if (contentLoss !== undefined) throw new Error(contentLoss);
  return image;
}

async function rasterizePage(bytes: Buffer, pageNumber: number | null): Promise<DrawingImage> {
  const document = await getDocument({
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
  }).promise;
  const pageCount = document.numPages;
  if (pageNumber === null ? pageCount !== 1 : pageNumber > pageCount) {
    throw new DomainError("invalid_image", `PDF has ${pageCount} pages; set page to one of them`, {
      pageCount,
    });
  }

  const page = await document.getPage(pageNumber ?? 1);
  const pageSize = page.getViewport({ scale: 1 });
  const scale = Math.min(MAX_SCALE, LONG_EDGE_PIXELS / Math.max(pageSize.width, pageSize.height));
  const viewport = page.getViewport({ scale });
  const [width, height] = [Math.round(viewport.width), Math.round(viewport.height)];
  const canvas = createCanvas(width, height);
  // pdf.js runs on this canvas in Node, but its types name only the DOM's.
  await page.render({ canvas: canvas as never, viewport }).promise;

  const png = await sharp(canvas.data(), { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .png()
    .toBuffer();
  return { bytes: png, mediaType: "image/png", width, height };
}
