import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ApiClient } from "../api/apiClient";

export function redactPhoto(apiClient: ApiClient, photoId: string, reason: string): Promise<Photo> {
  return apiClient.post<Photo>(`/photos/${photoId}/redact`, { reason });
}
