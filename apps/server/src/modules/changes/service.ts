import {
  ACTIONS_BY_RECORD_TYPE,
  type StudyRecordByType,
  type StudyRecordType,
} from "@hazroom/domain/recordChange";
import type { StudyChanges } from "@hazroom/domain/schemas/changes";
import { sql } from "kysely";
import type { ServerContext } from "../../context";
import { shareReads } from "../../database/batchedRead";
import { readSnapshot, type Transaction } from "../../database/connection";
import { listRecords, loadCollections } from "../records/repository";
import { getConsistencyProof, getLogHead } from "../write-path/logRepository";
import { measureEventPage } from "./repository";

type ChangesQuery = { afterSequence?: number; fromTreeSize?: number };

async function readChanges(
  transaction: Transaction,
  studyId: string,
  { afterSequence = 0, fromTreeSize }: ChangesQuery,
): Promise<StudyChanges> {
  const { treeSize, checkpoint } = await getLogHead(transaction, studyId);
  const page =
    afterSequence < treeSize ? await measureEventPage(transaction, studyId, afterSequence) : null;
  const sequence = Math.min(page?.lastSequence ?? treeSize, treeSize);

  /** Reads only the tables that the page's events changed. */
  async function listChangedRecords<Type extends StudyRecordType>(
    recordType: Type,
  ): Promise<StudyRecordByType[Type][]> {
    const isChanged = ACTIONS_BY_RECORD_TYPE[recordType].some((action) =>
      page?.actions.includes(action),
    );
    if (!isChanged) return [];
    const isInPage = sql`"lastSequence" > ${afterSequence} AND "lastSequence" <= ${sequence}`;
    return listRecords(transaction, recordType, studyId, isInPage);
  }

  const [study = null] = await listChangedRecords("study");
  return {
    sequence,
    hasMore: sequence < treeSize,
    study,
    ...(await loadCollections(listChangedRecords)),
    checkpoint,
    consistencyProof: await getConsistencyProof(transaction, studyId, fromTreeSize, treeSize),
  };
}

const readSharedChanges = shareReads((database, [studyId, query]: [string, ChangesQuery]) =>
  readSnapshot(database, (transaction) => readChanges(transaction, studyId, query)),
);

/** Returns one page of a study's changed records, with the checkpoint of the same snapshot. */
export function getChanges(
  context: ServerContext,
  studyId: string,
  query: ChangesQuery,
): Promise<StudyChanges> {
  return readSharedChanges(context.database, [studyId, query]);
}
