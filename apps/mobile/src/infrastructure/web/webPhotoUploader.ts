import axios from "axios";
import type { PhotoUploader, UploadRequest, UploadResponse } from "../../domain/PhotoUploader";
import type { WebFileStore } from "./webFileStore";

export async function uploadWebFile(
  file: File,
  { url, headers, fields, signal, onProgress }: Omit<UploadRequest, "filePath">,
): Promise<UploadResponse> {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);
  formData.append("file", file);

  const response = await axios.post<string>(url, formData, {
    headers,
    signal,
    responseType: "text",
    validateStatus: null,
    onUploadProgress: ({ loaded, total = file.size }) => onProgress(loaded, total),
  });
  return {
    status: response.status,
    headers: { ...response.headers } as Record<string, string>,
    body: response.data,
  };
}

export function createWebPhotoUploader(fileStore: WebFileStore): PhotoUploader {
  return {
    async uploadFile({ filePath, ...request }) {
      const blob = await fileStore.readBlob(filePath);
      return uploadWebFile(new File([blob], "photo.jpg", { type: "image/jpeg" }), request);
    },
  };
}
