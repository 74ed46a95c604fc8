import { randomUUID } from "node:crypto";
import { createValidationError, DomainError } from "@hazroom/domain/errors";
import { assertPermission, getPrincipal } from "@hazroom/domain/permissions";
import { createRecommendation } from "@hazroom/domain/recommendations";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type {
  DecisionRequest,
  DecisionResult,
  SupersedeRequest,
} from "@hazroom/domain/schemas/suggestionRequests";
import { findSuggestionDrawing, isSameRevision } from "@hazroom/domain/suggestions/drawingLookup";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { MemberActor } from "../access/actor";
import { findRecordAccess } from "../access/repository";
import { getRecord, listRecords } from "../records/repository";
import { writeStudy } from "../write-path/writeStudy";
import { PENDING_FIELDS } from "./pendingFields";
import { findChainRecommendation, findSuccessor } from "./repository";

type SuggestionAddress = { studyId: string; suggestionId: string };

const DECISION_ACTIONS = ["suggestion.accepted", "suggestion.rejected"] as const;

/** The study's log lock orders concurrent decisions, so exactly one finds the suggestion pending. */
export function decideSuggestion(
  context: ServerContext,
  member: MemberActor,
  { studyId, suggestionId }: SuggestionAddress,
  { id: eventId, decision, reason = null, displayedDrawingId = null }: DecisionRequest,
): Promise<DecisionResult> {
  const state = decision === "accept" ? "accepted" : "rejected";

  return writeStudy(context, { studyId, actor: member }, async (write) => {
    const { transaction, at } = write;
    const previous = await getRecord(transaction, "suggestion", studyId, suggestionId);
    const replay = await write.findReplay(eventId, DECISION_ACTIONS);
    if (replay) {
      if (replay.targetId !== suggestionId || previous.state !== state) {
        throw createConflict("id_conflict", `id ${eventId} belongs to another decision`, previous);
      }
      return {
        suggestion: previous,
        recommendation: await findLinkedRecommendation(transaction, previous),
      };
    }

    await assertEngineer(transaction, member);
    if (state === "rejected" && reason === null) {
      throw createValidationError({ path: "reason", message: "is required to reject" });
    }
    if (previous.state !== "pending") {
      throw createConflict("already_decided", `suggestion ${suggestionId} is decided`, previous);
    }
    if (displayedDrawingId !== null) {
      await assertDrawingDisplayable(transaction, previous, displayedDrawingId);
    }

    const record: Suggestion = {
      ...previous,
      state,
      decidedBy: member.id,
      decidedByName: member.name,
      decidedAt: at,
      rejectReason: state === "rejected" ? reason : null,
      displayedDrawingId,
    };
    const suggestion = write.append(
      { recordType: "suggestion", action: `suggestion.${state}`, record, previous, reason },
      { eventId },
    );
    if (!hasRecommendation(suggestion)) return { suggestion, recommendation: null };

    const linked =
      suggestion.supersedesId === null ? null : await findLinkedRecommendation(transaction, record);
    const recommendation =
      linked ??
      write.append({
        recordType: "recommendation",
        action: "recommendation.created",
        previous: null,
        record: createRecommendation({
          id: randomUUID(),
          studyId,
          text: suggestion.text,
          node: suggestion.node,
          sourceSuggestionId: suggestionId,
          createdBy: member.id,
          createdByName: member.name,
          createdAt: at,
        }),
      });
    return { suggestion, recommendation };
  });
}

/** The copy keeps `receivedAt`, so that a bare `drawingRef` still names the same revision. */
export function supersedeSuggestion(
  context: ServerContext,
  member: MemberActor,
  { studyId, suggestionId }: SuggestionAddress,
  { id, reason }: SupersedeRequest,
): Promise<{ record: Suggestion; isReplay: boolean }> {
  return writeStudy(context, { studyId, actor: member }, async (write) => {
    const { transaction } = write;
    const successor = await findSuccessor(transaction, suggestionId);
    const replay = await write.findReplay(id, ["suggestion.raised"]);
    if (replay) {
      if (successor?.id === replay.targetId) return { record: successor, isReplay: true };
      throw new DomainError("id_conflict", `id ${id} supersedes another suggestion`);
    }

    await assertEngineer(transaction, member);
    const original = await getRecord(transaction, "suggestion", studyId, suggestionId);
    if (original.state === "pending") {
      throw createValidationError({ path: "id", message: "must name a decided suggestion" });
    }
    if (successor) {
      throw new DomainError("already_superseded", `suggestion ${suggestionId} has a successor`, {
        successorId: successor.id,
      });
    }

    const copy: Suggestion = {
      ...original,
      ...PENDING_FIELDS,
      id: id ?? randomUUID(),
      number: null,
      supersedesId: suggestionId,
      supersedeReason: reason,
    };
    const record = write.append(
      {
        recordType: "suggestion",
        action: "suggestion.raised",
        record: copy,
        previous: null,
        reason,
      },
      { eventId: id },
    );
    return { record, isReplay: false };
  });
}

/** Reads the flag under the lock: it may have been removed since the request was authenticated. */
async function assertEngineer(database: Database, member: MemberActor): Promise<void> {
  const access = await findRecordAccess(database, "workspace", member.workspaceId, member.id);
  const isEngineer = access !== null && access.membershipId !== null && access.isEngineer;
  const principal = getPrincipal({ userId: member.id, role: member.role, isEngineer });
  assertPermission(principal, "suggestion.decide");
}

function hasRecommendation({ state, kind }: Suggestion): boolean {
  return state === "accepted" && kind === "recommendation";
}

async function findLinkedRecommendation(
  database: Database,
  suggestion: Suggestion,
): Promise<Recommendation | null> {
  return hasRecommendation(suggestion) ? findChainRecommendation(database, suggestion.id) : null;
}

function createConflict(
  code: "already_decided" | "id_conflict",
  message: string,
  { decidedBy, decidedByName, decidedAt, state }: Suggestion,
): DomainError {
  return new DomainError(code, message, { decidedBy, decidedByName, decidedAt, state });
}

/** Where the model's drawing is known, a decision may not rest on any other. */
async function assertDrawingDisplayable(
  database: Database,
  suggestion: Suggestion,
  drawingId: string,
): Promise<void> {
  const drawings = await listRecords(database, "drawing", suggestion.studyId);
  const displayed = drawings.find(({ id }) => id === drawingId);
  const expected = findSuggestionDrawing(suggestion, drawings) ?? displayed;
  if (!displayed || !expected || !isSameRevision(displayed, expected)) {
    throw createValidationError({
      path: "displayedDrawingId",
      message: "must be a drawing of this study, in the revision that the suggestion names",
    });
  }
}
