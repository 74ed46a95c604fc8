import axios from "axios";
import type { PhotoUploader } from "../../domain/PhotoUploader";
import type { WebFileStore } from "./webFileStore";

export function createWebPhotoUploader(fileStore: WebFileStore): PhotoUploader {
  return {
    async uploadFile({ url, headers, fields, filePath, signal, onProgress }) {
      const formData = new FormData();
      for (const [name, value] of Object.entries(fields)) formData.append(name, value);
      const blob = await fileStore.readBlob(filePath);
      formData.append("file", new File([blob], "photo.jpg", { type: "image/jpeg" }));

      const response = await axios.post<string>(url, formData, {
        headers,
        signal,
        responseType: "text",
        validateStatus: null,
        onUploadProgress: ({ loaded, total = blob.size }) => onProgress(loaded, total),
      });
      return {
        status: response.status,
        headers: { ...response.headers } as Record<string, string>,
        body: response.data,
      };
    },
  };
}
