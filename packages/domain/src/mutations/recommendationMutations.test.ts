import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { CHAIR, ENGINEER, INACTIVE_MEMBER, MEMBER, TestStudy } from "../../test/testStudy";
import type { MutationData, MutationInput } from "../schemas/mutation";
import type { Recommendation } from "../schemas/recommendation";
import { createUpdateData, rebaseMutation } from "./updateData";

type Changes = MutationData<"recommendation.update">["changes"];

let study: TestStudy;
let shown: Recommendation;

beforeEach(() => {
  study = new TestStudy();
  shown = study.addRecommendation({ ownerId: MEMBER.userId, dueDate: "2027-03-19" });
});

/** An update from a device that shows `shown`. */
function createUpdate(changes: Changes, reason?: string): MutationInput {
  return { type: "recommendation.update", data: { ...createUpdateData(shown, changes)!, reason } };
}

function applyUpdate(changes: Changes, reason?: string): Recommendation {
  shown = study.applyMutation(createUpdate(changes, reason)).record as Recommendation;
  return shown;
}

describe("recommendation.add", () => {
  it("creates an open recommendation with its owner's name and its first due date", () => {
    expect(shown).toMatchObject({
      status: "open",
      ownerName: MEMBER.displayName,
      originalDueDate: "2027-03-19",
      createdBy: CHAIR.userId,
      sourceSuggestionId: null,
    });
  });

  it("links a source question and takes an outside owner and a past due date", () => {
    const fields = {
      sourceQuestionId: study.parkQuestion().id,
      ownerName: "Pump vendor",
      dueDate: "2020-01-01",
    };
    expect(study.addRecommendation(fields)).toMatchObject({ ...fields, ownerId: null });
  });

  it.each([
    ["a member who is not a facilitator", {}, MEMBER, "forbidden"],
    ["an unknown source question", { sourceQuestionId: randomUUID() }, CHAIR, "not_found"],
    ["an unknown owner", { ownerId: randomUUID() }, CHAIR, "validation_failed"],
    ["an inactive owner", { ownerId: INACTIVE_MEMBER.userId }, CHAIR, "validation_failed"],
  ])("rejects %s", (_description, fields, actor, expectedCode) => {
    const data = { recommendationId: randomUUID(), text: "Add an alarm", ...fields };
    expect(study.getRejection({ type: "recommendation.add", data }, actor)?.code).toBe(
      expectedCode,
    );
  });
});

