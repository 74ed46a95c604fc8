import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, it } from "vitest";
import { createParkMutation, listEvents } from "../fixtures";
import { createMarkMutation } from "../registerFixtures";
import { acceptSuggestion, postSuggestions } from "../suggestions/reviewFixtures";
import { verifyAllLogs } from "../verifyAllLogs";
import {
  createAccessFixture,
  createPopulatedStudy,
  ROLES,
  type AccessFixture,
  type Role,
} from "./accessFixture";
import { createMutationRequest, MUTATION_CASES, MUTATIONS_OPERATION } from "./mutationCases";
import { callOperation, countAllEvents, getOutcome, listPublishedOperations } from "./operations";
import { useContractServer } from "./registeredRoutes";
import { ROUTE_CASES, type RouteCase } from "./routeCases";

const { server, routes } = useContractServer();
let fixture: AccessFixture;
beforeAll(async () => void (fixture = await createAccessFixture(server)));

function getExpectedOutcome({ allowed, refusal, uniformOutcome }: RouteCase, role: Role): string {
  if (uniformOutcome) return uniformOutcome;
  if (allowed.includes(role)) return "allowed";
  if (role === "anonymous") return "unauthenticated";
  if (role === "outsider" || role === "inactiveMember") return "not_found";
  if (role === "outsiderApiKey") return allowed.includes("apiKey") ? "not_found" : "forbidden";
  return role === "apiKey" ? "forbidden" : (refusal ?? "forbidden");
}

async function expectStatedOutcomes(operationName: string, routeCase: RouteCase): Promise<void> {
  const caseFixture = routeCase.altersFixture ? await createAccessFixture(server) : fixture;
  const outcomes: Record<string, string> = {};
  for (const role of ROLES) {
    const request = (await routeCase.createRequest?.(caseFixture)) ?? {};
    const eventCount = await countAllEvents(server);
    const response = await callOperation(caseFixture.callers[role], operationName, request);
    outcomes[role] = getOutcome(response);
    if (operationName.startsWith("GET ")) {
      const headName = operationName.replace("GET", "HEAD");
      const { status } = await callOperation(caseFixture.callers[role], headName, request);
      expect(status, `${headName} as ${role}`).toBe(response.status);
    }
    if (outcomes[role] !== "allowed") expect(await countAllEvents(server)).toBe(eventCount);
  }

  expect(outcomes).toEqual(
    Object.fromEntries(ROLES.map((role) => [role, getExpectedOutcome(routeCase, role)])),
  );
}

it("states who may call every route that the server registers", () => {
  // The case of a GET route covers its HEAD route too.
  const names = Object.keys(routes).map((name) => name.replace(/^HEAD/, "GET"));

  expect(new Set(Object.keys(ROUTE_CASES))).toEqual(new Set(names));
});

it("publishes every route that is not hidden", async () => {
  const names = Object.keys(routes).filter((name) => routes[name]?.isPublished);

  expect(new Set(await listPublishedOperations(server))).toEqual(new Set(names));
});

it.each(Object.entries(ROUTE_CASES))("admits only the stated roles to %s", expectStatedOutcomes);

it.each(MUTATION_CASES)("admits only the stated roles to the mutation %s", (_type, routeCase) =>
  expectStatedOutcomes(MUTATIONS_OPERATION, routeCase),
);

it.each([{ role: "admin" }, { isEngineer: true }])(
  "refuses a member who gives themselves %o",
  async (body) => {
    const { member } = fixture.callers;

    expect(getOutcome(await member.patch(`/memberships/${member.membershipId}`, body))).toBe(
      "forbidden",
    );
  },
);

