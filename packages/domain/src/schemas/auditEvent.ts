import Type, { type Static } from "typebox";
import { CLOSED_OBJECT, LongText, Nullable, NullableString, Timestamp, Uuid } from "./primitives";

const Sequence = Type.Integer({ minimum: 0, maximum: 2_147_483_647 });
const RecordFields = Type.Object({}, { additionalProperties: true });
const Proof = Nullable(Type.Array(Type.String({ description: "A base64 hash" })));

export const AuditEventQuery = Type.Object({
  afterSequence: Type.Optional(Sequence),
  beforeSequence: Type.Optional(Sequence),
  limit: Type.Optional(Type.Integer({ minimum: 1, description: "Default 100; capped at 1,000" })),
  action: Type.Optional(
    Type.String({
      pattern: "^[a-z_.,]+$",
      maxLength: 1_000,
      description: "One action, or several separated by commas",
    }),
  ),
  actorId: Type.Optional(Uuid),
  targetId: Type.Optional(Uuid),
  includeRegister: Type.Optional(
    Type.Boolean({ description: "If targetId is a session, also list its attendance events" }),
  ),
  fromTime: Type.Optional(Timestamp),
  toTime: Type.Optional(Timestamp),
  search: Type.Optional(Type.String({ maxLength: 200 })),
});
export type AuditEventQuery = Static<typeof AuditEventQuery>;

/** Strings have no format, so that a response holds exactly the values that were hashed. */
const AuditEvent = Type.Object({
  version: Type.Integer(),
  id: Type.String(),
  workspaceId: Type.String(),
  studyId: NullableString,
  sequence: Type.Integer(),
  actorId: NullableString,
  action: Type.String(),
  targetId: Type.String(),
  at: Type.String(),
  payloadHash: Type.String(),
  payload: Type.Object({
    salt: Type.String(),
    actorName: Type.String(),
    actorType: Type.Enum(["user", "api_key", "operator"]),
    recordType: Type.String(),
    record: RecordFields,
    previousValues: Nullable(RecordFields),
    reason: NullableString,
    occurredAt: NullableString,
  }),
});

export const AuditEventPage = Type.Object({
  events: Type.Array(AuditEvent),
  hasMore: Type.Boolean(),
});

export const AuditSummary = Type.Object({
  actions: Type.Array(Type.Object({ action: Type.String(), eventCount: Type.Integer() })),
  actors: Type.Array(Type.Object({ id: Uuid, name: Type.String() })),
  /** Content changes after the latest sign-off; null without one. */
  changeCountSinceSignOff: Nullable(Type.Integer()),
});
export type AuditSummary = Static<typeof AuditSummary>;

export const AuditCheckpointQuery = Type.Object({
  fromTreeSize: Type.Optional(Sequence),
  /** The event to prove included. */
  sequence: Type.Optional(Sequence),
});
export type AuditCheckpointQuery = Static<typeof AuditCheckpointQuery>;

export const AuditCheckpoint = Type.Object({
  checkpoint: Type.String(),
  consistencyProof: Proof,
  inclusionProof: Proof,
});
export type AuditCheckpoint = Static<typeof AuditCheckpoint>;

export const AuditVerification = Type.Object({
  id: Uuid,
  studyId: Uuid,
  state: Type.Enum(["requested", "ready", "failed"]),
  isValid: Nullable(Type.Boolean()),
  eventCount: Nullable(Type.Integer()),
  failures: Type.Array(
    Type.Object({
      code: Type.String(),
      sequence: Type.Optional(Type.Number()),
      toSequence: Type.Optional(Type.Number()),
      recordType: Type.Optional(Type.String()),
      targetId: Type.Optional(Type.String()),
      recordNumber: Type.Optional(Type.Number()),
      fields: Type.Optional(Type.Array(Type.String())),
    }),
  ),
  requestedAt: Timestamp,
});
export type AuditVerification = Static<typeof AuditVerification>;

export const VerificationRequest = Nullable(
  Type.Object({ id: Type.Optional(Uuid) }, CLOSED_OBJECT),
);

export const DiscrepancyRequest = Type.Object(
  { id: Type.Optional(Uuid), checkpoint: Type.String() },
  CLOSED_OBJECT,
);
export type DiscrepancyRequest = Static<typeof DiscrepancyRequest>;

export const SignOffRequest = Type.Object(
  {
    id: Type.Optional(Uuid),
    statement: LongText,
    signedSequence: Sequence,
    utcOffsetMinutes: Type.Optional(
      Type.Integer({
        minimum: -720,
        maximum: 840,
        description: "The signer's zone, which decides what is late. Default 0",
      }),
    ),
  },
  CLOSED_OBJECT,
);
export type SignOffRequest = Static<typeof SignOffRequest>;
