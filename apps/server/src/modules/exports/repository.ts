import type { Payload } from "@hazroom/audit-log/event";
import type { ExportRecord } from "@hazroom/domain/schemas/export";
import type { Photo } from "@hazroom/domain/schemas/photo";
import type { Database } from "../../database/connection";

export async function getWorkspaceName(database: Database, workspaceId: string): Promise<string> {
  const { name } = await database
    .selectFrom("workspaces")
    .select("name")
    .where("id", "=", workspaceId)
    .executeTakeFirstOrThrow();
  return name;
}

export function listRecommendationUpdates(
  database: Database,
  studyId: string,
): Promise<{ targetId: string; sequence: number; at: string; payload: string }[]> {
  return database
    .selectFrom("audit_events")
    .select(["targetId", "sequence", "at", "payload"])
    .where("logId", "=", studyId)
    .where("action", "=", "recommendation.updated")
    .orderBy("sequence")
    .execute();
}

/** Returns the photo as it was after each of its events, newest first. */
export async function listPhotoVersions(database: Database, photo: Photo): Promise<Photo[]> {
  const events = await database
    .selectFrom("audit_events")
    .select("payload")
    .where("logId", "=", photo.studyId)
    .where("targetId", "=", photo.id)
    .orderBy("sequence", "desc")
    .execute();
  return events.map(({ payload }) => (JSON.parse(payload) as Payload).record as Photo);
}

export type LinkedExport = ExportRecord & { studyTitle: string };

/** Finds an export, provided that `membershipId` is still an active member of its workspace. */
export function findLinkedExport(
  database: Database,
  exportId: string,
  membershipId: string,
): Promise<LinkedExport | undefined> {
  return database
    .selectFrom("exports")
    .innerJoin("studies", "studies.id", "exports.studyId")
    .innerJoin("memberships", "memberships.workspaceId", "studies.workspaceId")
    .selectAll("exports")
    .select("studies.title as studyTitle")
    .where("exports.id", "=", exportId)
    .where("memberships.id", "=", membershipId)
    .where("memberships.active", "=", true)
    .executeTakeFirst();
}

export async function hasRedactionAfter(
  database: Database,
  studyId: string,
  sequence: number,
): Promise<boolean> {
  const event = await database
    .selectFrom("audit_events")
    .select("sequence")
    .where("logId", "=", studyId)
    .where("action", "=", "photo.redacted")
    .where("sequence", ">", sequence)
    .limit(1)
    .executeTakeFirst();
  return event !== undefined;
}
