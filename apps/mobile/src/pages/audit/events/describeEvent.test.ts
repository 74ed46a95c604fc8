import type { AuditEvent, Payload } from "@hazroom/audit-log/event";
import { ACTIONS_BY_RECORD_TYPE } from "@hazroom/domain/recordChange";
import { expect, it } from "vitest";
import { audit } from "../../../i18n/en/audit";
import { describeAction, findDeviceTime, summarizeChange } from "./describeEvent";
import { listFieldValues } from "./recordFields";

const findLabel = (id: string) => ({ hannah: "Hannah Weiss", photo: "Photo 3" })[id] ?? null;

function createEvent(action: string, payload: Partial<Payload> = {}): AuditEvent {
  const defaults = { recordType: action.split(".")[0], record: {}, previousValues: null };
  return {
    action,
    actorId: "amara",
    at: "2027-03-11T10:42:00.000Z",
    payload: { ...defaults, ...payload },
  } as AuditEvent;
}

it("has a different plain sentence for every action", () => {
  const actions = Object.values(ACTIONS_BY_RECORD_TYPE).flat();

  const sentences = actions.map((action) => describeAction(createEvent(action), findLabel));

  expect(sentences.filter((sentence) => /[._{(]/.test(sentence))).toEqual([]);
  expect(new Set(sentences).size).toBe(actions.length);
});

it.each([
  ["attendance.marked", { displayName: "Ruth", present: true }, null, "marked Ruth present"],
  [
    "attendance.marked",
    { displayName: "Ruth", present: false },
    { present: true },
    "marked Ruth absent",
  ],
  ["attendance.marked", { displayName: "Ruth" }, { role: "scribe" }, "changed Ruth’s role"],
  ["recommendation.updated", { status: "open" }, { status: "closed" }, "reopened a recommendation"],
  ["recommendation.updated", {}, { isLopaReferral: false }, "referred a recommendation to LOPA"],
  ["membership.updated", { userId: "hannah" }, { active: true }, "deactivated Hannah Weiss"],
  ["membership.updated", { userId: "amara" }, { active: true }, "left the workspace"],
  ["hazard.ranked", {}, null, "made a change (hazard.ranked)"],
])("words %s of %j from %j", (action, record, previousValues, expectedSentence) => {
  expect(describeAction(createEvent(action, { record, previousValues }), findLabel)).toBe(
    expectedSentence,
  );
});

it("states a moved due date with its reason", () => {
  const event = createEvent("recommendation.updated", {
    record: { dueDate: "2027-04-01" },
    previousValues: { dueDate: "2027-03-05" },
    reason: "Awaiting the vendor",
  });

  expect(summarizeChange(event, findLabel)).toEqual([
    "5 Mar 2027 to 1 Apr 2027",
    "Reason: “Awaiting the vendor”",
  ]);
});

it("shows the device's time only when it is over a minute from the server's", () => {
  const findTime = (occurredAt: string | null) =>
    findDeviceTime(createEvent("question.parked", { occurredAt }));

  expect(findTime(null)).toBeNull();
  expect(findTime("2027-03-11T10:41:00.000Z")).toBeNull();
  expect(findTime("2027-03-11T10:43:01.000Z")).toBe("2027-03-11T10:43:01.000Z");
});

it("shows users' text as it is, names references, and hides ids", () => {
  const record = { id: "1", status: "in_progress", text: "open", photoIds: ["photo"], node: null };

  expect(listFieldValues(record, findLabel)).toMatchObject([
    { label: "Text", value: "open" },
    { label: "Status", value: "In progress" },
    { label: "Evidence", value: "Photo 3" },
  ]);
});

it("never says Merkle, hash, compliant or certified to users", () => {
  expect(JSON.stringify(audit)).not.toMatch(/merkle|hash|complian|certif/i);
});
