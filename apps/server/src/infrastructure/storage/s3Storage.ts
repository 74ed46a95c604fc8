import { writeFile } from "node:fs/promises";
import type { Readable } from "node:stream";
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import { openTemporaryFile } from "../temporaryFile";
import type { FileStorage } from "./FileStorage";

export type S3Settings = {
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** The address of an S3-compatible server, or null for Amazon S3. */
  endpoint: string | null;
};

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;

export function createS3Storage(settings: S3Settings): FileStorage {
  const { bucket, region, accessKeyId, secretAccessKey, endpoint } = settings;
  const client = new S3Client({
    // Without an explicit region and credentials, the SDK asks the cloud metadata address for them.
    region,
    credentials: { accessKeyId, secretAccessKey },
    ...(endpoint === null ? {} : { endpoint, forcePathStyle: true }),
    // The default streams `aws-chunked` bodies, which some compatible servers store verbatim.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    // The SDK has no timeouts by default.
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_IDLE_TIMEOUT_MS,
    },
  });

  return {
    async writeFile(key, content) {
      if (content instanceof Uint8Array) {
        await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: content }));
        return;
      }
      // PutObject needs the length in advance.
      const file = await openTemporaryFile();
      try {
        await writeFile(file, content);
        const { size } = await file.stat();
        const stream = file.createReadStream({ start: 0 });
        await client.send(
          new PutObjectCommand({ Bucket: bucket, Key: key, Body: stream, ContentLength: size }),
        );
      } finally {
        await file.close();
      }
    },

    async openFile(key) {
      try {
        const object = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        return { stream: object.Body as Readable, byteCount: object.ContentLength ?? 0 };
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    async listKeys(keyPrefix) {
      const keys: string[] = [];
      const input = { Bucket: bucket, Prefix: keyPrefix, Delimiter: "/" };
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, input)) {
        keys.push(...Contents.flatMap((object) => object.Key ?? []));
      }
      return keys;
    },

    // An interrupted PutObject stores nothing.
    deletePartialFiles: () => Promise.resolve(),

    async deleteFile(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
