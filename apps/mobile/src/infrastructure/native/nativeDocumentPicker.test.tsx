import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { createCacheFile } from "../../../test/photos/nativeFiles";
import { createApiClient } from "../../api/apiClient";
import { importSuggestions } from "../../services/documentUploads";
import { createNativeDocumentPicker } from "./nativeDocumentPicker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const { pickDocument } = createNativeDocumentPicker();
const fields = { modelName: "Drawing Reader", modelVersion: "2.4.1" };

async function pickCsv() {
  const { uri } = createCacheFile("copy.csv", "kind,text");
  const assets = [{ uri, name: "run 4.csv", lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return (await pickDocument([".csv"]))!;
}

async function previewCsv() {
  const upload = { studyId: "study", document: await pickCsv(), fields, isDryRun: true };
  return importSuggestions(createApiClient("https://hazroom.example"), upload);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it("returns null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickDocument([".csv"])).toBeNull();
});

it("measures a file whose provider states no size, and reads a range of it", async () => {
  const document = await pickCsv();
  expect(document).toMatchObject({ name: "run 4.csv", byteCount: 9 });
  expect(Buffer.from(await document.readBytes(5, 4)).toString()).toBe("text");
});

it("uploads from the file with its form fields", async () => {
  const response = {
    status: 200,
    headers: { "Content-Type": "application/json" },
    body: '{"duplicateCount":2}',
  };
  const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue(response);

  expect(await previewCsv()).toEqual({ duplicateCount: 2 });
  expect(upload).toHaveBeenCalledWith(
    "https://hazroom.example/studies/study/suggestion-imports?dryRun=true",
    expect.objectContaining({ fieldName: "file", parameters: fields }),
  );
});

it.each([
  { sentBytes: 4, timeoutMs: 15_000 },
  { sentBytes: 9, timeoutMs: 120_000 },
])(
  "times out $timeoutMs ms after sending $sentBytes of 9 bytes",
  async ({ sentBytes, timeoutMs }) => {
    jest.useFakeTimers();
    jest.spyOn(File.prototype, "upload").mockImplementation((_url, options) => {
      options?.onProgress?.({ bytesSent: sentBytes, totalBytes: 9 });
      return new Promise((_, reject) => options?.signal?.addEventListener("abort", reject));
    });
    const handleError = jest.fn();
    void previewCsv().catch(handleError);

    await jest.advanceTimersByTimeAsync(timeoutMs - 1);
    expect(handleError).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
  },
);
