import type { Suggestion, SuggestionKind } from "@hazroom/domain/schemas/suggestion";
import { use, useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { IsScreenVisibleContext } from "../../../components/screenContexts";
import type { StudyTabProps } from "../../../domain/navigation";
import { createBaseline, findNextPending, listQueue, sortSuggestions } from "./queueOrder";
import { useSuggestionSearch } from "./useSuggestionSearch";

type QueueFilters = {
  view: "pending" | "history";
  /** The empty string selects suggestions without a node. */
  node: string | null;
  kind: SuggestionKind | null;
  query: string;
};

export type ReviewQueue = {
  filters: QueueFilters;
  updateFilters: (changes: Partial<QueueFilters>) => void;
  /** The values of the node filter, in list order. */
  nodes: string[];
  pendingCount: number;
  decidedCount: number;
  items: readonly Suggestion[];
  /** Takes a decided suggestion out of the queue, and opens the next one or its own record. */
  dismissDecided: (suggestion: Suggestion, destination: "next" | "history") => void;
};

const NO_FILTERS: QueueFilters = { view: "pending", node: null, kind: null, query: "" };

/** `selectedIndex` is the index in `queue.items` of the selected suggestion, or -1. */
export function useReviewQueue({ snapshot, selectedId, onSelect }: StudyTabProps): {
  queue: ReviewQueue;
  selectedIndex: number;
} {
  const [filters, setFilters] = useState(NO_FILTERS);
  const [baseline, setBaseline] = useState(() => createBaseline(snapshot));
  const [isBaselineExpired, setIsBaselineExpired] = useState(false);
  // Responses stand in for the cache, so that the next card does not wait for a second request.
  const [dismissedById, setDismissedById] = useState<ReadonlyMap<string, Suggestion>>(new Map());

  const sorted = useMemo(
    () => sortSuggestions(snapshot.suggestions, baseline.nodes),
    [snapshot.suggestions, baseline.nodes],
  );
  const nodes = useMemo(() => [...new Set(sorted.map(({ node }) => node ?? ""))], [sorted]);
  const { view, node, kind, query } = filters;
  const filtered = useMemo(() => {
    const isMatch = (item: Suggestion): boolean =>
      (kind === null || item.kind === kind) && (node === null || (item.node ?? "") === node);
    if (view === "pending") {
      return listQueue(sorted, baseline).filter(
        (item) => isMatch(item) && !dismissedById.has(item.id),
      );
    }
    return sorted
      .map((item) => (item.state === "pending" ? dismissedById.get(item.id) : item))
      .filter((item) => item !== undefined)
      .filter(isMatch);
  }, [sorted, baseline, dismissedById, view, node, kind]);
  const items = useSuggestionSearch(filtered, query);

  const selected = useMemo(() => sorted.find(({ id }) => id === selectedId), [sorted, selectedId]);
  const selectedIndex = selected ? items.findIndex(({ id }) => id === selectedId) : -1;
  const isSelectedDecided =
    selected !== undefined && (selected.state !== "pending" || dismissedById.has(selected.id));

  // A link may select a suggestion that the filters hide.
  const [revealedId, setRevealedId] = useState<string>();
  if (selected?.id !== revealedId) {
    setRevealedId(selected?.id);
    if (selected && selectedIndex === -1) {
      setFilters({ ...NO_FILTERS, view: isSelectedDecided ? "history" : "pending" });
    }
  }

  const isVisible = use(IsScreenVisibleContext);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible && !isSelectedDecided) setIsBaselineExpired(true);
  }
  if (isBaselineExpired) {
    setIsBaselineExpired(false);
    const hasChanges = sorted.some(({ lastSequence }) => lastSequence > baseline.sequence);
    if (hasChanges || baseline.nodes !== snapshot.study.nodes)
      setBaseline(createBaseline(snapshot));
  }

  // A discrepancy means that the server lost events, perhaps a decision that it had confirmed.
  const [discrepancyCount, setDiscrepancyCount] = useState(snapshot.discrepancies.length);
  if (snapshot.discrepancies.length !== discrepancyCount) {
    setDiscrepancyCount(snapshot.discrepancies.length);
    setDismissedById(new Map());
    setBaseline(createBaseline(snapshot));
  }

  // A decision completes after a request, by when the queue may have changed.
  const latestRef = useRef({ snapshot, items, selectedId });
  useLayoutEffect(() => {
    latestRef.current = { snapshot, items, selectedId };
  });

  const updateFilters = useCallback<ReviewQueue["updateFilters"]>(
    (changes) => {
      setFilters((previous) => ({ ...previous, ...changes }));
      setIsBaselineExpired(true);
      if (latestRef.current.selectedId !== undefined) onSelect(undefined);
    },
    [onSelect],
  );

  const dismissDecided = useCallback<ReviewQueue["dismissDecided"]>(
    (suggestion, destination) => {
      const latest = latestRef.current;
      setDismissedById((previous) => new Map(previous).set(suggestion.id, suggestion));
      setBaseline(createBaseline(latest.snapshot));
      if (destination === "history") setFilters({ ...NO_FILTERS, view: "history" });
      onSelect(
        destination === "history"
          ? suggestion.id
          : findNextPending(latest.items, suggestion.id)?.id,
      );
    },
    [onSelect],
  );

  const pendingCount = useMemo(
    () => sorted.filter(({ id, state }) => state === "pending" && !dismissedById.has(id)).length,
    [sorted, dismissedById],
  );
  const decidedCount = sorted.length - pendingCount;
  const queue = useMemo(
    () => ({ filters, nodes, pendingCount, decidedCount, items, updateFilters, dismissDecided }),
    [filters, nodes, pendingCount, decidedCount, items, updateFilters, dismissDecided],
  );
  return { queue, selectedIndex };
}
