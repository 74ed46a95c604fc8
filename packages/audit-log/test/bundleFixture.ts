import { hex, utf8 } from "@scure/base";
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipWriter,
  type ZipWriterAddDataOptions,
} from "@zip.js/zip.js/lib/zip-core-native.js";
import type { BundleEntry } from "../src/bundleFormat";
import { getLogOrigin, signCheckpoint } from "../src/checkpoint";
import { encodeEvent, getPreviousValues } from "../src/event";
import { formatEventLine } from "../src/eventText";
import type { Signer } from "../src/keys";
import { appendLeaf, computeRootHash, EMPTY_FRONTIER } from "../src/merkle";
import type { ByteSource } from "../src/zipEntries";
import { createTestSigner, testCrypto } from "./testCrypto";

export const STUDY_ID = "5d0c7c4e-3f0b-4c53-9a55-0d1f6f1f2a01";
export const SIGNER = createTestSigner(1);

const PHOTO_BYTES = utf8.decode("photo of P-101B");
const hashToHex = (bytes: Uint8Array) => hex.encode(testCrypto.hashSha256(bytes));
export const PHOTO_ENTRY_NAME = `files/${hashToHex(PHOTO_BYTES)}.jpg`;

type Change = [action: string, fields: { id: string } & Record<string, unknown>];
export type BundleFiles = Map<string, Uint8Array>;

export const CHANGES: Change[] = [
  ["study.created", { id: STUDY_ID, title: "Stabiliser revamp, 稳定塔" }],
  ["suggestion.received", { id: "s1", number: 1, confidence: 1e-7, state: "pending" }],
  ["suggestion.accepted", { id: "s1", state: "accepted" }],
  ["photo.uploaded", { id: "p1", number: 1, storageKey: "a", sha256: hashToHex(PHOTO_BYTES) }],
  ["photo.uploaded", { id: "p2", number: 2, storageKey: "b", sha256: "0".repeat(64) }],
  ["photo.redacted", { id: "p2", redactReason: "Shows a badge" }],
];

export function createBundleFiles(changes = CHANGES, signer: Signer = SIGNER): BundleFiles {
  const recordById = new Map<string, Record<string, unknown>>();
  let frontier = EMPTY_FRONTIER;
  const lines = changes.map(([action, fields], index) => {
    const sequence = index + 1;
    const previous = recordById.get(fields.id) ?? null;
    const record = { ...previous, ...fields, lastSequence: sequence };
    recordById.set(fields.id, record);
    const event = encodeEvent(
      {
        id: `e${sequence}`,
        workspaceId: "w1",
        studyId: STUDY_ID,
        sequence,
        actorId: "u1",
        action,
        targetId: fields.id,
        at: new Date(Date.UTC(2027, 2, 11, 9, sequence)).toISOString(),
      },
      {
        salt: "00",
        actorName: "Amara Okonkwo",
        actorType: "user",
        recordType: action.split(".")[0] ?? "",
        record,
        previousValues: getPreviousValues(previous, record),
        reason: null,
        occurredAt: null,
      },
      testCrypto,
    );
    ({ frontier } = appendLeaf(frontier, event.leafHash, testCrypto));
    return `${formatEventLine(event.envelopeText, event.payloadText)}\n`;
  });
  const checkpoint = signCheckpoint(
    {
      origin: getLogOrigin("study", STUDY_ID),
      treeSize: frontier.size,
      rootHash: computeRootHash(frontier, testCrypto),
    },
    signer,
  );
  const manifest = { version: 1, studyId: STUDY_ID, verifierKeys: [signer.verifierKey.text] };
  return new Map([
    ["manifest.json", utf8.decode(JSON.stringify(manifest))],
    ["checkpoint.txt", utf8.decode(checkpoint)],
    ["events.jsonl", utf8.decode(lines.join(""))],
    [PHOTO_ENTRY_NAME, PHOTO_BYTES],
  ]);
}

export function createEntries(files: BundleFiles, chunkSize = 1_000): BundleEntry[] {
  return [...files].map(([name, bytes]) => ({
    name,
    byteCount: bytes.length,
    readChunks: async (onChunk) => {
      for (let offset = 0; offset < bytes.length; offset += chunkSize) {
        await onChunk(bytes.subarray(offset, offset + chunkSize));
      }
    },
  }));
}

export async function createZip(
  files: BundleFiles,
  options: ZipWriterAddDataOptions = {},
): Promise<Uint8Array> {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    useWebWorkers: false,
    lastModDate: new Date(2027, 2, 11),
    extendedTimestamp: false,
  });
  for (const [name, bytes] of files) await writer.add(name, new Uint8ArrayReader(bytes), options);
  return writer.close();
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) =>
      new Uint8Array(bytes.subarray(offset, offset + byteCount)),
  };
}
