import { ApiError } from "../../api/ApiError";
import type { MutationItem, OutboxError } from "../../domain/OutboxItem";
import { type MutationResult, sendMutations } from "../../services/mutations";
import type { UserContext } from "../syncContext";
import { classifyFailure } from "./classifyFailure";
import type { Queue, SendOutcome } from "./drainQueue";
import type { DeliveryUpdate, OutboxRepository } from "./outboxRepository";
import { selectBatch } from "./selectBatch";

/** The server errors in a row after which a batch is halved, or its only item is rejected. */
const MAX_SERVER_ERRORS = 3;

/** The search for the item of one study that makes the server fail. */
type Bisection = { errorCount: number; suspectIds: Set<string> };

function createRejection({ code, details }: OutboxError): DeliveryUpdate {
  return { status: { state: "rejected", error: { code, details } } };
}

function createUpdate(result: MutationResult, sequence: number): DeliveryUpdate {
  return result.status === "rejected"
    ? createRejection(result.error)
    : { status: { state: "confirmed", sequence } };
}

export function createMutationQueue(context: UserContext, outbox: OutboxRepository): Queue {
  const { apiClient, token } = context;
  const bisectionByStudyId = new Map<string, Bisection>();

  async function settleItems(updateById: Map<string, DeliveryUpdate>): Promise<SendOutcome> {
    await outbox.recordDelivery((id) => updateById.get(id));
    return { status: "progressed" };
  }

  async function handleFailure(
    error: ApiError,
    studyId: string,
    batch: MutationItem[],
    bisection: Bisection,
  ): Promise<SendOutcome> {
    const failureKind = await classifyFailure(context, error);
    if (failureKind === "unreachable") return { status: "delayed", error };

    if (failureKind === "server_error") {
      bisection.errorCount += 1;
      const isPersistent = bisection.errorCount >= MAX_SERVER_ERRORS;
      if (batch.length > 1 && (isPersistent || bisection.suspectIds.size > 0)) {
        bisection.errorCount = 0;
        bisection.suspectIds = new Set(batch.map(({ id }) => id));
        return { status: "progressed" };
      }
      if (!isPersistent) return { status: "delayed", error, studyId };
    } else if (failureKind !== "refused") {
      return { status: "delayed", error, studyId };
    }
    bisectionByStudyId.delete(studyId);
    return settleItems(new Map(batch.map(({ id }) => [id, createRejection(error)])));
  }

  return {
    kind: "mutation",
    async sendNext(pendingItems) {
      const candidates = selectBatch(pendingItems);
      const studyId = candidates[0]?.studyId;
      if (studyId === undefined) return { status: "empty" };

      const bisection = bisectionByStudyId.get(studyId) ?? { errorCount: 0, suspectIds: new Set() };
      bisectionByStudyId.set(studyId, bisection);
      const suspectCount = candidates.filter(({ id }) => bisection.suspectIds.has(id)).length;
      if (suspectCount === 0) bisection.suspectIds.clear();
      const batch =
        suspectCount > 0 ? candidates.slice(0, Math.ceil(suspectCount / 2)) : candidates;

      try {
        const mutations = batch.map(({ mutation }) => mutation);
        const { results, sequence } = await sendMutations(apiClient, studyId, mutations, token);
        bisection.errorCount = 0;
        return await settleItems(
          new Map(results.map((result) => [result.id, createUpdate(result, sequence)])),
        );
      } catch (error) {
        if (error instanceof ApiError) return handleFailure(error, studyId, batch, bisection);
        throw error;
      }
    },
  };
}
