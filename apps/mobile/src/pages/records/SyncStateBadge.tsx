import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PendingSyncBadge } from "../../components/PendingSyncBadge";
import { StatusBadge } from "../../components/StatusBadge";
import type { SyncState } from "../../domain/StudyView";

export function SyncStateBadge({ syncState }: { syncState: SyncState | undefined }): ReactNode {
  const { t } = useTranslation();
  if (syncState === undefined) return null;
  if (syncState === "pending") return <PendingSyncBadge />;
  return <StatusBadge label={t("records.notSynced")} tone="error" icon="Danger" />;
}
