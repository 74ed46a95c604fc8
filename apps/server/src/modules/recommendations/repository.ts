import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connection";
import type { PendingAssignment } from "../../database/tables";

/** What a mail may state about a recommendation. Its text is confidential and is never read. */
export type MailedRecommendation = Pick<Recommendation, "id" | "studyId" | "status" | "dueDate"> & {
  number: number;
  studyTitle: string;
  ownerEmail: string;
};

/** Recommendations that are not closed, in active studies, whose owner can still open them. */
const MAILABLE_RECOMMENDATIONS = sql`
  recommendations
  JOIN studies ON studies.id = "studyId" AND studies.status = 'active'
  JOIN users ON users.id = "ownerId" AND users.email IS NOT NULL
  JOIN memberships
    ON "userId" = "ownerId" AND memberships."workspaceId" = studies."workspaceId" AND active
  WHERE recommendations.status <> 'closed'`;

function createDueCondition(lastDueDate: string): RawBuilder<boolean> {
  return sql`"isWeeklyMailEnabled" AND "dueDate" <= ${lastDueDate}`;
}

async function listMailedRecommendations(
  database: Database,
  ownerId: string,
  condition: RawBuilder<boolean>,
): Promise<MailedRecommendation[]> {
  const { rows } = await sql<MailedRecommendation>`
    SELECT recommendations.id, "studyId", number, recommendations.status, "dueDate",
      studies.title AS "studyTitle", users.email AS "ownerEmail"
    FROM ${MAILABLE_RECOMMENDATIONS} AND "ownerId" = ${ownerId} AND ${condition}
    ORDER BY "dueDate", studies.title, number
  `.execute(database);
  return rows;
}

export function listOpenRecommendations(
  database: Database,
  workspaceId: string,
  ownerId: string | undefined,
): Promise<Recommendation[]> {
  const query = database
    .selectFrom("recommendations")
    .innerJoin("studies", "studies.id", "recommendations.studyId")
    .selectAll("recommendations")
    .where("studies.workspaceId", "=", workspaceId)
    .where("recommendations.status", "<>", "closed")
    .orderBy("recommendations.studyId")
    .orderBy("recommendations.number");
  return (ownerId === undefined ? query : query.where("ownerId", "=", ownerId)).execute();
}

export async function insertPendingAssignments(
  database: Database,
  assignments: readonly PendingAssignment[],
): Promise<void> {
  await database.insertInto("pending_assignments").values(assignments).execute();
}

/** Deletes an owner's pending assignments in a study, and returns those still worth a mail. */
export async function takePendingAssignments(
  database: Database,
  { studyId, ownerId }: Omit<PendingAssignment, "recommendationId">,
): Promise<MailedRecommendation[]> {
  const assignments = await database
    .deleteFrom("pending_assignments")
    .where("studyId", "=", studyId)
    .where("ownerId", "=", ownerId)
    .returning("recommendationId")
    .execute();
  const ids = assignments.map(({ recommendationId }) => recommendationId);
  return listMailedRecommendations(
    database,
    ownerId,
    sql`"isAssignmentMailEnabled" AND recommendations.id = ANY(${ids})`,
  );
}

export async function listDueOwnerIds(database: Database, lastDueDate: string): Promise<string[]> {
  const { rows } = await sql<{ ownerId: string }>`
    SELECT DISTINCT "ownerId" FROM ${MAILABLE_RECOMMENDATIONS} AND ${createDueCondition(lastDueDate)}
  `.execute(database);
  return rows.map(({ ownerId }) => ownerId);
}

export function listDueRecommendations(
  database: Database,
  ownerId: string,
  lastDueDate: string,
): Promise<MailedRecommendation[]> {
  return listMailedRecommendations(database, ownerId, createDueCondition(lastDueDate));
}
