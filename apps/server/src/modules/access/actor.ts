import type { ActorType } from "@hazroom/audit-log/event";
import type { MembershipRole } from "@hazroom/domain/schemas/workspace";

/** Whoever an audit event is attributed to. */
export type Actor = { type: ActorType; id: string | null; name: string };

export type UserPrincipal = { type: "user"; id: string; name: string; tokenId: string };

export type ApiKeyActor = { type: "api_key"; id: string; name: string; workspaceId: string };

/** The holder of a bearer token, before any workspace is considered. */
export type Principal = UserPrincipal | ApiKeyActor;

/** A user with an active membership in the workspace that a request addresses. */
export type MemberActor = {
  type: "user";
  id: string;
  name: string;
  workspaceId: string;
  membershipId: string;
  role: MembershipRole;
  isEngineer: boolean;
};

/** The actor of operator commands. */
export const OPERATOR_ACTOR: Actor = { type: "operator", id: null, name: "Operator" };
