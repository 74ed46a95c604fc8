import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";

/** The study as it was when the reviewer last acted on the queue. */
export type QueueBaseline = { sequence: number; lastNumber: number; nodes: readonly string[] };

type NodeGroup = { node: string | null; suggestions: Suggestion[] };

const collator = new Intl.Collator("en", { numeric: true });

export function createBaseline({ sequence, suggestions, study }: StudySnapshot): QueueBaseline {
  // Numbers have no gaps, and no suggestion is ever deleted.
  return { sequence, lastNumber: suggestions.length, nodes: study.nodes };
}

/** Orders by node, then number. The study's own nodes come first, and an unstated node last. */
export function sortSuggestions(
  suggestions: readonly Suggestion[],
  studyNodes: readonly string[],
): Suggestion[] {
  const namedNodes = [...new Set(suggestions.map(({ node }) => node))].filter(
    (node) => node !== null,
  );
  const nodes = [...studyNodes, ...namedNodes.sort(collator.compare), null];
  const suggestionsByNode = new Map(nodes.map((node) => [node, [] as Suggestion[]]));
  for (const suggestion of suggestions) suggestionsByNode.get(suggestion.node)?.push(suggestion);
  return ([] as Suggestion[]).concat(
    ...[...suggestionsByNode.values()].map((group) =>
      group.sort((first, second) => (first.number ?? 0) - (second.number ?? 0)),
    ),
  );
}

/**
 * Returns the queue as it stood at `baseline`, followed by later arrivals. A suggestion
 * decided since then keeps its index, so that no live update moves a row under a finger.
 */
export function listQueue(
  sortedSuggestions: readonly Suggestion[],
  baseline: QueueBaseline,
): Suggestion[] {
  const queue: Suggestion[] = [];
  const arrivals: Suggestion[] = [];
  for (const suggestion of sortedSuggestions) {
    if (suggestion.state !== "pending" && suggestion.lastSequence <= baseline.sequence) continue;
    ((suggestion.number ?? 0) > baseline.lastNumber ? arrivals : queue).push(suggestion);
  }
  return queue.concat(arrivals);
}

/** Returns the first pending suggestion after `suggestionId`, wrapping round to skipped ones. */
export function findNextPending(
  queue: readonly Suggestion[],
  suggestionId: string,
): Suggestion | undefined {
  const currentIndex = queue.findIndex(({ id }) => id === suggestionId);
  const isCandidate = ({ id, state }: Suggestion): boolean =>
    state === "pending" && id !== suggestionId;
  return (
    queue.find((suggestion, index) => index > currentIndex && isCandidate(suggestion)) ??
    queue.find(isCandidate)
  );
}

/** Splits `suggestions` into runs of one node, in their order. */
export function groupByNode(suggestions: readonly Suggestion[]): NodeGroup[] {
  const groups: NodeGroup[] = [];
  for (const suggestion of suggestions) {
    const group = groups[groups.length - 1];
    if (group?.node === suggestion.node) group.suggestions.push(suggestion);
    else groups.push({ node: suggestion.node, suggestions: [suggestion] });
  }
  return groups;
}
