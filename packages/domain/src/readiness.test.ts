import { expect, it } from "vitest";
import { TestStudy } from "../test/testStudy";
import { listReadinessItems } from "./readiness";
import type { Recommendation } from "./schemas/recommendation";
import type { Suggestion } from "./schemas/suggestion";

const TODAY = "2027-03-11";

const testStudy = new TestStudy();
const readySnapshot = {
  ...testStudy.snapshot,
  study: { ...testStudy.snapshot.study, scope: "The stabiliser train", nodes: [] },
};
const session = { ...testStudy.startSession(), number: 1 };
const question = { ...testStudy.parkQuestion(), number: 12 };
const recommendation = {
  ...testStudy.addRecommendation({ ownerName: "Calder Pumps", dueDate: TODAY }),
  number: 7,
};

const listItems = (records: Partial<TestStudy["snapshot"]>) =>
  listReadinessItems({ ...readySnapshot, ...records }, TODAY).map(({ code, label }) => [
    code,
    label,
  ]);

it("lists a missing scope, and the nodes that no closed session covered", () => {
  const items = listItems({
    study: { ...readySnapshot.study, scope: null, nodes: ["Feed drum", "Storage", "Flare"] },
    sessions: [
      { ...session, state: "closed", nodes: ["Feed drum"] },
      { ...session, state: "canceled", nodes: ["Storage"] },
    ],
  });

  expect(items).toEqual([
    ["scope_missing", null],
    ["node_not_covered", "Storage"],
    ["node_not_covered", "Flare"],
  ]);
});

it("lists open sessions and questions in the order of their numbers", () => {
  const questions = [
    question,
    { ...question, number: 3 },
    { ...question, state: "answered" as const },
  ];

  expect(listItems({ sessions: [session], questions })).toEqual([
    ["session_open", "Session 1"],
    ["question_open", "Q-3"],
    ["question_open", "Q-12"],
  ]);
});

it.each<[Partial<Recommendation>, string[]]>([
  [{}, []],
  [{ dueDate: "2027-03-10" }, ["recommendation_late"]],
  [
    { ownerName: null, dueDate: null },
    ["recommendation_owner_missing", "recommendation_due_date_missing"],
  ],
  [
    { status: "closed", ownerName: null, dueDate: "2027-03-10" },
    ["recommendation_outcome_missing"],
  ],
  [{ status: "closed", outcome: "implemented", isLopaReferral: true }, ["lopa_reference_missing"]],
  [{ isLopaReferral: true, lopaReference: "LOPA-14" }, []],
])("queries a recommendation with %j as %j", (fields, expectedCodes) => {
  expect(listItems({ recommendations: [{ ...recommendation, ...fields }] })).toEqual(
    expectedCodes.map((code) => [code, "R-7"]),
  );
});

it("lists a pending suggestion, and a recommendation whose suggestion was later rejected", () => {
  const decidedAt = "2027-03-11T10:00:00.000Z";
  const suggestions = [
    { id: "first", number: 1, lastSequence: 2, state: "accepted", supersedesId: null, decidedAt },
    {
      id: "second",
      number: 2,
      lastSequence: 5,
      state: "rejected",
      supersedesId: "first",
      decidedAt,
    },
    { id: "other", number: 3, lastSequence: 6, state: "pending", supersedesId: null },
  ] as Suggestion[];
  const recommendations = [{ ...recommendation, sourceSuggestionId: "first" }];

  expect(listItems({ suggestions, recommendations })).toEqual([
    ["suggestion_pending", "S-3"],
    ["recommendation_flagged", "R-7"],
  ]);
});
