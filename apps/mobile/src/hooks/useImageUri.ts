import { useEffect, useState } from "react";
import type { FileUri } from "../domain/FileStore";
import { ImageMismatchError, type ImageSource } from "../domain/ImageCache";
import { downloadImage } from "../services/images";
import { useDependencies } from "./useDependencies";
import { useIsOnline } from "./useIsOnline";

export type ImageState =
  { status: "ready"; uri: string } | { status: "loading" | "offline" | "failed" | "mismatch" };

/** Rows that a fast scroll passes within this time start no download. */
const DOWNLOAD_DELAY_MS = 80;
const RETRY_DELAY_MS = 15_000;

/** Resolves `source` to a file on the device, downloading it first if it is not there. */
export function useImageUri(source: ImageSource): ImageState {
  const { kind, workspaceId, imageId, sha256, queuedPath } = source;
  const { apiClient, imageCache } = useDependencies();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  // A list recycles its rows, so a result is only valid for the image that it was loaded for.
  const imageKey = `${kind}:${imageId}`;
  const [result, setResult] = useState<{ imageKey: string; state: ImageState } | null>(null);
  const state: ImageState = result?.imageKey === imageKey ? result.state : { status: "loading" };

  useEffect(() => {
    const image = { kind, workspaceId, imageId, sha256, queuedPath };
    const controller = new AbortController();
    const { signal } = controller;
    const setState = (nextState: ImageState): void => {
      if (!signal.aborted) setResult({ imageKey, state: nextState });
    };

    async function loadImage(): Promise<FileUri | null> {
      const cachedFile = await imageCache.openImage(image);
      if (cachedFile !== null) return cachedFile;
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_DELAY_MS));
      if (signal.aborted) return null;
      await imageCache.storeImage(image, await downloadImage(apiClient, image, signal));
      return imageCache.openImage(image);
    }

    const loadedFile = loadImage().then(
      (file) => {
        setState(file === null ? { status: "failed" } : { status: "ready", uri: file.uri });
        return file;
      },
      (error: unknown) => {
        setState({ status: error instanceof ImageMismatchError ? "mismatch" : "failed" });
        return null;
      },
    );
    return () => {
      controller.abort();
      setResult(null);
      void loadedFile.then((file) => file?.release());
    };
  }, [
    apiClient,
    imageCache,
    imageKey,
    kind,
    workspaceId,
    imageId,
    sha256,
    queuedPath,
    attemptCount,
  ]);

  const hasFailed = state.status === "failed";
  useEffect(() => {
    if (!hasFailed) return;
    const retryDownload = (): void => setAttemptCount((count) => count + 1);
    if (!isOnline) return retryDownload; // The cleanup runs when the connection returns.
    const timer = setTimeout(retryDownload, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline]);

  return hasFailed && !isOnline ? { status: "offline" } : state;
}
