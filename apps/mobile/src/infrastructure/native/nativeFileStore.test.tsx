import { hash } from "node:crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import {
  clearCacheDirectory,
  createCacheFile,
  listCacheUris,
} from "../../../test/photos/nativeFiles";
import { MissingFileError } from "../../domain/FileStore";
import type { UploadRequest } from "../../domain/PhotoUploader";
import { createNativeFileStore } from "./nativeFileStore";
import { createNativePhotoUploader } from "./nativePhotoUploader";

// expo-file-system runs on its own published in-memory native module.
jest.mock("expo-crypto", () => require("../../../test/photos/fakeCrypto"));

const fileStore = createNativeFileStore();
const filePath = "photos/user/study/photo.jpg";

beforeEach(() => fileStore.importFile(createCacheFile("output.jpg", "image").uri, filePath));
afterEach(() => jest.restoreAllMocks());

describe("the native file store", () => {
  it("moves an imported file out of the cache directory, and hashes it", async () => {
    expect(listCacheUris()).toEqual([]);
    expect((await fileStore.openUri(filePath))?.uri).toBe(Paths.document.uri + filePath);
    expect(await fileStore.computeDigest(filePath)).toEqual({
      sha256: hash("sha256", "image"),
      byteCount: 5,
    });
  });

  it("keeps the target when a move is repeated", async () => {
    await fileStore.moveFile(filePath, "images/workspace/photo.jpg");
    await fileStore.moveFile(filePath, "images/workspace/photo.jpg");

    expect(await fileStore.openUri(filePath)).toBeNull();
    expect(await fileStore.listNames("images")).toEqual(["workspace"]);
    expect(await fileStore.listNames("images/workspace")).toEqual(["photo.jpg"]);
  });

  it("replaces a file without leaving a temporary one", async () => {
    await fileStore.writeFile(filePath, new Uint8Array(3));

    expect(await fileStore.computeDigest(filePath)).toMatchObject({ byteCount: 3 });
    expect(listCacheUris()).toEqual([]);
  });

  it("deletes files and directories, whether or not they exist", async () => {
    for (let attempt = 0; attempt < 2; attempt += 1) {
      await fileStore.deleteFile(filePath);
      await expect(fileStore.computeDigest(filePath)).rejects.toThrow(MissingFileError);
      await fileStore.deleteDirectory("photos");
      expect(await fileStore.listNames("photos")).toEqual([]);
    }
  });
});

describe("the native photo uploader", () => {
  const { uploadFile } = createNativePhotoUploader();
  const request: UploadRequest = {
    url: "https://hazroom.example/studies/1/photos",
    headers: { authorization: "Bearer token" },
    fields: { caption: "Válvula" },
    filePath,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  it("sends a multipart body in the foreground, with progress, and returns any status", async () => {
    const upload = jest
      .spyOn(File.prototype, "upload")
      .mockImplementation(async (_url, options) => {
        options?.onProgress?.({ bytesSent: 2, totalBytes: 5 });
        return { status: 429, headers: { "Retry-After": "7" }, body: "{}" };
      });

    const response = await uploadFile(request);

    expect(upload).toHaveBeenCalledWith(
      request.url,
      expect.objectContaining({
        uploadType: UploadType.MULTIPART,
        sessionType: "foreground",
        fieldName: "file",
        mimeType: "image/jpeg",
        parameters: request.fields,
        headers: request.headers,
      }),
    );
    expect(request.onProgress).toHaveBeenCalledWith(2, 5);
    expect(response).toEqual({ status: 429, headers: { "retry-after": "7" }, body: "{}" });
  });

  it("rejects when it is aborted", async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(uploadFile({ ...request, signal: controller.signal })).rejects.toMatchObject({
      name: "AbortError",
    });
  });

  it("reports a missing file", async () => {
    await fileStore.deleteFile(filePath);

    await expect(uploadFile(request)).rejects.toThrow(MissingFileError);
  });

  it("Scenario 15: uploads after the cache is cleared and the app's container has moved", async () => {
    clearCacheDirectory();
    const movedDirectory = new Directory("file:///mock/updated/document/");
    movedDirectory.create({ intermediates: true });
    await new Directory(Paths.document, "photos").move(movedDirectory);
    jest.spyOn(Paths, "document", "get").mockReturnValue(movedDirectory);
    const upload = jest.spyOn(File.prototype, "upload");

    expect(await uploadFile(request)).toMatchObject({ status: 200 });

    const sentFile = upload.mock.contexts[0] as File;
    expect(sentFile.uri).toBe(movedDirectory.uri + filePath);
    expect(await sentFile.text()).toBe("image");
  });
});
