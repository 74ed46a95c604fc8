import { assertPermission, getPrincipal } from "@hazroom/domain/permissions";
import type { MemberActor } from "../access/actor";

/** For a write that a route's `adminOnly` cannot guard, because a replay or the body decides. */
export function assertAdmin(actor: MemberActor): void {
  assertPermission(getPrincipal({ ...actor, userId: actor.id }), "workspace.manage");
}
