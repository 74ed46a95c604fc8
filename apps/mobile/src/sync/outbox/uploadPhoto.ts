import type { Photo } from "@hazroom/domain/schemas/photo";
import { REQUEST_TIMEOUT_MS } from "../../api/apiClient";
import { ApiError } from "../../api/ApiError";
import { parseResponse } from "../../api/parseResponse";
import { MissingFileError } from "../../domain/FileStore";
import type { QueuedPhoto } from "../../domain/OutboxItem";
import type { UserContext } from "../syncContext";

const FORM_FIELDS = [
  "id",
  "takenAt",
  "sha256",
  "captureSource",
  "isCaptureTimeKnown",
  "caption",
  "node",
  "equipmentTag",
] as const;

/**
 * Uploads `photo` and returns its record. The timeout applies to the time without progress, since a
 * whole upload may take minutes. Throws ApiError or MissingFileError.
 */
export async function uploadPhoto(
  context: Pick<UserContext, "apiClient" | "photoUploader" | "signal" | "token">,
  photo: QueuedPhoto,
  onProgress: (fraction: number) => void,
): Promise<Photo> {
  const { apiClient, photoUploader, signal, token } = context;
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  let stallTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
  let highestSentBytes = 0;
  signal.addEventListener("abort", abortUpload);

  try {
    const response = await photoUploader.uploadFile({
      url: `${apiClient.baseUrl}/studies/${photo.studyId}/photos`,
      headers: apiClient.getAuthorizationHeaders(token),
      fields: Object.fromEntries(
        FORM_FIELDS.flatMap((name) => (photo[name] === null ? [] : [[name, String(photo[name])]])),
      ),
      filePath: photo.filePath,
      signal: controller.signal,
      onProgress(sentBytes, totalBytes) {
        if (sentBytes <= highestSentBytes) return;
        highestSentBytes = sentBytes;
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, REQUEST_TIMEOUT_MS);
        onProgress(sentBytes / Math.max(sentBytes, totalBytes));
      },
    });
    const record = parseResponse<Photo | undefined>(response);
    if (record?.id === photo.id && record.sha256 === photo.sha256) return record;
    throw new ApiError("checksum_mismatch", `The response does not have sha256 ${photo.sha256}`);
  } catch (error) {
    if (error instanceof ApiError || error instanceof MissingFileError) throw error;
    throw controller.signal.aborted
      ? new ApiError("timeout", `Upload of photo ${photo.id} stalled for ${REQUEST_TIMEOUT_MS} ms`)
      : new ApiError("network_error", `Upload of photo ${photo.id} received no response`);
  } finally {
    // A native progress event can arrive after the response, and must not restart the timer.
    highestSentBytes = Infinity;
    clearTimeout(stallTimer);
    signal.removeEventListener("abort", abortUpload);
  }
}
