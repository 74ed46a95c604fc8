import { UploadType } from "expo-file-system";
import type { PhotoUploader } from "../../domain/PhotoUploader";
import { getStoredFile } from "./nativeFileStore";

export function createNativePhotoUploader(): PhotoUploader {
  return {
    async uploadFile({ url, headers, fields, filePath, signal, onProgress }) {
      const response = await getStoredFile(filePath).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        mimeType: "image/jpeg",
        parameters: fields,
        headers,
        signal,
        // iOS's default background session waits for a network and retries without reporting
        // either, which would hide the failures that the outbox has to classify.
        sessionType: "foreground",
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
      });
      // iOS capitalises header names, such as Retry-After.
      const headerEntries = Object.entries(response.headers);
      return {
        ...response,
        headers: Object.fromEntries(
          headerEntries.map(([name, text]) => [name.toLowerCase(), text]),
        ),
      };
    },
  };
}
