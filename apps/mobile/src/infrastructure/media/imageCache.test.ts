import { hash } from "node:crypto";
import { expect, it } from "vitest";
import { createMemoryFileStore } from "../../../test/sync/memoryFileStore";
import { ImageMismatchError } from "../../domain/ImageCache";
import { createImageCache } from "./imageCache";

const bytes = new Uint8Array([1, 2, 3]);
const photo = { kind: "photo", workspaceId: "first", imageId: "photo" } as const;
const thumbnail = { ...photo, kind: "thumbnail" } as const;
const queuedPath = "photos/user/study/photo.jpg";

function createFixture() {
  const fileStore = createMemoryFileStore();
  fileStore.bytesByPath.set(queuedPath, bytes);
  const imageCache = createImageCache(fileStore, async (content) => hash("sha256", content));
  return { imageCache, listPaths: () => [...fileStore.bytesByPath.keys()] };
}

it("serves a sent photo in both sizes from its own file, until it is redacted", async () => {
  const { imageCache, listPaths } = createFixture();
  expect(await imageCache.openImage({ ...thumbnail, queuedPath })).not.toBeNull();

  await imageCache.adoptFile(photo, queuedPath);
  expect(await imageCache.openImage(thumbnail)).not.toBeNull();
  expect(await imageCache.openImage(photo)).not.toBeNull();

  await imageCache.storeImage(thumbnail, bytes);
  await imageCache.deleteImage(photo);
  expect(listPaths()).toEqual([]);
});

it("does not store a download that differs from its record", async () => {
  const { imageCache } = createFixture();
  const source = { ...photo, sha256: hash("sha256", "other") };

  await expect(imageCache.storeImage(source, bytes)).rejects.toThrow(ImageMismatchError);

  expect(await imageCache.openImage(source)).toBeNull();
});

it("deletes other workspaces' images, and never a queued photo", async () => {
  const { imageCache, listPaths } = createFixture();
  await imageCache.storeImage(photo, bytes);
  await imageCache.storeImage({ ...photo, workspaceId: "second" }, bytes);

  await imageCache.retainWorkspaces(["second"]);
  expect(listPaths()).toEqual([queuedPath, expect.stringContaining("/second/")]);

  await imageCache.retainWorkspaces([]);
  expect(listPaths()).toEqual([queuedPath]);
});
