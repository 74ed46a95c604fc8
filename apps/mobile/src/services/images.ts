import type { ApiClient } from "../api/apiClient";
import type { ImageSource } from "../domain/ImageCache";

function getImageUrlPath({ kind, imageId }: ImageSource): string {
  if (kind === "drawing") return `/drawings/${imageId}/file`;
  return `/photos/${imageId}/${kind === "photo" ? "file" : "thumbnail"}`;
}

export async function downloadImage(
  apiClient: ApiClient,
  source: ImageSource,
  signal: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const path = getImageUrlPath(source);
  const response = await fetch(apiClient.baseUrl + path, {
    headers: apiClient.getAuthorizationHeaders(),
    // The app cannot erase a redacted photo from the browser's HTTP cache.
    cache: "no-store",
    signal,
  });
  const contentType = response.headers.get("content-type");
  // A captive portal answers 200 with a page, which must not be stored as the image.
  if (!response.ok || !contentType?.startsWith("image/")) {
    throw new Error(`GET ${path} returned status ${response.status} with ${contentType}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