describe("recommendation.update", () => {
  it.each<[Changes, string | undefined]>([
    [{ status: "in_progress" }, undefined],
    [{ status: "closed", outcome: "implemented", closedNote: "Fitted" }, undefined],
    [{ isLopaReferral: true, lopaReference: "LOPA-014" }, undefined],
    [{ dueDate: "2027-03-12" }, "forbidden"],
    [{ ownerId: ENGINEER.userId }, "forbidden"],
    [{ ownerName: "Pump vendor" }, "forbidden"],
    [{ text: "Do nothing" }, "forbidden"],
    [{ node: "Storage" }, "forbidden"],
  ])("answers the owner's change %j with error %s", (changes, expectedCode) => {
    const update = createUpdate(changes, "Agreed");
    expect(study.getRejection(update, ENGINEER)?.code).toBe("forbidden");
    expect(study.getRejection(update, MEMBER)?.code).toBe(expectedCode);
  });

  it("lets the engineer who accepted it assign and date it, but not reword it", () => {
    shown = { ...shown, sourceSuggestionId: randomUUID(), createdBy: ENGINEER.userId };
    study.snapshot.recommendations = [shown];
    const assignment = createUpdate({ ownerId: CHAIR.userId, dueDate: "2027-03-12" });
    expect(study.getRejection(assignment, ENGINEER)).toBeNull();
    const rewording = createUpdate({ text: "Resize PSV-204" }, "Clearer");
    expect(study.getRejection(rewording, ENGINEER)?.code).toBe("forbidden");
  });

  it.each<[string, Changes]>([
    ["rewording", { text: "Resize PSV-204" }],
    ["a later due date", { dueDate: "2027-03-20" }],
    ["a cleared due date", { dueDate: null }],
    ["reopening", { status: "in_progress" }],
  ])("requires a reason for %s", (_description, changes) => {
    applyUpdate({ status: "closed" });
    expect(study.getRejection(createUpdate(changes))).toMatchObject({
      code: "validation_failed",
      details: { issues: [{ path: "data.reason" }] },
    });
    expect(study.applyMutation(createUpdate(changes, "Agreed"))).toMatchObject({
      record: changes,
      reason: "Agreed",
    });
  });

  it("keeps the first due date, and needs no reason for a first or an earlier one", () => {
    shown = study.addRecommendation();
    applyUpdate({ dueDate: "2027-04-02" });
    applyUpdate({ dueDate: "2020-01-01" });
    expect(applyUpdate({ dueDate: null }, "On hold").originalDueDate).toBe("2027-04-02");
  });

  it.each(["alternative", "declined"] as const)("requires a note for outcome %s", (outcome) => {
    expect(study.getRejection(createUpdate({ status: "closed", outcome }))).toMatchObject({
      details: { issues: [{ path: "data.changes.closedNote" }] },
    });
    applyUpdate({ status: "closed", outcome, closedNote: "Covered by the HIPPS" });
    expect(study.getRejection(createUpdate({ closedNote: null }))?.code).toBe("validation_failed");
  });

  it("closes without an outcome, and refuses an outcome while open", () => {
    const rejection = study.getRejection(createUpdate({ outcome: "implemented" }));
    expect(rejection?.code).toBe("validation_failed");
    expect(applyUpdate({ status: "closed" })).toMatchObject({ status: "closed", outcome: null });
  });

  it("clears the outcome and the closing note on reopening", () => {
    applyUpdate({ status: "closed", outcome: "declined", closedNote: "Not credible" });
    const reopened = applyUpdate({ status: "open" }, "New relief case");
    expect(reopened).toMatchObject({ outcome: null, closedNote: null });
  });

  it.each<[Changes, string | null, string | null]>([
    [{ ownerId: ENGINEER.userId, ownerName: "Other name" }, ENGINEER.userId, "Priya Raman"],
    [{ ownerId: null, ownerName: "Pump vendor" }, null, "Pump vendor"],
    [{ ownerName: "Pump vendor" }, null, "Pump vendor"],
    [{ ownerId: null }, null, null],
  ])("resolves the owner change %j", (changes, ownerId, ownerName) => {
    expect(applyUpdate(changes)).toMatchObject({ ownerId, ownerName });
  });

  it("keeps an owner who has left, under their recorded name", () => {
    study.members = [CHAIR, { ...MEMBER, displayName: "Hannah Roth", active: false }];
    expect(applyUpdate({ status: "closed" }).ownerName).toBe("Hannah Weiss");
  });

  it("links only photos of the study that are not withdrawn, and keeps earlier links", () => {
    const photo = study.addPhoto();
    const withdrawnPhoto = study.addPhoto({ withdrawReason: "Wrong pump" });
    expect(study.getRejection(createUpdate({ photoIds: [randomUUID()] }))?.code).toBe("not_found");
    const rejection = study.getRejection(createUpdate({ photoIds: [withdrawnPhoto.id] }));
    expect(rejection?.code).toBe("validation_failed");

    expect(applyUpdate({ photoIds: [photo.id, photo.id] }).photoIds).toEqual([photo.id]);
    study.snapshot.photos = [{ ...photo, withdrawReason: "Blurred" }];
    const photoIds = [photo.id, study.addPhoto().id];
    expect(applyUpdate({ photoIds }).photoIds).toEqual(photoIds);
  });

  it("requires an expected value for each changed field", () => {
    const data = { targetId: shown.id, changes: { node: "Storage" }, expectedValues: {} };
    expect(study.getRejection({ type: "recommendation.update", data })).toMatchObject({
      details: { issues: [{ path: "data.expectedValues.node" }] },
    });
  });
});

describe("two people editing at once", () => {
  it("keeps both changes to different fields, and accepts the same change twice", () => {
    const statusUpdate = createUpdate({ status: "in_progress" });
    applyUpdate({ dueDate: "2027-03-12" });
    study.applyMutation(statusUpdate, MEMBER);
    const { record } = study.applyMutation(statusUpdate);
    expect(record).toMatchObject({ status: "in_progress", dueDate: "2027-03-12" });
  });

  it("rejects the second change to one field; a rebase adds the reason that it then needs", () => {
    const secondUpdate = createUpdate({ dueDate: "2027-03-15" });
    const current = applyUpdate({ dueDate: "2027-03-12" });
    expect(study.getRejection(secondUpdate)).toMatchObject({
      code: "update_conflict",
      details: { current, fields: ["dueDate"] },
    });
    expect(study.applyMutation(rebaseMutation(secondUpdate, current, "Kept mine"))).toMatchObject({
      record: { dueDate: "2027-03-15" },
      reason: "Kept mine",
    });
  });

  it("does not replace an outside owner that the device did not show", () => {
    shown = study.addRecommendation();
    const secondUpdate = createUpdate({ ownerId: MEMBER.userId, ownerName: MEMBER.displayName });
    applyUpdate({ ownerName: "Pump vendor" });
    expect(study.getRejection(secondUpdate)?.code).toBe("update_conflict");
  });

  it("sees no conflict when the device showed the owner's former name", () => {
    shown = { ...shown, ownerName: "Hannah Roth" };
    const changes = { ownerId: ENGINEER.userId, ownerName: ENGINEER.displayName };
    expect(applyUpdate(changes)).toMatchObject(changes);
  });
});
