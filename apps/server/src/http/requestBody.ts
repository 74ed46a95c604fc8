import type { IncomingMessage } from "node:http";

/** More than any valid body, so that a client always learns why a valid one was refused. */
export const MAX_DISCARDED_BYTES = 64_000_000;

/** Calls `onExceeded` once, when more than `maxBytes` further bytes of the body have been read. */
export function watchByteCount(
  request: IncomingMessage,
  maxBytes: number,
  onExceeded: () => void,
): void {
  let byteCount = 0;
  request.on("data", function countChunk(chunk: Buffer) {
    byteCount += chunk.length;
    if (byteCount <= maxBytes) return;
    request.off("data", countChunk);
    onExceeded();
  });
}

/**
 * Discards the rest of a refused request's body. Closing the connection at once would reset it, and
 * a client that is still sending would not get to read the refusal.
 */
export function discardBody(request: IncomingMessage): void {
  request.unpipe();
  watchByteCount(request, MAX_DISCARDED_BYTES, () => request.destroy());
  request.resume();
}
