import Type, { type Static } from "typebox";
import { isEmailValid } from "../credentials";
import { TEXT_LIMITS } from "../limits";
import {
  CLOSED_OBJECT,
  Nullable,
  NullableString,
  ShortText,
  Text,
  Timestamp,
  Uuid,
} from "./primitives";

export const Email = Type.Refine(
  Type.String({ description: "Compared without case or surrounding whitespace" }),
  isEmailValid,
  () => "must be one email address",
);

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

export const Invitation = Type.Object({
  ...InvitationRecord.properties,
  /** Null once the invitation has been accepted or revoked. */
  email: NullableString,
  workspaceName: Type.String(),
});
export type Invitation = Static<typeof Invitation>;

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

export const CreatedApiKey = Type.Object({
  ...ApiKey.properties,
  /** Null on a replay: the server stores only the secret's hash. */
  secret: NullableString,
});
export type CreatedApiKey = Static<typeof CreatedApiKey>;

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

export const CreateWorkspaceBody = Type.Object({
  id: Type.Optional(Uuid),
  name: Text(TEXT_LIMITS.workspaceName),
  isEngineer: Type.Boolean(),
});
export type CreateWorkspaceBody = Static<typeof CreateWorkspaceBody>;

export const UpdateMembershipBody = Type.Object(
  {
    role: Type.Optional(MembershipRole),
    isEngineer: Type.Optional(Type.Boolean()),
    active: Type.Optional(Type.Boolean()),
    company: Type.Optional(Nullable(ShortText)),
    discipline: Type.Optional(Nullable(ShortText)),
  },
  CLOSED_OBJECT,
);
export type UpdateMembershipBody = Static<typeof UpdateMembershipBody>;

export const CreateInvitationBody = Type.Object({
  id: Type.Optional(Uuid),
  email: Email,
  role: MembershipRole,
  isEngineer: Type.Boolean(),
});
export type CreateInvitationBody = Static<typeof CreateInvitationBody>;

export const CreateApiKeyBody = Type.Object({ id: Type.Optional(Uuid), name: ShortText });
export type CreateApiKeyBody = Static<typeof CreateApiKeyBody>;

export const SubscriptionUpdate = Type.Object({
  plan: Plan,
  subscriptionStatus: SubscriptionStatus,
  statusChangedAt: Type.Optional(Timestamp),
  billingCustomerId: Type.Optional(ShortText),
});
export type SubscriptionUpdate = Static<typeof SubscriptionUpdate>;
