export type UploadRequest = {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** The FileStore path of the JPEG, which is sent as the part named `file`. */
  filePath: string;
  signal: AbortSignal;
  onProgress: (sentBytes: number, totalBytes: number) => void;
};

/** Header names are in lower case. */
export type UploadResponse = { status: number; headers: Record<string, string>; body: string };

export type PhotoUploader = {
  /**
   * Posts a multipart body from the file, with no timeout of its own. Resolves for every HTTP
   * status. Rejects on a network failure or an abort, and with MissingFileError.
   */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
};
