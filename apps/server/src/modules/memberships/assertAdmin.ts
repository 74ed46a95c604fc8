import { DomainError } from "@hazroom/domain/errors";
import type { MemberActor } from "../access/actor";
import type { WorkspaceWrite } from "../write-path/writeWorkspace";
import { findMembershipRecord } from "./repository";

/** Reads the role under the log's lock: `actor` may have been demoted while waiting for it. */
export async function assertAdmin(write: WorkspaceWrite, actor: MemberActor): Promise<void> {
  const membership = await findMembershipRecord(write.transaction, { id: actor.membershipId });
  if (membership?.role !== "admin") {
    throw new DomainError("forbidden", `membership ${actor.membershipId} is not an admin`);
  }
}
