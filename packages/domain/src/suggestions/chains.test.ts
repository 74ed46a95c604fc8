import { describe, expect, it } from "vitest";
import { createChain, createSuggestion } from "../../test/suggestionFixtures";
import { createRecommendation } from "../recommendations";
import type { Recommendation } from "../schemas/recommendation";
import type { Suggestion } from "../schemas/suggestion";
import { findChainRecommendation, findFlaggedRecommendations, listAcceptedItems } from "./chains";
import { computeTrackRecords } from "./trackRecord";

type States = Suggestion["state"][];

function createSourcedRecommendation(source: Suggestion | undefined): Recommendation {
  return createRecommendation({
    id: "recommendation",
    studyId: "study",
    text: "Add a check valve.",
    sourceSuggestionId: source?.id ?? null,
    createdBy: "engineer",
    createdByName: "Amara Okonkwo",
    createdAt: "2027-03-11T10:00:00.000Z",
  });
}

describe("listAcceptedItems", () => {
  it.each<[States, number[]]>([
    [["pending"], []],
    [["rejected"], []],
    [["accepted"], [0]],
    [["accepted", "pending"], [0]],
    [["accepted", "rejected"], []],
    [["accepted", "accepted"], [1]],
    [["accepted", "rejected", "pending"], []],
    [["rejected", "accepted"], [1]],
  ])("for the chain %j lists the indexes %j", (states, expectedIndexes) => {
    const chain = createChain(...states);
    expect(listAcceptedItems(chain)).toEqual(expectedIndexes.map((index) => chain[index]));
  });
});

describe("findFlaggedRecommendations", () => {
  it.each<[States, number | null]>([
    [["accepted"], null],
    [["accepted", "pending"], null],
    [["accepted", "rejected"], 1],
    [["accepted", "rejected", "pending"], 1],
    [["accepted", "accepted", "rejected"], 2],
    [["accepted", "rejected", "accepted"], null],
  ])("for the chain %j names the rejection at index %j", (states, expectedIndex) => {
    const chain = createChain(...states);
    const flagged = findFlaggedRecommendations([createSourcedRecommendation(chain[0])], chain);
    expect([...flagged.values()]).toEqual(expectedIndex === null ? [] : [chain[expectedIndex]]);
  });

  it("ends the flag only when the recommendation is closed after the rejection", () => {
    const accepted = createSuggestion({ state: "accepted" });
    const rejected = createSuggestion({ state: "rejected", supersedesId: accepted.id });
    const countFlags = (status: Recommendation["status"], offset: number): number => {
      const lastSequence = rejected.lastSequence + offset;
      const recommendation = { ...createSourcedRecommendation(accepted), status, lastSequence };
      return findFlaggedRecommendations([recommendation], [accepted, rejected]).size;
    };

    expect(countFlags("closed", -1)).toBe(1);
    expect(countFlags("in_progress", 1)).toBe(1);
    expect(countFlags("closed", 1)).toBe(0);
  });
});

it("finds a chain's recommendation from its source and from later copies only", () => {
  const chain = createChain("rejected", "accepted", "pending");
  const recommendation = createSourcedRecommendation(chain[1]);
  const recommendations = [createSourcedRecommendation(undefined), recommendation];

  expect(chain.map((member) => findChainRecommendation(member, chain, recommendations))).toEqual([
    null,
    recommendation,
    recommendation,
  ]);
});

describe("computeTrackRecords", () => {
  it("counts decisions per model version, in the band of the displayed percentage", () => {
    const records = computeTrackRecords([
      createSuggestion({ state: "accepted", confidence: 0.795 }),
      createSuggestion({ state: "rejected", confidence: 1 }),
      createSuggestion({ state: "rejected", confidence: 0 }),
      createSuggestion({ state: "pending", confidence: 0.5 }),
      createSuggestion({ state: "accepted", confidence: 0.79, modelVersion: "2.5.0" }),
    ]);

    expect(
      records.map(({ modelVersion, bands }) => [
        modelVersion,
        bands.map((band) => `${band.acceptedCount}/${band.decidedCount}`).join(" "),
      ]),
    ).toEqual([
      ["2.4.1", "0/1 0/0 0/0 0/0 1/2"],
      ["2.5.0", "0/0 0/0 0/0 1/1 0/0"],
    ]);
  });

  it("counts a chain once, with its last decision", () => {
    expect(computeTrackRecords(createChain("accepted", "rejected", "pending"))).toMatchObject([
      { acceptedCount: 0, decidedCount: 1 },
    ]);
  });
});
