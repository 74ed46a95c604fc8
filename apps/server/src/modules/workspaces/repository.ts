import { createNotFoundError } from "@hazroom/domain/errors";
import type { Workspace } from "@hazroom/domain/schemas/workspace";
import type { Database } from "../../database/connection";

export function getWorkspace(database: Database, workspaceId: string): Promise<Workspace> {
  return database
    .selectFrom("workspaces")
    .selectAll()
    .where("id", "=", workspaceId)
    .executeTakeFirstOrThrow(() => createNotFoundError("workspace", workspaceId));
}

export function listWorkspacesOfUser(database: Database, userId: string): Promise<Workspace[]> {
  return database
    .selectFrom("workspaces")
    .innerJoin("memberships", "memberships.workspaceId", "workspaces.id")
    .selectAll("workspaces")
    .where("userId", "=", userId)
    .where("active", "=", true)
    .orderBy("name")
    .orderBy("workspaces.id")
    .execute();
}

/** Counts active and archived studies. */
export async function countStudies(database: Database, workspaceId: string): Promise<number> {
  const { studyCount } = await database
    .selectFrom("studies")
    .select((builder) => builder.fn.countAll<number>().as("studyCount"))
    .where("workspaceId", "=", workspaceId)
    .executeTakeFirstOrThrow();
  return studyCount;
}
