import { UploadType, type File } from "expo-file-system";
import type { PhotoUploader, UploadRequest, UploadResponse } from "../../domain/PhotoUploader";
import { getStoredFile } from "./nativeFileStore";

export async function uploadNativeFile(
  file: File,
  mimeType: string,
  { url, headers, fields, signal, onProgress }: Omit<UploadRequest, "filePath">,
): Promise<UploadResponse> {
  const response = await file.upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    mimeType,
    parameters: fields,
    headers,
    signal,
    // iOS's default background session waits for a network and retries without reporting either,
    // which would hide the failures that the outbox has to classify.
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
  });
  // iOS capitalises header names, such as Retry-After.
  const headerEntries = Object.entries(response.headers);
  return {
    ...response,
    headers: Object.fromEntries(headerEntries.map(([name, value]) => [name.toLowerCase(), value])),
  };
}

export function createNativePhotoUploader(): PhotoUploader {
  return {
    uploadFile: async ({ filePath, ...request }) =>
      uploadNativeFile(getStoredFile(filePath), "image/jpeg", request),
  };
}
