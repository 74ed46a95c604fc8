import { describe, expect, it } from "vitest";
import { ADMIN, CHAIR, createMember, ENGINEER, MEMBER, TestStudy } from "../test/testStudy";
import { assertPermission, getPrincipal, hasPermission, type Principal } from "./permissions";

type PermissionRequest =
  Parameters<typeof hasPermission> extends [Principal, ...infer Request] ? Request : never;

describe("hasPermission", () => {
  const study = new TestStudy();
  const people = {
    admin: ADMIN,
    chair: CHAIR,
    scribe: createMember("Tomas Lindqvist"),
    engineer: ENGINEER,
    member: MEMBER,
  };
  study.members.push(people.scribe);
  study.markAttendance(study.startSession(), people.scribe, "scribe");

  const facilitators = ["admin", "chair", "scribe"];
  const accepted = { sourceSuggestionId: "s", createdBy: ENGINEER.userId, ownerId: MEMBER.userId };
  const added = { ...accepted, sourceSuggestionId: null };

  it.each<[PermissionRequest, string[]]>([
    [["session.manage"], facilitators],
    [["study.edit"], facilitators],
    [["suggestion.import"], facilitators],
    [["drawing.add"], facilitators],
    [["recommendation.add"], facilitators],
    [["recommendation.reword"], facilitators],
    [["recommendation.assign", added], facilitators],
    [
      ["recommendation.assign", accepted],
      [...facilitators, "engineer"],
    ],
    [
      ["recommendation.move", added],
      [...facilitators, "member"],
    ],
    [
      ["recommendation.move", accepted],
      [...facilitators, "engineer", "member"],
    ],
    [
      ["question.correct", { createdBy: MEMBER.userId }],
      [...facilitators, "member"],
    ],
    [
      ["photo.correct", { takenBy: MEMBER.userId }],
      [...facilitators, "member"],
    ],
    [["suggestion.decide"], ["chair", "engineer"]],
    [["study.archive"], ["admin", "chair"]],
    [["study.sign_off"], ["admin", "chair"]],
    [["study.change_chair"], ["admin", "chair"]],
    [["workspace.manage"], ["admin"]],
    [["photo.redact"], ["admin"]],
  ])("grants %j to exactly %j", (request, expectedNames) => {
    const names = Object.entries(people)
      .filter(([, member]) => hasPermission(getPrincipal(member, study.snapshot), ...request))
      .map(([name]) => name);
    expect(names).toEqual(expectedNames);
  });

  it("throws engineer_required for a decision and forbidden for other actions", () => {
    const principal = getPrincipal(MEMBER);
    expect(() => assertPermission(principal, "suggestion.decide")).toThrow(
      expect.objectContaining({ code: "engineer_required" }),
    );
    expect(() => assertPermission(principal, "study.edit")).toThrow(
      expect.objectContaining({ code: "forbidden" }),
    );
  });
});

describe("getPrincipal", () => {
  it.each([
    ["chair", true, { isStudyChair: true, isFacilitator: true }],
    ["scribe", true, { isStudyChair: false, isFacilitator: true }],
    ["observer", true, { isStudyChair: false, isFacilitator: false }],
    ["chair", false, { isStudyChair: false, isFacilitator: false }],
  ] as const)("derives roles from a mark as %s with present %s", (role, present, expectedRoles) => {
    const study = new TestStudy();
    study.markAttendance(study.startSession(), MEMBER, role, { present });
    expect(getPrincipal(MEMBER, study.snapshot)).toMatchObject(expectedRoles);
  });

  it("ignores a canceled session", () => {
    const study = new TestStudy();
    const session = study.startSession();
    study.markAttendance(session, MEMBER, "chair");
    study.cancelSession(session);
    expect(getPrincipal(MEMBER, study.snapshot).isFacilitator).toBe(false);
  });

  it("does not make a self-marked chair a study chair, even after another edits the note", () => {
    const study = new TestStudy();
    const session = study.startSession();
    study.markAttendance(session, MEMBER, "scribe");
    study.applyMutation(study.createMark(session, MEMBER, "chair"), MEMBER);
    study.markAttendance(session, MEMBER, "chair", { note: "Morning only" });

    const principal = getPrincipal(MEMBER, study.snapshot);
    expect(principal).toMatchObject({ isStudyChair: false, isFacilitator: true });
  });

  it("keeps a recorded chair a study chair after they edit their own discipline", () => {
    const study = new TestStudy();
    const session = study.startSession();
    study.markAttendance(session, MEMBER, "chair");
    study.applyMutation(study.createMark(session, MEMBER, "chair", { discipline: "HSE" }), MEMBER);
    expect(getPrincipal(MEMBER, study.snapshot).isStudyChair).toBe(true);
  });
});
