import type { UploadRequest, UploadResponse } from "./PhotoUploader";

export type PickedDocument = {
  name: string;
  byteCount: number;
  readBytes: (offset: number, byteCount: number) => Promise<Uint8Array>;
  /** Behaves like `PhotoUploader.uploadFile`, and may be called more than once. */
  upload: (request: Omit<UploadRequest, "filePath">) => Promise<UploadResponse>;
};

export type DocumentPicker = {
  /** Resolves to null if the user cancels. `extensions`, such as ".csv", is only a hint. */
  pickDocument: (extensions: readonly string[]) => Promise<PickedDocument | null>;
};
