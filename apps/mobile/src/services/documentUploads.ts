import type { Drawing } from "@hazroom/domain/schemas/suggestion";
import type {
  DrawingFields,
  ImportResult,
  SuggestionSource,
} from "@hazroom/domain/schemas/suggestionRequests";
import { type ApiClient, REQUEST_TIMEOUT_MS } from "../api/apiClient";
import { ApiError } from "../api/ApiError";
import { parseResponse } from "../api/parseResponse";
import type { PickedDocument } from "../domain/DocumentPicker";

type DocumentUpload<Fields> = {
  studyId: string;
  document: PickedDocument;
  fields: Fields;
  onProgress?: (fraction: number) => void;
};

/** How long the server may take to parse or render a file that has arrived. */
const PROCESSING_TIMEOUT_MS = 120_000;

export function importSuggestions(
  apiClient: ApiClient,
  upload: DocumentUpload<SuggestionSource> & { isDryRun: boolean },
): Promise<ImportResult> {
  return uploadDocument(apiClient, `suggestion-imports?dryRun=${upload.isDryRun}`, upload);
}

export function addDrawing(
  apiClient: ApiClient,
  upload: DocumentUpload<Required<DrawingFields>>,
): Promise<Drawing> {
  return uploadDocument(apiClient, "drawings", upload);
}

async function uploadDocument<Result>(
  apiClient: ApiClient,
  resource: string,
  { studyId, document, fields, onProgress }: DocumentUpload<Record<string, string>>,
): Promise<Result> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await document
    .upload({
      url: `${apiClient.baseUrl}/studies/${studyId}/${resource}`,
      headers: apiClient.getAuthorizationHeaders(),
      fields,
      signal: controller.signal,
      onProgress(sentBytes, totalBytes) {
        const timeoutMs = sentBytes < totalBytes ? REQUEST_TIMEOUT_MS : PROCESSING_TIMEOUT_MS;
        clearTimeout(timer);
        timer = setTimeout(() => controller.abort(), timeoutMs);
        onProgress?.(sentBytes / totalBytes);
      },
    })
    .catch(() => {
      const code = controller.signal.aborted ? "timeout" : "network_error";
      throw new ApiError(code, `Upload to ${resource} received no response`);
    })
    .finally(() => clearTimeout(timer));
  return parseResponse(response);
}
