import type { Drawing } from "@hazroom/domain/schemas/suggestion";

/** An uploaded file. `pageNumber` counts from 1 and applies to a PDF. */
export type DrawingSource = { path: string; pageNumber: number | null };

export type DrawingImage = Pick<Drawing, "mediaType" | "width" | "height"> & { bytes: Uint8Array };

export type ConvertedDrawing = DrawingImage & Pick<Drawing, "sha256">;
