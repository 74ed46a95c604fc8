import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { NoResults } from "../../../components/NoResults";
import type { ReviewQueue } from "./useReviewQueue";

export function QueueEmptyState({
  queue: { filters, decidedCount },
}: {
  queue: ReviewQueue;
}): ReactNode {
  const { t } = useTranslation();
  const isHistory = filters.view === "history";
  if (filters.query.trim() !== "" || (isHistory && decidedCount > 0)) return <NoResults />;
  return isHistory ? (
    <EmptyState
      icon="ClipboardTick"
      title={t("suggestions.empty.historyTitle")}
      message={t("suggestions.empty.historyMessage")}
    />
  ) : (
    <EmptyState
      icon="Cpu"
      title={t("suggestions.empty.queueTitle")}
      message={t("suggestions.empty.queueMessage")}
    />
  );
}
