import Type, { type Static } from "typebox";
import { Nullable, NullableString, Timestamp, Uuid } from "./primitives";

export const Plan = Type.Enum(["basic", "professional", "team"]);
export type Plan = Static<typeof Plan>;

export const SubscriptionStatus = Type.Enum(["none", "active", "past_due", "canceled"]);
export type SubscriptionStatus = Static<typeof SubscriptionStatus>;

export const Workspace = Type.Object({
  id: Uuid,
  name: Type.String(),
  plan: Plan,
  studyLimit: Nullable(Type.Integer()),
  subscriptionStatus: SubscriptionStatus,
  statusChangedAt: Timestamp,
  billingCustomerId: NullableString,
});
export type Workspace = Static<typeof Workspace>;

export const MembershipRole = Type.Enum(["admin", "member"]);
export type MembershipRole = Static<typeof MembershipRole>;

/** A membership as it is stored and logged. */
export const MembershipRecord = Type.Object({
  id: Uuid,
  workspaceId: Uuid,
  userId: Uuid,
  role: MembershipRole,
  isEngineer: Type.Boolean(),
  active: Type.Boolean(),
  company: NullableString,
  discipline: NullableString,
});
export type MembershipRecord = Static<typeof MembershipRecord>;

export const Membership = Type.Object({
  ...MembershipRecord.properties,
  displayName: Type.String(),
  /** Null after the account has been deleted. */
  email: NullableString,
});
export type Membership = Static<typeof Membership>;

/** An invitation as it is logged: without its email address. */
export const InvitationRecord = Type.Object({
  id: Uuid,
  workspaceId: Uuid,
  role: MembershipRole,
  isEngineer: Type.Boolean(),
  state: Type.Enum(["pending", "accepted", "revoked"]),
  invitedBy: Uuid,
  invitedByName: Type.String(),
  invitedAt: Timestamp,
});
export type InvitationRecord = Static<typeof InvitationRecord>;

export const ApiKey = Type.Object({
  id: Uuid,
  workspaceId: Uuid,
  name: Type.String(),
  createdBy: Uuid,
  createdByName: Type.String(),
  createdAt: Timestamp,
  revokedAt: Nullable(Timestamp),
});
export type ApiKey = Static<typeof ApiKey>;

export const Entitlement = Type.Object({
  plan: Plan,
  effectivePlan: Plan,
  subscriptionStatus: SubscriptionStatus,
  studyLimit: Nullable(Type.Integer()),
  studyCount: Type.Integer(),
  canExport: Type.Boolean(),
  canInvite: Type.Boolean(),
  graceEndsAt: Nullable(Timestamp),
  manageUrl: NullableString,
});
export type Entitlement = Static<typeof Entitlement>;
