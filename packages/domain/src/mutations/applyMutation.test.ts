import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { CHAIR, ENGINEER, INACTIVE_MEMBER, MEMBER, TestStudy } from "../../test/testStudy";
import type { MutationData, MutationInput } from "../schemas/mutation";
import type { Photo } from "../schemas/photo";
import { getMutationTargetId, listReferencedIds } from "./references";
import { createUpdateData } from "./updateData";

let study: TestStudy;

beforeEach(() => {
  study = new TestStudy();
});

function createComment(targetId: string): MutationInput {
  return { type: "comment.add", data: { commentId: randomUUID(), targetId, text: "Noted" } };
}

function createStudyUpdate(changes: MutationData<"study.update">["changes"]): MutationInput {
  return { type: "study.update", data: createUpdateData(study.snapshot.study, changes)! };
}

function createPhotoUpdate(
  photo: Photo,
  changes: MutationData<"photo.update">["changes"],
): MutationInput {
  return { type: "photo.update", data: createUpdateData(photo, changes)! };
}

it("rejects a mutation of an archived study", () => {
  const { id } = study.parkQuestion();
  study.snapshot.study.status = "archived";
  expect(study.getRejection(createComment(id))?.code).toBe("study_archived");
});

it("leaves the base unmodified, and keeps the identity of what did not change", () => {
  const session = study.startSession();
  const untouchedAttendance = study.markAttendance(session, CHAIR, "chair");
  study.markAttendance(session, MEMBER, "observer");
  const base = study.snapshot;
  const baseCopy = structuredClone(base);

  study.markAttendance(session, MEMBER, "scribe");

  expect(base).toEqual(baseCopy);
  expect(study.snapshot.sessions).toBe(base.sessions);
  expect(study.snapshot.attendances[0]).toBe(untouchedAttendance);
});

it("lists the records that a mutation changes and depends on", () => {
  const session = study.startSession();
  const mark = study.createMark(session, MEMBER, "observer");
  expect(getMutationTargetId(mark)).toBe(mark.data.attendanceId);
  expect(listReferencedIds(mark)).toEqual([mark.data.attendanceId, session.id]);
});

describe("comment.add", () => {
  it("lets any member comment on a locked session, a question and a recommendation", () => {
    const session = study.startSession();
    study.cancelSession(session);
    for (const { id } of [session, study.parkQuestion(), study.addRecommendation()]) {
      expect(study.applyMutation(createComment(id), MEMBER).record).toMatchObject({
        targetId: id,
        createdByName: MEMBER.displayName,
        createdAt: study.deviceTime,
      });
    }
  });

  it("rejects any other target", () => {
    expect(study.getRejection(createComment(study.addPhoto().id))?.code).toBe("not_found");
  });
});

describe("study.update", () => {
  it("lets a scribe edit the details but not change the chair", () => {
    const scopeUpdate = createStudyUpdate({ scope: "Inlet to storage" });
    expect(study.getRejection(scopeUpdate, MEMBER)?.code).toBe("forbidden");

    study.markAttendance(study.startSession(), MEMBER, "scribe");
    expect(study.getRejection(scopeUpdate, MEMBER)).toBeNull();
    const chairUpdate = createStudyUpdate({ chairId: MEMBER.userId });
    expect(study.getRejection(chairUpdate, MEMBER)?.code).toBe("forbidden");
  });

  it("moves the chair's role to an active member only", () => {
    const rejection = study.getRejection(createStudyUpdate({ chairId: INACTIVE_MEMBER.userId }));
    expect(rejection?.code).toBe("validation_failed");

    study.applyMutation(createStudyUpdate({ chairId: ENGINEER.userId }));
    expect(study.snapshot.study.chairName).toBe(ENGINEER.displayName);
    expect(study.getRejection(createStudyUpdate({ scope: "All" }))?.code).toBe("forbidden");
  });

  it("leaves a record under the node name that it was filed with", () => {
    study.parkQuestion({ node: "Storage" });
    study.applyMutation(createStudyUpdate({ nodes: ["Tank farm", "Tank farm"] }));
    expect(study.snapshot.study.nodes).toEqual(["Tank farm"]);
    expect(study.snapshot.questions).toMatchObject([{ node: "Storage" }]);
  });

  it("rejects the second of two edits to the node list", () => {
    const secondUpdate = createStudyUpdate({ nodes: ["Flare"] });
    study.applyMutation(createStudyUpdate({ nodes: ["Reboiler"] }));
    expect(study.getRejection(secondUpdate)?.code).toBe("update_conflict");
  });

  it("rejects the id of another study", () => {
    const update = createStudyUpdate({ scope: "All" });
    expect(new TestStudy().getRejection(update)?.code).toBe("not_found");
  });
});

describe("photo.update", () => {
  it("lets the author correct the details, and no other ordinary member", () => {
    const update = createPhotoUpdate(study.addPhoto(), { equipmentTag: "P-101B" });
    expect(study.getRejection(update, ENGINEER)?.code).toBe("forbidden");
    expect(study.applyMutation(update, MEMBER)).toMatchObject({
      action: "photo.updated",
      record: { equipmentTag: "P-101B" },
    });
  });

  it("withdraws a photo with its reason, and does not undo that", () => {
    const withdrawal = createPhotoUpdate(study.addPhoto(), { withdrawReason: "Wrong pump" });
    const change = study.applyMutation(withdrawal);
    expect(change).toMatchObject({ action: "photo.withdrawn", reason: "Wrong pump" });

    const reversal = createPhotoUpdate(change.record as Photo, { withdrawReason: null });
    expect(study.getRejection(reversal)?.code).toBe("validation_failed");
  });
});
