import type { FileHandle } from "node:fs/promises";
import { Writable, type Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { callbackify } from "node:util";
import { createValidationError, DomainError } from "@hazroom/domain/errors";
import type { FastifyRequest } from "fastify";
import { watchByteCount } from "../../http/requestBody";
import { openTemporaryFile } from "../temporaryFile";

type UploadHooks = {
  preValidation: (request: FastifyRequest) => Promise<void>;
  onSend: (request: FastifyRequest) => Promise<void>;
};

const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 16_000;
/** Room for the fields, the part headers and the boundaries. */
const MAX_OVERHEAD_BYTES = 2 * MAX_FIELD_COUNT * MAX_FIELD_BYTES;
const WRITE_BUFFER_BYTES = 256 * 1024;

const uploadedFiles = new WeakMap<FastifyRequest, FileHandle>();

function createSizeError(maxFileBytes: number): DomainError {
  return new DomainError("payload_too_large", `upload exceeds the limit of ${maxFileBytes} bytes`);
}

/** A fault of the server, such as a full disk, must not tell a device that its file is invalid. */
function isParserError(error: Error): boolean {
  return ["Error", "FastifyError"].includes(error.name) && !("syscall" in error);
}

async function saveFilePart(
  content: Readable,
  file: FileHandle,
  maxFileBytes: number,
): Promise<void> {
  let byteCount = 0;
  // `writev` takes the chunks as they arrived. Joining them would double an upload's garbage.
  const output = new Writable({
    highWaterMark: WRITE_BUFFER_BYTES,
    writev: callbackify(async (writes: { chunk: Buffer }[]) => {
      const chunks = writes.map(({ chunk }) => chunk);
      const chunkByteCount = chunks.reduce((sum, { length }) => sum + length, 0);
      byteCount += chunkByteCount;
      if (byteCount > maxFileBytes) throw createSizeError(maxFileBytes);
      const { bytesWritten } = await file.writev(chunks);
      if (bytesWritten < chunkByteCount)
        throw new RangeError(`wrote ${bytesWritten} of ${chunkByteCount} bytes`);
    }),
  });
  await pipeline(content, output);
}

async function readParts(
  request: FastifyRequest,
  file: FileHandle,
  maxFileBytes: number,
): Promise<object> {
  const fields = new Map<string, unknown>();
  // The parser truncates at `fileSize`; the extra byte lets saveFilePart see the excess at once.
  const limits = {
    files: 1,
    fileSize: maxFileBytes + 1,
    fields: MAX_FIELD_COUNT,
    fieldSize: MAX_FIELD_BYTES,
  };
  for await (const part of request.parts({ limits })) {
    const rejectPart = (message: string): never => {
      throw createValidationError({ path: part.fieldname, message });
    };
    if (fields.has(part.fieldname)) rejectPart("must occur once");
    if ((part.type === "file") !== (part.fieldname === "file")) {
      rejectPart(part.type === "file" ? "must not be a file" : "must be a file");
    }

    if (part.type === "file") {
      await saveFilePart(part.file, file, maxFileBytes);
      fields.set(part.fieldname, part.mimetype);
    } else if (part.valueTruncated) {
      rejectPart(`must have at most ${MAX_FIELD_BYTES} bytes`);
    } else if (typeof part.value !== "string" || part.value.trim() !== "") {
      fields.set(part.fieldname, part.value);
    }
  }
  return Object.fromEntries(fields);
}

/** The parser alone skips any amount of preamble, epilogue, part header or overlong field. */
function rejectOversizedBody(request: FastifyRequest, maxFileBytes: number): Promise<never> {
  return new Promise((_resolve, reject) => {
    watchByteCount(request.raw, maxFileBytes + MAX_OVERHEAD_BYTES, () =>
      reject(createSizeError(maxFileBytes)),
    );
  });
}

/**
 * Route hooks for a multipart body with one part named `file`. The file streams to disk, and the
 * other fields become `request.body`, which the route's schema validates. Blank fields are omitted.
 */
export function createUploadHooks(maxFileBytes: number): UploadHooks {
  return {
    async preValidation(request) {
      if (!request.isMultipart()) {
        throw new DomainError("unsupported_media_type", "Content-Type must be multipart/form-data");
      }
      if (Number(request.headers["content-length"]) > maxFileBytes + MAX_OVERHEAD_BYTES) {
        throw createSizeError(maxFileBytes);
      }
      const file = await openTemporaryFile();
      uploadedFiles.set(request, file);
      try {
        // The parser would wait forever for a request that closed before it began to listen.
        if (request.raw.destroyed)
          throw new Error("the connection closed before the body was read");
        request.body = await Promise.race([
          readParts(request, file, maxFileBytes),
          rejectOversizedBody(request, maxFileBytes),
        ]);
      } catch (error) {
        if (!isParserError(error as Error)) throw error;
        throw createValidationError({ path: "", message: (error as Error).message });
      }
    },

    async onSend(request) {
      await uploadedFiles.get(request)?.close();
    },
  };
}

/** Returns the temporary file that holds the `file` part. It closes when the reply is sent. */
export function getUploadedFile(request: FastifyRequest): FileHandle {
  const file = uploadedFiles.get(request);
  if (file === undefined) throw new Error("the route does not use createUploadHooks");
  return file;
}
