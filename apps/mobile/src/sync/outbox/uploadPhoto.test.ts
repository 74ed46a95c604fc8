import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createApiClient } from "../../api/apiClient";
import type { QueuedPhoto } from "../../domain/OutboxItem";
import type { UploadRequest } from "../../domain/PhotoUploader";
import { uploadPhoto } from "./uploadPhoto";

const PHOTO = { id: "photo", studyId: "study", sha256: "a".repeat(64) } as QueuedPhoto;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startUpload() {
  const transfer = {} as UploadRequest & { respond: (record: object) => void };
  const result = uploadPhoto(
    {
      apiClient: createApiClient(""),
      token: "token",
      signal: new AbortController().signal,
      photoUploader: {
        uploadFile: (request) =>
          new Promise((resolve, reject) => {
            const respond = (record: object) =>
              resolve({ status: 201, headers: {}, body: JSON.stringify(record) });
            Object.assign(transfer, request, { respond });
            request.signal.addEventListener("abort", reject);
          }),
      },
    },
    PHOTO,
    () => {},
  ).catch((error: unknown) => error);
  return { transfer, result };
}

it("lets an upload run for minutes while it makes progress", async () => {
  const { transfer, result } = startUpload();

  for (let sentBytes = 1; sentBytes <= 20; sentBytes += 1) {
    await vi.advanceTimersByTimeAsync(14_000);
    transfer.onProgress(sentBytes, 20);
  }
  transfer.respond(PHOTO);

  expect(await result).toEqual(PHOTO);
  expect(vi.getTimerCount()).toBe(0);
});

it("times out after 15 s in which no further byte was sent", async () => {
  const { transfer, result } = startUpload();
  transfer.onProgress(5, 20);

  await vi.advanceTimersByTimeAsync(10_000);
  transfer.onProgress(5, 20);
  await vi.advanceTimersByTimeAsync(5_000);

  expect(await result).toMatchObject({ code: "timeout" });
});

it("does not count a response with another hash as uploaded", async () => {
  const { transfer, result } = startUpload();

  transfer.respond({ ...PHOTO, sha256: "b".repeat(64) });

  expect(await result).toMatchObject({ code: "checksum_mismatch" });
});
