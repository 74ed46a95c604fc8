import { DomainError } from "@hazroom/domain/errors";
import { applyMutation } from "@hazroom/domain/mutations/applyMutation";
import { createStudyLookup, type MutationChange } from "@hazroom/domain/mutations/studyLookup";
import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Mutation, MutationInput } from "@hazroom/domain/schemas/mutation";
import {
  OUTBOX_FORMAT_VERSION,
  type OutboxItem,
  type OutboxItemHeader,
  type QueuedPhoto,
} from "../../domain/OutboxItem";
import { getCachedStudy } from "../cache/studyQueries";
import { getMutationAuthor, type StudyViewCache } from "../studyViewCache";
import type { UserContext } from "../syncContext";
import { listItemsToRetry } from "./itemRelations";
import type { OutboxRepository } from "./outboxRepository";

export type OutboxActions = {
  /**
   * Stores all of `inputs` or none. Throws the DomainError of one that the device's view of the
   * study rejects, or StorageError.
   */
  enqueueMutations: (studyId: string, inputs: readonly MutationInput[]) => Promise<void>;
  /** Does nothing if the photo is already queued or uploaded. */
  enqueuePhoto: (photo: QueuedPhoto) => Promise<void>;
  /**
   * Queues a rejected item again, with those rejected because of it. A mutation takes the content
   * of `replacement`, and keeps its position and its time.
   */
  retryItem: (id: string, replacement?: MutationInput) => Promise<void>;
  /** Deletes an item, or a quarantined one, with its file. */
  discardItem: (id: string) => Promise<void>;
};

function serializeInputs(inputs: readonly MutationInput[]): string {
  return JSON.stringify(inputs.map(({ type, data }) => [type, data]));
}

/** A second tap on Save repeats the newest items, which the outbox then still holds. */
function repeatsNewestItems(
  items: readonly OutboxItem[],
  inputs: readonly MutationInput[],
): boolean {
  const newestMutations = items
    .slice(-inputs.length)
    .flatMap((item) =>
      item.kind === "mutation" && item.status.state !== "rejected" ? [item.mutation] : [],
    );
  return serializeInputs(newestMutations) === serializeInputs(inputs);
}

function getTargetLabel({ recordType, record }: MutationChange): string | null {
  if (recordType === "study" || recordType === "comment") return null;
  return recordType === "attendance"
    ? record.displayName
    : formatRecordLabel(recordType, record.number);
}

function resetItem(item: OutboxItem, replacement: MutationInput | undefined): OutboxItem {
  const status = { state: "pending" } as const;
  return item.kind === "photo"
    ? { ...item, status, retryCount: 0 }
    : { ...item, status, mutation: { ...item.mutation, ...replacement } };
}

export function createOutboxActions(
  context: UserContext,
  outbox: OutboxRepository,
  studyViews: StudyViewCache,
): OutboxActions {
  const { queryClient, fileStore, generateId, getTime, userId } = context;

  function createHeader(id: string, studyId: string, order: number): OutboxItemHeader {
    return {
      version: OUTBOX_FORMAT_VERSION,
      id,
      authorId: userId,
      order,
      studyId,
      studyTitle: getCachedStudy(queryClient, studyId)?.study.title ?? "",
      status: { state: "pending" },
    };
  }

  function createMutationItems(
    studyId: string,
    mutations: readonly Mutation[],
    firstOrder: number,
  ): OutboxItem[] {
    const view = studyViews.getView(studyId);
    const author = view && getMutationAuthor(context, view.study.workspaceId);
    if (!view || !author) throw new DomainError("not_found", `study ${studyId} is not loaded`);
    const lookup = createStudyLookup(view, author.members);
    return mutations.map((mutation, index) => {
      const outcome = applyMutation(lookup, author.actor, mutation);
      if (outcome.status === "rejected") {
        const { code, message, details } = outcome.error;
        throw new DomainError(code, message, details);
      }
      lookup.addChanges(outcome.changes);
      return {
        ...createHeader(mutation.id, studyId, firstOrder + index),
        kind: "mutation",
        mutation,
        targetLabel: outcome.changes.map(getTargetLabel)[0] ?? null,
      };
    });
  }

  return {
    enqueueMutations(studyId, inputs) {
      const occurredAt = new Date(getTime()).toISOString();
      const mutations = inputs.map((input) => ({ ...input, id: generateId(), occurredAt }));
      return outbox.saveItems((items, nextOrder) =>
        repeatsNewestItems(items, inputs) ? [] : createMutationItems(studyId, mutations, nextOrder),
      );
    },

    enqueuePhoto: (photo) =>
      outbox.saveItems((items, nextOrder) => {
        const uploadedPhotos = getCachedStudy(queryClient, photo.studyId)?.photos ?? [];
        if ([...items, ...uploadedPhotos].some(({ id }) => id === photo.id)) return [];
        const header = createHeader(photo.id, photo.studyId, nextOrder);
        return [{ ...header, kind: "photo", photo, retryCount: 0 }];
      }),

    retryItem: (id, replacement) =>
      outbox.saveItems((items) => {
        const retriedItem = items.find((item) => item.id === id);
        if (!retriedItem) return [];
        return listItemsToRetry(items, retriedItem).map((item) =>
          resetItem(item, item.id === id ? replacement : undefined),
        );
      }),

    async discardItem(id) {
      const item = outbox.getItems().find((candidate) => candidate.id === id);
      await outbox.removeItems([id]);
      if (item?.kind === "photo") await fileStore.deleteFile(item.photo.filePath);
    },
  };
}
