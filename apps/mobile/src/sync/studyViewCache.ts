import type { Account } from "@hazroom/domain/schemas/account";
import type { Membership } from "@hazroom/domain/schemas/workspace";
import type { OutboxItem } from "../domain/OutboxItem";
import type { CachedStudy, StudyView } from "../domain/StudyView";
import { observeStore } from "../redux/store";
import { ACCOUNT_QUERY_KEY, getMembersQueryOptions } from "../services/accountQueries";
import { applyOutbox, type MutationAuthor } from "./applyOutbox";
import { getCachedStudy } from "./cache/studyQueries";
import { isConfirmedUpTo } from "./outbox/confirmedItems";
import type { SyncContext } from "./syncContext";

export type StudyViewCache = {
  /** The cached study with the outbox applied. The same object until one of its inputs changes. */
  getView: (studyId: string) => StudyView | undefined;
  /** Calls `listener` whenever a view may have changed. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
};

type Computation = {
  outboxItems: readonly OutboxItem[];
  appliedItems: readonly OutboxItem[];
  author: MutationAuthor | undefined;
  view: StudyView;
};

/** The signed-in member and their colleagues, as cached. Undefined without a membership. */
export function getMutationAuthor(
  { apiClient, queryClient }: SyncContext,
  workspaceId: string,
): MutationAuthor | undefined {
  const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
  const actor = account?.memberships.find((membership) => membership.workspaceId === workspaceId);
  const members = queryClient.getQueryData<Membership[]>(
    getMembersQueryOptions(apiClient, workspaceId).queryKey,
  );
  return actor && account && { actor, members: members ?? account.memberships };
}

/** A confirmation, or a used retry, changes nothing that a screen shows. */
function hasSameEffect(first: OutboxItem, second: OutboxItem | undefined): boolean {
  const getContent = (item: OutboxItem): unknown =>
    item.kind === "photo" ? item.photo : item.mutation;
  return (
    second !== undefined &&
    getContent(first) === getContent(second) &&
    (first.status.state === "rejected") === (second.status.state === "rejected")
  );
}

export function createStudyViewCache(context: SyncContext): StudyViewCache {
  const { queryClient, store } = context;
  const computationByStudy = new WeakMap<CachedStudy, Computation>();

  /** Items appended since `previous` are applied to its view, so earlier records keep identity. */
  function computeView(
    study: CachedStudy,
    items: readonly OutboxItem[],
    author: MutationAuthor | undefined,
    previous: Computation | undefined,
  ): StudyView {
    if (!author) return previous?.view ?? { ...study, syncStateById: new Map() };
    if (!previous?.appliedItems.every((item, index) => hasSameEffect(item, items[index]))) {
      return applyOutbox(study, items, author);
    }
    const newItems = items.slice(previous.appliedItems.length);
    return newItems.length === 0 ? previous.view : applyOutbox(previous.view, newItems, author);
  }

  return {
    getView(studyId) {
      const study = getCachedStudy(queryClient, studyId);
      if (!study) return undefined;
      const outboxItems = store.getState().outbox.items;
      const author = getMutationAuthor(context, study.study.workspaceId);
      const computation = computationByStudy.get(study);
      const hasSameAuthor =
        computation?.author?.actor === author?.actor &&
        computation?.author?.members === author?.members;
      const previous = hasSameAuthor ? computation : undefined;
      if (previous?.outboxItems === outboxItems) return previous.view;

      const appliedItems = outboxItems.filter(
        (item) => item.studyId === studyId && !isConfirmedUpTo(item, study.sequence),
      );
      const view = computeView(study, appliedItems, author, previous);
      computationByStudy.set(study, { outboxItems, appliedItems, author, view });
      return view;
    },

    subscribe(listener) {
      const unsubscribeStore = observeStore(store, ({ outbox }) => outbox.items, listener);
      const unsubscribeCache = queryClient.getQueryCache().subscribe((event) => {
        const actionType = event.type === "updated" ? event.action.type : null;
        if (actionType === "success" || actionType === "setState") listener();
      });
      return () => {
        unsubscribeStore();
        unsubscribeCache();
      };
    },
  };
}
