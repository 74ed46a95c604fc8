import type { SignOff } from "@hazroom/domain/schemas/audit";
import { useTranslation } from "react-i18next";
import { useStudy } from "../../../hooks/useStudy";
import { useAuditSummary } from "../events/eventQueries";

type SignOffState = {
  /** Newest first. */
  signOffs: SignOff[];
  /** How many changes followed the newest one; null while that is unknown. */
  changesLabel: string | null;
};

export function useSignOffs(studyId: string): SignOffState {
  const { t } = useTranslation();
  const { signOffs = [], sequence = 0 } = useStudy(studyId).data ?? {};
  const summary = useAuditSummary({ kind: "study", id: studyId }, signOffs.length > 0);
  // A stored summary can be older than the cached study, and must not claim "No changes since".
  const eventCount = summary?.actions.reduce((total, action) => total + action.eventCount, 0) ?? 0;
  const count = eventCount >= sequence ? summary?.changeCountSinceSignOff : null;
  return {
    signOffs: [...signOffs].sort((first, second) => second.lastSequence - first.lastSequence),
    changesLabel: count == null ? null : t("audit.signOff.changesSince", { count }),
  };
}
