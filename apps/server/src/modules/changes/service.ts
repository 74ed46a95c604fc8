import {
  ACTIONS_BY_RECORD_TYPE,
  RECORD_TYPE_BY_COLLECTION,
  type StudyRecordType,
} from "@hazroom/domain/recordChange";
import type { ServerContext } from "../../context";
import { shareReads } from "../../database/batchedRead";
import { readSnapshot, type Transaction } from "../../database/connection";
import { getConsistencyProof, getLogHead } from "../write-path/logRepository";
import { measureEventPage, readRecordsAsJson } from "./repository";

type ChangesQuery = { afterSequence?: number; fromTreeSize?: number };

async function readChanges(
  transaction: Transaction,
  studyId: string,
  { afterSequence = 0, fromTreeSize }: ChangesQuery,
): Promise<Buffer> {
  const { treeSize, checkpoint } = await getLogHead(transaction, studyId);
  const page =
    afterSequence < treeSize ? await measureEventPage(transaction, studyId, afterSequence) : null;
  const sequence = Math.min(page?.lastSequence ?? treeSize, treeSize);

  /** Reads only the tables that the page's events changed. */
  async function readChangedRecords(recordType: StudyRecordType): Promise<string | null> {
    const isChanged = ACTIONS_BY_RECORD_TYPE[recordType].some((action) =>
      page?.actions.includes(action),
    );
    if (!isChanged) return null;
    return readRecordsAsJson(transaction, recordType, { studyId, afterSequence, sequence });
  }

  let json = `{"study":${(await readChangedRecords("study")) ?? "null"}`;
  for (const [collection, recordType] of Object.entries(RECORD_TYPE_BY_COLLECTION)) {
    json += `,"${collection}":[${(await readChangedRecords(recordType)) ?? ""}]`;
  }
  const consistencyProof = await getConsistencyProof(transaction, studyId, fromTreeSize, treeSize);
  const fields = { sequence, hasMore: sequence < treeSize, checkpoint, consistencyProof };
  return Buffer.from(`${json},${JSON.stringify(fields).slice(1)}`);
}

const readSharedChanges = shareReads((database, [studyId, query]: [string, ChangesQuery]) =>
  readSnapshot(database, (transaction) => readChanges(transaction, studyId, query)),
);

/** Returns one page of `StudyChanges`, whose records and checkpoint are from one snapshot. */
export function getChangesJson(
  context: ServerContext,
  studyId: string,
  query: ChangesQuery,
): Promise<Buffer> {
  return readSharedChanges(context.database, [studyId, query]);
}
