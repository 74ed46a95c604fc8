import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { PassThrough, Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { waitUntil } from "../../../test/waitUntil";
import { createFileStorage, type StorageSettings } from "./createFileStorage";
import type { FileStorage } from "./FileStorage";

type StorageFixture = { settings: StorageSettings; failingSettings: StorageSettings };

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "hazroom-storage-"));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

async function createDirectoryFixture(): Promise<StorageFixture> {
  const regularFilePath = path.join(temporaryDirectory, randomUUID());
  await writeFile(regularFilePath, "");
  return {
    settings: { kind: "directory", directory: path.join(temporaryDirectory, "data", "files") },
    failingSettings: { kind: "directory", directory: regularFilePath },
  };
}

async function createS3Fixture(): Promise<StorageFixture> {
  const { CreateBucketCommand, S3Client } = await import("@aws-sdk/client-s3");
  const credentials = {
    accessKeyId: process.env.S3_TEST_ACCESS_KEY_ID ?? "",
    secretAccessKey: process.env.S3_TEST_SECRET_ACCESS_KEY ?? "",
  };
  const location = { endpoint: process.env.S3_TEST_ENDPOINT ?? "", region: "us-east-1" };
  const bucket = `hazroom-test-${randomUUID()}`;
  const client = new S3Client({ ...location, credentials, forcePathStyle: true });
  await client.send(new CreateBucketCommand({ Bucket: bucket }));

  const settings = { kind: "s3", bucket, ...location, ...credentials } as const;
  return { settings, failingSettings: { ...settings, secretAccessKey: "incorrect" } };
}

const storageCases = [
  { kind: "directory", createFixture: createDirectoryFixture },
  // .ci/start-s3 starts a server and sets the variables.
  ...(process.env.S3_TEST_ENDPOINT ? [{ kind: "S3", createFixture: createS3Fixture }] : []),
];

describe.each(storageCases)("$kind file storage", ({ createFixture }) => {
  let storage: FileStorage;
  let failingStorage: FileStorage;

  beforeAll(async () => {
    const { settings, failingSettings } = await createFixture();
    storage = await createFileStorage(settings);
    failingStorage = await createFileStorage(failingSettings);
  });

  async function readBytes(key: string): Promise<Buffer | null> {
    const file = await storage.openFile(key);
    if (file === null) return null;
    const bytes = await buffer(file.stream);
    expect(file.byteCount).toBe(bytes.length);
    return bytes;
  }

  it("returns the bytes written from memory and from a stream", async () => {
    const smallBytes = randomBytes(1_000);
    const largeBytes = randomBytes(12_000_000);

    await storage.writeFile("studies/a/small.jpg", smallBytes);
    await storage.writeFile("studies/a/large.zip", Readable.from(largeBytes));

    expect(await readBytes("studies/a/small.jpg")).toEqual(smallBytes);
    expect((await readBytes("studies/a/large.zip"))?.equals(largeBytes)).toBe(true);
  });

  it("keeps one complete version after concurrent writes to a key", async () => {
    const versions = [1, 2, 3, 4].map((value) => Buffer.alloc(value * 200_000, value));

    await Promise.all(versions.map((bytes) => storage.writeFile("studies/b/file.pdf", bytes)));

    const storedBytes = await readBytes("studies/b/file.pdf");
    expect(versions.filter((bytes) => storedBytes?.equals(bytes))).toHaveLength(1);
    expect(await storage.listKeys("studies/b/")).toEqual(["studies/b/file.pdf"]);
  });

  it("lists the keys with a prefix, without descending", async () => {
    for (const name of ["one.a.jpg", "one.b.jpg", "two.a.jpg", "one.c/nested.jpg"]) {
      await storage.writeFile(`studies/c/${name}`, Buffer.from(name));
    }

    const keys = await storage.listKeys("studies/c/one.");

    expect(keys.toSorted()).toEqual(["studies/c/one.a.jpg", "studies/c/one.b.jpg"]);
    expect(await storage.listKeys("studies/unknown/one.")).toEqual([]);
  });

  it("deletes a file, and accepts deleting a missing one", async () => {
    await storage.writeFile("studies/d/file.jpg", Buffer.from("image"));

    await storage.deleteFile("studies/d/file.jpg");
    await storage.deleteFile("studies/d/file.jpg");
    await storage.deleteFile("studies/unknown/file.jpg");

    expect(await storage.openFile("studies/d/file.jpg")).toBeNull();
  });

  it("leaves nothing behind when the source cannot be read", async () => {
    function* generateChunks() {
      yield Buffer.alloc(500);
      throw new Error("read failed");
    }
    const source = Readable.from(generateChunks());

    await expect(storage.writeFile("studies/e/file.jpg", source)).rejects.toThrow();

    expect(await storage.listKeys("studies/e/")).toEqual([]);
  });

  it("reports a failing store as unavailable, never as a missing file", async () => {
    const key = "studies/a/small.jpg";
    const expectedError = { code: "unavailable", cause: expect.any(Error) };

    await expect(failingStorage.openFile(key)).rejects.toMatchObject(expectedError);
    await expect(failingStorage.listKeys(key)).rejects.toMatchObject(expectedError);
    await expect(failingStorage.deleteFile(key)).rejects.toMatchObject(expectedError);
    await expect(
      failingStorage.writeFile(key, Readable.from(randomBytes(1_000_000))),
    ).rejects.toMatchObject(expectedError);
  });
});

it("refuses a key outside the storage directory", async () => {
  const storage = await createFileStorage((await createDirectoryFixture()).settings);

  await expect(storage.writeFile("../outside.jpg", Buffer.from("image"))).rejects.toMatchObject({
    cause: { message: expect.stringContaining("outside the storage directory") },
  });
});

it("deletes the partial file of a write that stopped, and no other file", async () => {
  const storage = await createFileStorage((await createDirectoryFixture()).settings);
  const listKeys = () => storage.listKeys("studies/f/");
  await storage.writeFile("studies/f/complete.jpg", Buffer.from("image"));
  const stream = new PassThrough();
  const stalledWrite = storage.writeFile("studies/f/partial.jpg", stream);
  await waitUntil(async () => (await listKeys()).length === 2);

  await storage.deletePartialFiles(new Date(Date.now() - 3_600_000));
  expect(await listKeys()).toHaveLength(2);

  await storage.deletePartialFiles(new Date(Date.now() + 3_600_000));
  expect(await listKeys()).toEqual(["studies/f/complete.jpg"]);
  stream.end("image");
  await expect(stalledWrite).rejects.toMatchObject({ code: "unavailable" });
});
