import { Readable, type Writable } from "node:stream";
import { finished, pipeline } from "node:stream/promises";
import {
  BUNDLE_ENTRY_NAMES,
  BUNDLE_VERSION,
  type BundleManifest,
} from "@hazroom/audit-log/bundleFormat";
import { formatEventLine } from "@hazroom/audit-log/eventText";
import type { VerifierKey } from "@hazroom/audit-log/keys";
import { getLoggedFile, type LoggedFile } from "@hazroom/audit-log/loggedFiles";
import { ZipFile } from "yazl";
import type { Transaction } from "../../database/connection";
import type { FileStorage } from "../../infrastructure/storage/FileStorage";
import { getLogHead } from "../write-path/logRepository";
import { BUNDLE_README } from "./bundleReadme";
import { parseEventRows, streamEventRows } from "./eventRepository";

type BundleRequest = {
  /** Must be repeatable-read, so that the checkpoint and the events agree. */
  transaction: Transaction;
  studyId: string;
  fileStorage: FileStorage;
  verifierKeys: readonly Pick<VerifierKey, "text">[];
  output: Writable;
};

/** Yields the text of `events.jsonl`, and records each photo's and drawing's latest file. */
async function* generateEventLines(
  { transaction, studyId }: BundleRequest,
  fileByRecordId: Map<string, LoggedFile | null>,
): AsyncGenerator<string> {
  for await (const rows of streamEventRows(transaction, studyId)) {
    const fileRows = rows.filter(({ action }) => /^(photo|drawing)\./.test(action));
    for (const { targetId, payload } of parseEventRows(fileRows)) {
      fileByRecordId.set(targetId, getLoggedFile(payload));
    }
    yield rows.map((row) => `${formatEventLine(row.envelope, row.payload)}\n`).join("");
  }
}

/** Adds the entries one at a time, so that at most one stored file is open. */
async function addEntries(
  zipFile: ZipFile,
  request: BundleRequest,
  signal: AbortSignal,
): Promise<number> {
  const { transaction, studyId, fileStorage } = request;
  const head = await getLogHead(transaction, studyId);
  const mtime = new Date(head.lastEventAt);
  const addText = (name: string, text: string): void =>
    zipFile.addBuffer(Buffer.from(text), name, { mtime });
  const addStream = async (name: string, stream: Readable, compress: boolean): Promise<void> => {
    zipFile.addReadStream(stream, name, { mtime, compress });
    await finished(stream, { signal }).finally(() => stream.destroy());
  };

  const verifierKeys = request.verifierKeys.map((key) => key.text);
  const manifest: BundleManifest = { version: BUNDLE_VERSION, studyId, verifierKeys };
  addText(BUNDLE_ENTRY_NAMES.manifest, `${JSON.stringify(manifest, null, 2)}\n`);
  addText(BUNDLE_ENTRY_NAMES.checkpoint, head.checkpoint);
  addText(BUNDLE_ENTRY_NAMES.readme, BUNDLE_README);

  const fileByRecordId = new Map<string, LoggedFile | null>();
  const lines = Readable.from(generateEventLines(request, fileByRecordId), { objectMode: false });
  await addStream(BUNDLE_ENTRY_NAMES.events, lines, true);

  const entryNames = new Set<string>();
  for (const file of fileByRecordId.values()) {
    if (!file?.entryName || entryNames.has(file.entryName)) continue;
    // A lost file must not withhold the rest of the evidence. The verifier names it.
    const storedFile = await fileStorage.openFile(file.storageKey);
    if (!storedFile) continue;
    entryNames.add(file.entryName);
    await addStream(file.entryName, storedFile.stream, false);
  }
  zipFile.end();
  return head.treeSize;
}

/** Streams a study's evidence bundle to `output`, ends it, and returns the size of the log. */
export async function writeEvidenceBundle(request: BundleRequest): Promise<{ sequence: number }> {
  const zipFile = new ZipFile();
  const controller = new AbortController();
  const { signal } = controller;
  zipFile.on("error", (error) => controller.abort(error));
  try {
    const [sequence] = await Promise.all([
      addEntries(zipFile, request, signal),
      pipeline(zipFile.outputStream, request.output, { signal }),
    ]);
    return { sequence };
  } catch (error) {
    // yazl forwards no stream errors, so whichever side has not failed is still waiting.
    controller.abort(error);
    throw error;
  }
}
