import { randomUUID } from "node:crypto";
import { fstatSync, read } from "node:fs";
import { open, unlink, type FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const readAtPosition = promisify(read);

/**
 * Opens an empty file that has no name. The operating system frees it when its last descriptor
 * closes, so not even a killed process leaves study data in the temporary directory.
 */
export async function openTemporaryFile(): Promise<FileHandle> {
  const filePath = path.join(tmpdir(), `hazroom-${randomUUID()}`);
  const file = await open(filePath, "wx+", 0o600);
  await unlink(filePath);
  return file;
}

/** Reads the whole file. `readFile` would start at the position where writing ended. */
export async function readTemporaryFile({ fd }: Pick<FileHandle, "fd">): Promise<Buffer> {
  const buffer = Buffer.allocUnsafe(fstatSync(fd).size);
  const { bytesRead } = await readAtPosition(fd, buffer, 0, buffer.length, 0);
  return buffer.subarray(0, bytesRead);
}
