import { validate as isRfcUuid } from "uuid";
import { createValidationError, DomainError } from "../errors";
import { assertPermission } from "../permissions";
import type { RecordChange } from "../recordChange";
import { areRegistersEqual, getExpectedRegister, validateRegister } from "../register";
import type { MutationData } from "../schemas/mutation";
import type { Session } from "../schemas/session";
import { createRecordFields, requireRecord, type MutationContext } from "./mutationContext";

/** Returns the session if the actor may change it and its register is not locked. */
export function requireOpenSession(context: MutationContext, sessionId: string): Session {
  const session = requireRecord(context.lookup, "session", sessionId);
  assertPermission(context.principal, "session.manage");
  if (session.state !== "open") {
    throw new DomainError("session_closed", `session ${sessionId} is ${session.state}`, {
      current: session,
    });
  }
  return session;
}

/** Device clocks disagree, so the end time is raised to the start time instead of being refused. */
function createEndFields(
  { actor, occurredAt }: MutationContext,
  session: Session,
): Pick<Session, "endedAt" | "closedBy" | "closedByName"> {
  return {
    endedAt: occurredAt < session.startedAt ? session.startedAt : occurredAt,
    closedBy: actor.userId,
    closedByName: actor.displayName,
  };
}

export function startSession(
  { lookup, actor, principal, occurredAt }: MutationContext,
  data: MutationData<"session.start">,
): RecordChange<"session"> {
  assertPermission(principal, "session.manage");
  if (!isRfcUuid(data.sessionId)) {
    throw createValidationError({
      path: "data.sessionId",
      message: "must be an RFC 9562 UUID, because it is the namespace of attendance ids",
    });
  }
  const record: Session = {
    number: null,
    ...createRecordFields(lookup, data.sessionId),
    date: data.date,
    state: "open",
    startedAt: occurredAt,
    startedBy: actor.userId,
    startedByName: actor.displayName,
    endedAt: null,
    closedBy: null,
    closedByName: null,
    nodes: [],
    cancelReason: null,
  };
  return { recordType: "session", action: "session.started", record, previous: null };
}

export function closeSession(
  context: MutationContext,
  data: MutationData<"session.close">,
): RecordChange<"session"> {
  const previous = requireOpenSession(context, data.sessionId);
  const attendances = context.lookup.listAttendances("sessionId", previous.id);
  const currentRegister = getExpectedRegister(attendances);
  if (!areRegistersEqual(currentRegister, data.expectedRegister)) {
    throw new DomainError("register_changed", "expectedRegister differs from the register", {
      currentRegister,
    });
  }
  const violations = validateRegister(attendances);
  if (violations.length > 0) {
    throw new DomainError("register_invalid", `the register has ${violations.join(", ")}`, {
      violations,
    });
  }
  if (data.endedAt && data.endedAt < previous.startedAt) {
    throw createValidationError({
      path: "data.endedAt",
      message: `must not be before startedAt ${previous.startedAt}`,
    });
  }

  const record: Session = {
    ...previous,
    ...createEndFields(context, previous),
    ...(data.endedAt && { endedAt: data.endedAt }),
    state: "closed",
    nodes: [...new Set(data.nodes)],
  };
  return { recordType: "session", action: "session.closed", record, previous };
}

export function cancelSession(
  context: MutationContext,
  { sessionId, reason }: MutationData<"session.cancel">,
): RecordChange<"session"> {
  const previous = requireOpenSession(context, sessionId);
  const record: Session = {
    ...previous,
    ...createEndFields(context, previous),
    state: "canceled",
    cancelReason: reason,
  };
  return { recordType: "session", action: "session.canceled", record, previous, reason };
}