describe.each(["the same", "another"])("ids of another study in %s workspace", (workspace) => {
  let other: Awaited<ReturnType<typeof createPopulatedStudy>>;
  beforeAll(async () => {
    other = await (workspace === "another"
      ? createPopulatedStudy(fixture.callers.outsider, fixture.otherWorkspaceId)
      : createPopulatedStudy(fixture.founder, fixture.workspaceId));
  });

  /** Returns the other study's ids that this study's log mentions, and the other log's size. */
  async function inspectLogs() {
    const ownLog = JSON.stringify(await listEvents(server, fixture.studyId));
    const foreignIds = [...Object.values(other), fixture.callers.outsider.id];
    return {
      linkedIds: foreignIds.filter((id) => ownLog.includes(id)),
      otherEventCount: (await listEvents(server, other.studyId)).length,
    };
  }

  it("are never changed, linked or disclosed by a mutation", async () => {
    const { founder, studyId, sessionId, questionId, recommendationId, callers } = fixture;
    const outsiderId = callers.outsider.id;
    const [text, reason] = ["Text", "Reason"];
    const createUpdate = (targetId: string, changes: object, expectedValues: object) => ({
      targetId,
      changes,
      expectedValues,
      reason,
    });
    const createNodeUpdate = (targetId: string) =>
      createUpdate(targetId, { node: "Absorber" }, { node: "Stripper" });
    const mutations: [string, object][] = [
      ["session.start", { sessionId: other.sessionId, date: "2026-03-02" }],
      ["session.close", { sessionId: other.sessionId, expectedRegister: [] }],
      ["session.cancel", { sessionId: other.sessionId, reason }],
      [
        "attendance.mark",
        createMarkMutation(other.sessionId, { userId: founder.id }, "chair").data,
      ],
      ["attendance.mark", createMarkMutation(sessionId, { userId: outsiderId }, "observer").data],
      [
        "attendance.mark",
        {
          ...createMarkMutation(sessionId, { userId: founder.id }, "chair").data,
          attendanceId: other.attendanceId,
        },
      ],
      ["question.park", createParkMutation({ questionId: other.questionId }).data],
      [
        "question.park",
        createParkMutation({ sessionId: other.sessionId, raisedBy: other.attendanceId }).data,
      ],
      ["question.answer", { questionId: other.questionId, answer: text }],
      ["question.update", createNodeUpdate(other.questionId)],
      [
        "question.update",
        createUpdate(questionId, { raisedBy: other.attendanceId }, { raisedBy: null }),
      ],
      ["recommendation.add", { recommendationId: other.recommendationId, text }],
      [
        "recommendation.add",
        { recommendationId: randomUUID(), text, sourceQuestionId: other.questionId },
      ],
      ["recommendation.add", { recommendationId: randomUUID(), text, ownerId: outsiderId }],
      ["recommendation.update", createNodeUpdate(other.recommendationId)],
      [
        "recommendation.update",
        createUpdate(recommendationId, { photoIds: [other.photoId] }, { photoIds: [] }),
      ],
      [
        "recommendation.update",
        createUpdate(recommendationId, { ownerId: outsiderId }, { ownerId: null }),
      ],
      ["comment.add", { commentId: randomUUID(), targetId: other.questionId, text }],
      ["comment.add", { commentId: other.questionId, targetId: questionId, text }],
      ["photo.update", createNodeUpdate(other.photoId)],
      ["study.update", createUpdate(other.studyId, { scope: text }, { scope: null })],
      ["study.update", createUpdate(studyId, { chairId: outsiderId }, { chairId: founder.id })],
    ];
    const { otherEventCount } = await inspectLogs();

    for (const [type, data] of mutations) {
      const { status, body } = await callOperation(
        founder,
        MUTATIONS_OPERATION,
        createMutationRequest(studyId, type, data),
      );
      expect(status).toBe(200);
      expect(body.results[0].error?.details?.current, type).toBeUndefined();
    }

    expect(await inspectLogs()).toEqual({ linkedIds: [], otherEventCount });
  });

  it("are refused as a drawing or in a checkpoint", async () => {
    const { founder, studyId, suggestionId } = fixture;
    const discrepancyOperation = "POST /studies/{id}/audit-discrepancies";
    const report = await ROUTE_CASES[discrepancyOperation]?.createRequest?.({
      ...fixture,
      ...other,
    });

    const responses = [
      await postSuggestions(founder, studyId, [{ drawingId: other.drawingId }]),
      await acceptSuggestion(
        founder,
        { id: suggestionId },
        { displayedDrawingId: other.drawingId },
      ),
      await callOperation(founder, discrepancyOperation, { ...report, id: studyId }),
    ];

    expect(responses.map(getOutcome)).toEqual(Array(3).fill("validation_failed"));
  });

  it("are refused as the id of a new record, on every route that takes one", async () => {
    const outcomes: Record<string, string> = {};
    for (const [name, { body, form }] of Object.entries(routes)) {
      if (!(body ?? form)?.properties?.id) continue;
      const request = await ROUTE_CASES[name]!.createRequest!(fixture);
      Object.assign(request.form ?? request.body!, { id: other.questionId });
      outcomes[name] = getOutcome(await callOperation(fixture.founder, name, request));
    }

    expect(outcomes).toHaveProperty(["POST /studies/{id}/photos"]);
    expect(Object.entries(outcomes).filter(([, outcome]) => outcome !== "id_conflict")).toEqual([]);
  });
});

it("leaves every log valid", async () => {
  expect(await verifyAllLogs(server.context)).toEqual([]);
});
