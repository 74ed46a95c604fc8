import { describe, expect, it } from "vitest";
import { createDrawing, createSuggestion } from "../../test/suggestionFixtures";
import { findNewerRevision, findSuggestionDrawing } from "./drawingLookup";

describe("findSuggestionDrawing", () => {
  it("prefers drawingId to drawingRef", () => {
    const [revisionB, revisionC] = [createDrawing("B"), createDrawing("C")];
    const suggestion = createSuggestion({ drawingId: revisionB.id });
    expect(findSuggestionDrawing(suggestion, [revisionB, revisionC])).toBe(revisionB);
  });

  it.each([
    "KP-PID-1002 rev C",
    "kp-pid-1002  REV c",
    "KP‑PID‑1002 Rev. C",
    "KP-PID-1002, revision C",
  ])("resolves %j, also to a drawing added later", (drawingRef) => {
    const suggestion = createSuggestion({ drawingRef });
    const drawings = ["B", "C", "C1"].map((revision) => createDrawing(revision));
    expect(findSuggestionDrawing(suggestion, drawings)).toBe(drawings[1]);
  });

  it("never substitutes another revision or reference", () => {
    const drawings = [createDrawing("D"), createDrawing("C", "KP-PID-10021")];
    expect(findSuggestionDrawing(createSuggestion(), drawings)).toBeNull();
  });

  it("resolves a bare reference only if it had one revision when the suggestion arrived", () => {
    const beforeAny = createSuggestion({ drawingRef: "KP-PID-1002" });
    const revisionB = createDrawing("B");
    const afterFirst = createSuggestion({ drawingRef: "KP-PID-1002" });
    const drawings = [revisionB, createDrawing("C")];
    const afterSecond = createSuggestion({ drawingRef: "KP-PID-1002" });
    const raisedLater = { ...afterFirst, lastSequence: afterSecond.lastSequence + 1 };

    expect(findSuggestionDrawing(beforeAny, drawings)).toBeNull();
    expect(findSuggestionDrawing(afterFirst, drawings)).toBe(revisionB);
    expect(findSuggestionDrawing(raisedLater, drawings)).toBe(revisionB);
    expect(findSuggestionDrawing(afterSecond, drawings)).toBeNull();
  });

  it("orders a suggestion and a drawing of the same millisecond by sequence", () => {
    const suggestion = createSuggestion({ drawingRef: "KP-PID-1002" });
    const drawing = { ...createDrawing("B"), createdAt: suggestion.receivedAt };
    expect(findSuggestionDrawing(suggestion, [drawing])).toBeNull();
  });

  it("returns the last of several uploads of one revision", () => {
    const drawings = [createDrawing("C"), createDrawing("c")];
    expect(findSuggestionDrawing(createSuggestion(), drawings)).toBe(drawings[1]);
    expect(findNewerRevision(createSuggestion(), drawings)).toBeNull();
  });
});

describe("findNewerRevision", () => {
  it.each([
    ["C", ["C", "D"], "D"],
    ["C", ["D", "C"], "D"],
    ["C", ["D"], "D"],
    ["C", ["B", "C"], undefined],
    ["C", ["C", "B"], undefined],
    ["9", ["9", "10"], "10"],
    ["P2", ["P2", "P1"], undefined],
    ["C", ["C", "0"], "0"],
    ["0", ["C", "0"], undefined],
  ])("for revision %s and the uploads %j returns %s", (revision, uploads, expectedRevision) => {
    const suggestion = createSuggestion({ drawingRef: `KP-PID-1002 rev ${revision}` });
    const drawings = [
      ...uploads.map((upload) => createDrawing(upload)),
      createDrawing("Z", "Other"),
    ];
    expect(findNewerRevision(suggestion, drawings)?.revision).toBe(expectedRevision);
  });
});
