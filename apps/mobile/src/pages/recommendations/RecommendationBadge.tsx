import { countDaysBetween, isRecommendationLate } from "@hazroom/domain/lateness";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../components/StatusBadge";

type RecommendationBadgeProps = { recommendation: Recommendation; today: string };

const BADGE_BY_STATUS = {
  open: { tone: "info", icon: "RecordCircle" },
  in_progress: { tone: "info", icon: "ArrowCircleRight2" },
  closed: { tone: "neutral", icon: "TickCircle" },
} as const;

export function RecommendationBadge({
  recommendation,
  today,
}: RecommendationBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { status, dueDate } = recommendation;
  if (dueDate !== null && isRecommendationLate(recommendation, today)) {
    const label = t("recommendations.daysLate", { count: countDaysBetween(dueDate, today) });
    return <StatusBadge label={label} tone="error" icon="Clock" />;
  }
  return (
    <StatusBadge label={t(`recommendations.statuses.${status}`)} {...BADGE_BY_STATUS[status]} />
  );
}
