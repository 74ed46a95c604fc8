import { createIdConflictError, DomainError, type ErrorBody } from "@hazroom/domain/errors";
import { applyMutation } from "@hazroom/domain/mutations/applyMutation";
import { listPreloads, type Preloads } from "@hazroom/domain/mutations/preload";
import type { Member, MutationChange } from "@hazroom/domain/mutations/studyLookup";
import type { AuditAction } from "@hazroom/domain/recordChange";
import {
  MUTATION_SCHEMA_BY_TYPE,
  type Mutation,
  type MutationType,
} from "@hazroom/domain/schemas/mutation";
import Type from "typebox";
import type { ServerContext } from "../../context";
import { parseInput } from "../../http/validation";
import type { MemberActor } from "../access/actor";
import { enqueueAssignmentMails } from "../recommendations/jobs";
import type { IdUses } from "../write-path/idUseRepository";
import { writeStudy, type StudyWrite } from "../write-path/writeStudy";
import { loadStudyLookup } from "./repository";

/** The actions that a mutation's event can have. An event with another one is no replay of it. */
const ACTIONS_BY_MUTATION_TYPE: Record<MutationType, AuditAction[]> = {
  "session.start": ["session.started"],
  "attendance.mark": ["attendance.marked"],
  "session.close": ["session.closed"],
  "session.cancel": ["session.canceled"],
  "question.park": ["question.parked"],
  "question.answer": ["question.answered"],
  "recommendation.add": ["recommendation.created"],
  "comment.add": ["comment.added"],
  "study.update": ["study.updated"],
  "question.update": ["question.updated"],
  "recommendation.update": ["recommendation.updated"],
  "photo.update": ["photo.updated", "photo.withdrawn"],
};

const TypedMutation = Type.Object({
  type: Type.Unsafe<MutationType>({ enum: Object.keys(MUTATION_SCHEMA_BY_TYPE) }),
});

type Rejection = { status: "rejected"; error: ErrorBody };
type Outcome = { status: "applied" | "duplicate" } | Rejection;

/** `id` is null for an item that has none. */
export type MutationResult = Outcome & { id: string | null };

function parseMutation(item: unknown): Mutation | Rejection {
  try {
    const { type } = parseInput(TypedMutation, item);
    return parseInput(MUTATION_SCHEMA_BY_TYPE[type], item);
  } catch (error) {
    if (error instanceof DomainError) return { status: "rejected", error: error.toBody() };
    throw error;
  }
}

/** Returns an item's id exactly as it was sent, so that the client can match the result. */
function getSentId(item: unknown): string | null {
  const id = (item as { id?: unknown } | null)?.id;
  return typeof id === "string" ? id : null;
}

function convertToMember({ id, name, role, isEngineer }: MemberActor): Member {
  const profile = { displayName: name, company: null, discipline: null };
  return { userId: id, role, isEngineer, active: true, ...profile };
}

async function applyInOrder(
  write: StudyWrite,
  member: MemberActor,
  items: readonly (Mutation | Rejection)[],
  preloads: Preloads,
  { events, recordIds }: IdUses,
): Promise<Outcome[]> {
  const { transaction, study } = write;
  const lookup = await loadStudyLookup(transaction, member, study, preloads, recordIds);

  const actor = convertToMember(member);
  const eventById = new Map(events.map((event) => [event.id, event]));
  const changes: MutationChange[] = [];

  function appendChange(change: MutationChange, { id, occurredAt }: Mutation): void {
    const isFirstEvent = !eventById.has(id);
    const record = write.append(change, { eventId: isFirstEvent ? id : null, occurredAt });
    if (isFirstEvent) {
      const event = { id, action: change.action, targetId: record.id, sequence: write.sequence };
      eventById.set(id, { logId: study.id, actorId: member.id, ...event });
    }
    const numberedChange = { ...change, record } as MutationChange;
    lookup.addChanges([numberedChange]);
    changes.push(numberedChange);
  }

  function applyOnce(mutation: Mutation): Outcome {
    const event = eventById.get(mutation.id);
    if (event && write.isReplayOf(event, ACTIONS_BY_MUTATION_TYPE[mutation.type])) {
      return { status: "duplicate" };
    }
    if (event) return { status: "rejected", error: createIdConflictError(mutation.id).toBody() };

    const outcome = applyMutation(lookup, actor, mutation);
    if (outcome.status === "rejected") return outcome;
    for (const change of outcome.changes) appendChange(change, mutation);
    return { status: "applied" };
  }

  const outcomes = items.map((item) => ("type" in item ? applyOnce(item) : item));
  await enqueueAssignmentMails(transaction, changes, member.id);
  return outcomes;
}

/** Applies a batch under one lock. A malformed or rejected item does not stop the rest. */
export function applyMutations(
  context: ServerContext,
  member: MemberActor,
  studyId: string,
  items: readonly unknown[],
): Promise<{ results: MutationResult[]; sequence: number }> {
  const parsedItems = items.map(parseMutation);
  const mutations = parsedItems.filter((item) => "type" in item);
  const preloads = listPreloads(mutations);
  const ids = [...new Set([...mutations.map(({ id }) => id), ...preloads.newRecordIds])];
  return writeStudy(context, { studyId, actor: member, ids }, async (write, idUses) => {
    const outcomes = await applyInOrder(write, member, parsedItems, preloads, idUses);
    const results = outcomes.map((outcome, index) => ({ id: getSentId(items[index]), ...outcome }));
    return { results, sequence: write.sequence };
  });
}
