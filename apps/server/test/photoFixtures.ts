import { hash, randomUUID } from "node:crypto";
import sharp from "sharp";
import type { TestServer } from "./testServer";

export const TAKEN_AT = "2027-03-11T10:41:00.000Z";

/** Noise compresses badly, so the file has a photograph's size and differs on every call. */
export function createJpeg(width = 320, height = 240): Promise<Buffer> {
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: "grey", noise } })
    .jpeg()
    .toBuffer();
}

export function createPhotoForm(bytes: Buffer, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  form.set("file", new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "photo.jpg");
  const defaults = { id: randomUUID(), takenAt: TAKEN_AT, sha256: hash("sha256", bytes) };
  for (const [name, value] of Object.entries({ ...defaults, ...fields })) form.set(name, value);
  return form;
}

export function listPhotoKeys(server: TestServer, studyId: string): Promise<string[]> {
  return server.context.fileStorage.listKeys(`studies/${studyId}/photos/`);
}
