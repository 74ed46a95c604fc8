import {
  assertPermission,
  getPrincipal,
  hasPermission,
  type Principal,
} from "@hazroom/domain/permissions";
import type { Attendance } from "@hazroom/domain/schemas/session";
import type { Study } from "@hazroom/domain/schemas/study";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import type { MemberActor } from "./actor";

type ChairedStudy = Pick<Study, "id" | "chairId">;
type PermissionRequest =
  Parameters<typeof hasPermission> extends [Principal, ...infer Request] ? Request : never;

function getStudyPrincipal(
  member: MemberActor,
  study: ChairedStudy,
  attendances: Attendance[] = [],
): Principal {
  return getPrincipal({ ...member, userId: member.id }, { study, sessions: [], attendances });
}

/** Lists up to `limit` attendances that give `member` a role in `study`, strongest first. */
export async function listRoleAttendances(
  database: Database,
  member: MemberActor,
  study: ChairedStudy,
  limit: number,
): Promise<Attendance[]> {
  const { rows } = await sql<Attendance>`
    SELECT * FROM attendances
    WHERE "studyId" = ${study.id} AND "userId" = ${member.id}
      AND present AND role IN ('chair', 'scribe')
      AND (SELECT state FROM sessions WHERE id = "sessionId") <> 'canceled'
    ORDER BY (role = 'chair' AND "markedBy" <> "userId") DESC
    LIMIT ${limit}
  `.execute(database);
  return rows;
}

/** Throws `forbidden` or `engineer_required` unless `member` may take the action in `study`. */
export async function assertStudyPermission(
  database: Database,
  member: MemberActor,
  study: ChairedStudy,
  ...request: PermissionRequest
): Promise<void> {
  if (hasPermission(getStudyPrincipal(member, study), ...request)) return;
  const attendances = await listRoleAttendances(database, member, study, 1);
  assertPermission(getStudyPrincipal(member, study, attendances), ...request);
}
