import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { expect, it } from "vitest";
import { findNextPending, listQueue, sortSuggestions } from "./queueOrder";

function createQueue(...items: Partial<Suggestion>[]): Suggestion[] {
  return items.map(
    (fields, index) =>
      ({
        id: `S-${index + 1}`,
        number: index + 1,
        lastSequence: index + 1,
        state: "pending",
        node: null,
        ...fields,
      }) as Suggestion,
  );
}

function listNumbers(suggestions: Suggestion[]): (number | null)[] {
  return suggestions.map(({ number }) => number);
}

it("orders the study's nodes, then others naturally, then none, each by number", () => {
  const nodes = [null, "Node 10", "Drum", "Node 2", "Pumps", "Drum"];
  const suggestions = createQueue(...nodes.map((node) => ({ node }))).reverse();
  expect(listNumbers(sortSuggestions(suggestions, ["Pumps", "Tank", "Drum"]))).toEqual([
    5, 3, 6, 4, 2, 1,
  ]);
});

it("keeps rows decided after the baseline, and puts arrivals last", () => {
  const suggestions = createQueue(
    { state: "accepted", lastSequence: 10 },
    { state: "rejected", lastSequence: 11 },
    {},
    { node: "Drum", lastSequence: 12 },
  );
  const baseline = { sequence: 10, lastNumber: 3, nodes: [] };
  expect(listNumbers(listQueue(sortSuggestions(suggestions, []), baseline))).toEqual([2, 3, 4]);
});

it("opens the next pending card, and returns to skipped ones at the end", () => {
  const queue = createQueue({}, {}, { state: "accepted" }, {});
  expect(findNextPending(queue, "S-2")?.id).toBe("S-4");
  expect(findNextPending(queue, "S-4")?.id).toBe("S-1");
  expect(findNextPending(queue.slice(2), "S-4")).toBeUndefined();
});
