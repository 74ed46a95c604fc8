import { ACTIONS_BY_RECORD_TYPE as ACTIONS, type AuditAction } from "@hazroom/domain/recordChange";
import type { IconName } from "../../../components/icons";
import type { audit } from "../../../i18n/en/audit";

/** A group of actions that the timeline filters by. */
export type EventKind = {
  name: keyof typeof audit.kinds;
  icon: IconName;
  actions: readonly AuditAction[];
};

export const STUDY_EVENT_KINDS: readonly EventKind[] = [
  {
    name: "decisions",
    icon: "Cpu",
    actions: ["suggestion.accepted", "suggestion.rejected", "suggestion.raised"],
  },
  {
    name: "attendance",
    icon: "Profile2User",
    actions: [...ACTIONS.session, ...ACTIONS.attendance],
  },
  { name: "recommendations", icon: "TaskSquare", actions: ACTIONS.recommendation },
  { name: "questions", icon: "MessageQuestion", actions: ACTIONS.question },
  { name: "photos", icon: "Camera", actions: ACTIONS.photo },
  { name: "imports", icon: "DocumentUpload", actions: ["suggestion.received", ...ACTIONS.drawing] },
  { name: "comments", icon: "MessageText", actions: ACTIONS.comment },
  {
    name: "study",
    icon: "ClipboardTick",
    actions: [...ACTIONS.study, ...ACTIONS.sign_off, ...ACTIONS.discrepancy],
  },
  { name: "exports", icon: "DocumentDownload", actions: ACTIONS.export },
];

export const WORKSPACE_EVENT_KINDS: readonly EventKind[] = [
  { name: "members", icon: "Profile2User", actions: ACTIONS.membership },
  { name: "invitations", icon: "Sms", actions: ACTIONS.invitation },
  { name: "apiKeys", icon: "Key", actions: ACTIONS.api_key },
  { name: "studies", icon: "ClipboardText", actions: ACTIONS.study_registration },
  { name: "workspace", icon: "Buildings", actions: ACTIONS.workspace },
];

const KIND_BY_ACTION = new Map<string, EventKind>(
  [...STUDY_EVENT_KINDS, ...WORKSPACE_EVENT_KINDS].flatMap((kind) =>
    kind.actions.map((action) => [action, kind] as const),
  ),
);

/** False for an action of a server that is newer than the app. */
export function isKnownAction(action: string): action is AuditAction {
  return KIND_BY_ACTION.has(action);
}

export function getActionIcon(action: string): IconName {
  if (action === "discrepancy.reported") return "Danger";
  return KIND_BY_ACTION.get(action)?.icon ?? "DocumentText";
}
