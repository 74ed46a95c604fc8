import { DomainError } from "./errors";
import type { Photo } from "./schemas/photo";
import type { ParkedQuestion } from "./schemas/question";
import type { Recommendation } from "./schemas/recommendation";
import type { Attendance, Session } from "./schemas/session";
import type { Study } from "./schemas/study";
import type { Membership } from "./schemas/workspace";

/** An active member with the roles that they hold in one study. */
export type Principal = {
  userId: string;
  isAdmin: boolean;
  isEngineer: boolean;
  isStudyChair: boolean;
  isFacilitator: boolean;
};

/** An attendance confers its role unless `sessions` shows that its session was canceled. */
type RoleRecords = {
  study: Pick<Study, "chairId">;
  sessions: readonly Pick<Session, "id" | "state">[];
  attendances: readonly Pick<
    Attendance,
    "sessionId" | "userId" | "present" | "role" | "markedBy"
  >[];
};

/** An action that not every active member may take, with its target where that matters. */
type PermissionRequest =
  | [
      action:
        | "session.manage"
        | "study.edit"
        | "study.archive"
        | "study.sign_off"
        | "study.change_chair"
        | "suggestion.import"
        | "suggestion.decide"
        | "drawing.add"
        | "recommendation.add"
        | "recommendation.reword"
        | "photo.redact"
        | "workspace.manage",
    ]
  | [
      action: "recommendation.assign" | "recommendation.move",
      target: Pick<Recommendation, "sourceSuggestionId" | "createdBy" | "ownerId">,
    ]
  | [action: "question.correct", target: Pick<ParkedQuestion, "createdBy">]
  | [action: "photo.correct", target: Pick<Photo, "takenBy">];

/** Without `records`, the principal holds its workspace roles only. */
export function getPrincipal(
  member: Pick<Membership, "userId" | "role" | "isEngineer">,
  records?: RoleRecords,
): Principal {
  const { userId, isEngineer } = member;
  const canceledSessionIds = new Set(
    records?.sessions.filter(({ state }) => state === "canceled").map(({ id }) => id),
  );
  const attendances = (records?.attendances ?? []).filter(
    (attendance) =>
      attendance.userId === userId &&
      attendance.present &&
      !canceledSessionIds.has(attendance.sessionId),
  );

  const isAdmin = member.role === "admin";
  const isStudyChair =
    records?.study.chairId === userId ||
    attendances.some(({ role, markedBy }) => role === "chair" && markedBy !== userId);
  const isFacilitator =
    isAdmin ||
    isStudyChair ||
    attendances.some(({ role }) => role === "chair" || role === "scribe");
  return { userId, isAdmin, isEngineer, isStudyChair, isFacilitator };
}

export function hasPermission(principal: Principal, ...request: PermissionRequest): boolean {
  const { userId, isAdmin, isEngineer, isStudyChair, isFacilitator } = principal;
  const [action, target] = request;
  switch (action) {
    case "session.manage":
    case "study.edit":
    case "suggestion.import":
    case "drawing.add":
    case "recommendation.add":
    case "recommendation.reword":
      return isFacilitator;
    case "recommendation.assign":
      return isFacilitator || (target.sourceSuggestionId !== null && target.createdBy === userId);
    case "recommendation.move":
      return target.ownerId === userId || hasPermission(principal, "recommendation.assign", target);
    case "question.correct":
      return isFacilitator || target.createdBy === userId;
    case "photo.correct":
      return isFacilitator || target.takenBy === userId;
    case "suggestion.decide":
      return isEngineer;
    case "study.archive":
    case "study.sign_off":
    case "study.change_chair":
      return isAdmin || isStudyChair;
    case "workspace.manage":
    case "photo.redact":
      return isAdmin;
  }
}

export function assertPermission(principal: Principal, ...request: PermissionRequest): void {
  if (hasPermission(principal, ...request)) return;
  const [action] = request;
  throw new DomainError(
    action === "suggestion.decide" ? "engineer_required" : "forbidden",
    `user ${principal.userId} lacks permission ${action}`,
  );
}
