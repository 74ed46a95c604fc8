import { mkdir, readdir, type FileHandle } from "node:fs/promises";
import path from "node:path";
import { MAX_PHOTO_BYTES } from "@hazroom/domain/limits";
import { afterEach, beforeAll, expect, it, vi } from "vitest";
import { openTemporaryFile } from "../../src/infrastructure/temporaryFile";
import { createStudyFixture } from "../fixtures";
import { createJpeg, createPhotoForm } from "../photoFixtures";
import { formatPartHeader, MULTIPART_HEADERS, openRequest } from "../rawRequest";
import { useTestServer } from "../testServer";
import { waitUntil } from "../waitUntil";

// A file that has no name while it holds data cannot outlive its process, however that ends.

vi.mock("../../src/infrastructure/temporaryFile", { spy: true });

const server = useTestServer();
let temporaryDirectory: string;

beforeAll(async () => {
  temporaryDirectory = path.join(server.dataDirectory, "temporary");
  await mkdir(temporaryDirectory);
  vi.stubEnv("TMPDIR", temporaryDirectory);
  return () => vi.unstubAllEnvs();
});
afterEach(() => vi.clearAllMocks());

function listOpenedFiles(): FileHandle[] {
  return vi.mocked(openTemporaryFile).mock.settledResults.flatMap(({ value }) => value ?? []);
}

const isClosed = ({ fd }: FileHandle): boolean => fd === -1;

it.each(["photos", "drawings", "suggestion-imports"])(
  "holds an unfinished upload to %s without a name, and frees it when the connection drops",
  async (collection) => {
    const { admin, study } = await createStudyFixture(server);
    const url = `${server.url}/studies/${study.id}/${collection}`;
    const request = openRequest("POST", url, admin.token, MULTIPART_HEADERS);

    request.write(formatPartHeader("file") + "x".repeat(100_000));
    const file = await waitUntil(() => listOpenedFiles()[0]);
    await waitUntil(async () => (await file.stat()).size > 90_000);

    expect(await readdir(temporaryDirectory)).toEqual([]);
    request.destroy();
    await waitUntil(() => isClosed(file));
  },
);

it("frees the file of an accepted, an invalid and an oversized upload before it replies", async () => {
  const { admin, study } = await createStudyFixture(server);
  const statuses = [];

  for (const bytes of [await createJpeg(), Buffer.alloc(9), Buffer.alloc(MAX_PHOTO_BYTES + 1)]) {
    statuses.push((await admin.post(`/studies/${study.id}/photos`, createPhotoForm(bytes))).status);
  }

  expect(statuses).toEqual([201, 415, 413]);
  expect(listOpenedFiles().map(isClosed)).toEqual([true, true, true]);
});

it.each([
  ["a full disk", () => Promise.reject(Object.assign(new Error("ENOSPC"), { syscall: "write" }))],
  ["a partial write", () => Promise.resolve({ bytesWritten: 0, buffers: [] })],
  ["a programming error", () => Promise.reject(new TypeError("unexpected"))],
])("answers an upload with 500, not as invalid, after %s", async (_description, writeChunks) => {
  const { admin, study } = await createStudyFixture(server);
  const file = await openTemporaryFile();
  vi.spyOn(file, "writev").mockImplementation(writeChunks);
  vi.mocked(openTemporaryFile).mockResolvedValueOnce(file);
  vi.spyOn(console, "error").mockReturnValueOnce();

  const form = createPhotoForm(await createJpeg());

  expect((await admin.post(`/studies/${study.id}/photos`, form)).status).toBe(500);
});
