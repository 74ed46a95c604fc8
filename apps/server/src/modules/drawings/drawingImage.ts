import type { Drawing } from "@hazroom/domain/schemas/suggestion";

export type DrawingImage = Pick<Drawing, "mediaType" | "width" | "height"> & { bytes: Uint8Array };

export type ConvertedDrawing = DrawingImage & Pick<Drawing, "sha256">;
