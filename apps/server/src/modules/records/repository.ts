import { createNotFoundError } from "@hazroom/domain/errors";
import {
  RECORD_TYPE_BY_COLLECTION,
  type StudyRecordByType,
  type StudyRecordType,
} from "@hazroom/domain/recordChange";
import type { StudyCollections, StudySnapshot } from "@hazroom/domain/schemas/changes";
import { sql } from "kysely";
import type { Database, Transaction } from "../../database/connection";
import { getLogHead } from "../write-path/logRepository";
import { RECORD_TABLES } from "./recordTables";

/** Lists a study's records of one type, in the order of their last change. */
export async function listRecords<Type extends StudyRecordType>(
  database: Database,
  recordType: Type,
  studyId: string,
): Promise<StudyRecordByType[Type][]> {
  const { rows } = await sql<StudyRecordByType[Type]>`
    SELECT * FROM ${sql.table(RECORD_TABLES[recordType].table)}
    WHERE ${sql.ref(recordType === "study" ? "id" : "studyId")} = ${studyId}
    ORDER BY "lastSequence"
  `.execute(database);
  return rows;
}

/** Finds a study's records whose indexed `column` holds one of `ids`. */
export async function findRecords<Type extends StudyRecordType>(
  database: Database,
  recordType: Type,
  studyId: string,
  ids: readonly string[],
  column: keyof StudyRecordByType[Type] & string = "id",
): Promise<StudyRecordByType[Type][]> {
  if (ids.length === 0) return [];
  // The study is not an SQL condition: with outdated statistics, such as just after an import, the
  // planner would scan the whole study through its index.
  const { rows } = await sql<StudyRecordByType[Type]>`
    SELECT * FROM ${sql.table(RECORD_TABLES[recordType].table)} WHERE ${sql.ref(column)} = ANY(${ids})
  `.execute(database);
  return rows.filter(
    (row: { id: string; studyId?: string }) => (row.studyId ?? row.id) === studyId,
  );
}

/** Returns null for a record of another study too. */
export async function findRecord<Type extends StudyRecordType>(
  database: Database,
  recordType: Type,
  studyId: string,
  id: string,
): Promise<StudyRecordByType[Type] | null> {
  const [record] = await findRecords(database, recordType, studyId, [id]);
  return record ?? null;
}

export async function getRecord<Type extends StudyRecordType>(
  database: Database,
  recordType: Type,
  studyId: string,
  id: string,
): Promise<StudyRecordByType[Type]> {
  const record = await findRecord(database, recordType, studyId, id);
  if (!record) throw createNotFoundError(recordType, id);
  return record;
}

/** `transaction` must be repeatable-read or hold the study's log lock. */
export async function loadStudySnapshot(
  transaction: Transaction,
  studyId: string,
): Promise<StudySnapshot> {
  const collections: Record<string, unknown[]> = {};
  for (const [collection, recordType] of Object.entries(RECORD_TYPE_BY_COLLECTION)) {
    collections[collection] = await listRecords(transaction, recordType, studyId);
  }
  return {
    study: await getRecord(transaction, "study", studyId, studyId),
    sequence: (await getLogHead(transaction, studyId)).treeSize,
    ...(collections as StudyCollections),
  };
}
