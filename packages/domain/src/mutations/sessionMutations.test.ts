import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { CHAIR, ENGINEER, MEMBER, TestStudy } from "../../test/testStudy";
import { getExpectedRegister } from "../register";
import type { MutationInput } from "../schemas/mutation";
import type { Session } from "../schemas/session";

let study: TestStudy;
let session: Session;

beforeEach(() => {
  study = new TestStudy();
  session = study.startSession();
});

function fillRegister(): void {
  study.markAttendance(session, CHAIR, "chair");
  study.markAttendance(session, "Ruth Adeyemi", "scribe");
}

function createStart(sessionId: string): MutationInput {
  return { type: "session.start", data: { sessionId, date: "2027-03-11" } };
}

function listSessionMutations(): MutationInput[] {
  return [
    study.createMark(session, ENGINEER, "observer"),
    study.createClose(session),
    { type: "session.cancel", data: { sessionId: session.id, reason: "Wrong study" } },
  ];
}

it("refuses every session mutation to a member who is not a facilitator", () => {
  const mutations = [createStart(randomUUID()), ...listSessionMutations()];
  const codes = mutations.map((mutation) => study.getRejection(mutation, MEMBER)?.code);
  expect(codes).toEqual(Array(4).fill("forbidden"));
});

it.each(["closed", "canceled"])("locks a %s session", (state) => {
  fillRegister();
  if (state === "closed") study.applyMutation(study.createClose(session));
  else study.cancelSession(session);

  const codes = listSessionMutations().map((mutation) => study.getRejection(mutation)?.code);
  expect(codes).toEqual(Array(3).fill("session_closed"));
});

describe("session.start", () => {
  it("records the date, the device's time and the starter, and marks nobody present", () => {
    expect(session).toMatchObject({
      number: null,
      date: "2027-03-11",
      state: "open",
      startedAt: study.deviceTime,
      startedBy: CHAIR.userId,
      startedByName: CHAIR.displayName,
      endedAt: null,
    });
    expect(study.snapshot.attendances).toEqual([]);
  });

  it("keeps a second open session of the same date", () => {
    study.startSession();
    expect(study.snapshot.sessions.map(({ state }) => state)).toEqual(["open", "open"]);
  });

  it("rejects the id of any existing record", () => {
    const usedIds = [session.id, study.parkQuestion().id, study.snapshot.study.id];
    const codes = usedIds.map((id) => study.getRejection(createStart(id))?.code);
    expect(codes).toEqual(Array(3).fill("id_conflict"));
  });

  it("rejects a sessionId that cannot be a UUIDv5 namespace", () => {
    const mutation = createStart("11111111-1111-0111-0111-111111111111");
    expect(study.getRejection(mutation)?.code).toBe("validation_failed");
  });
});

describe("session.close", () => {
  it("stamps the end time, the closer and the nodes covered, with a guest as scribe", () => {
    fillRegister();
    study.deviceTime = "2027-03-11T15:40:00.000Z";
    const close = study.createClose(session, { nodes: ["Storage", "Storage"] });
    expect(study.applyMutation(close)).toMatchObject({
      action: "session.closed",
      previous: session,
      record: {
        state: "closed",
        endedAt: "2027-03-11T15:40:00.000Z",
        closedByName: CHAIR.displayName,
        nodes: ["Storage"],
      },
    });
  });

  it("lists the violations of an invalid register", () => {
    study.markAttendance(session, CHAIR, "chair");
    study.markAttendance(session, ENGINEER, "chair");
    expect(study.getRejection(study.createClose(session))).toMatchObject({
      code: "register_invalid",
      details: { violations: ["multiple_chairs", "scribe_missing"] },
    });
  });

  it.each([
    ["an arrival", () => study.markAttendance(session, MEMBER, "observer")],
    ["a departure", () => study.markAttendance(session, ENGINEER, null, { present: false })],
    ["a change of role", () => study.markAttendance(session, ENGINEER, "scribe")],
  ])("does not lock a register after %s that was not confirmed", (_name, changeRegister) => {
    fillRegister();
    study.markAttendance(session, ENGINEER, "observer");
    const close = study.createClose(session);
    changeRegister();
    expect(study.getRejection(close)?.code).toBe("register_changed");
  });

  it("ignores the order of expectedRegister and absent attendees", () => {
    fillRegister();
    const expectedRegister = getExpectedRegister(study.listRegister(session)).reverse();
    study.markAttendance(session, MEMBER, null, { present: false });
    expect(study.getRejection(study.createClose(session, { expectedRegister }))).toBeNull();
  });

  it("takes the actual end time on a later date, but not one before the start", () => {
    fillRegister();
    study.deviceTime = "2027-03-12T08:00:00.000Z";
    const earlyClose = study.createClose(session, { endedAt: "2027-03-11T09:01:00.000Z" });
    expect(study.getRejection(earlyClose)?.code).toBe("validation_failed");

    const endedAt = "2027-03-11T16:00:00.000Z";
    const { record } = study.applyMutation(study.createClose(session, { endedAt }));
    expect(record).toMatchObject({ endedAt });
  });

  it("closes at the start time when the device's clock is behind it", () => {
    fillRegister();
    study.deviceTime = "2027-03-11T03:00:00.000Z";
    const { record } = study.applyMutation(study.createClose(session));
    expect(record).toMatchObject({ state: "closed", endedAt: session.startedAt });
  });
});

describe("session.cancel", () => {
  it("keeps the session and its register, with the reason", () => {
    fillRegister();
    expect(study.cancelSession(session)).toMatchObject({
      action: "session.canceled",
      reason: "Started by mistake",
      record: { state: "canceled", cancelReason: "Started by mistake" },
    });
    expect(study.listRegister(session)).toHaveLength(2);
  });
});
