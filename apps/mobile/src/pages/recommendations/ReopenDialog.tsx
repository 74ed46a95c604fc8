import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReasonDialog } from "../../components/ReasonDialog";
import { useEditRecommendation, type RecommendationSheetProps } from "./useEditRecommendation";

export function ReopenDialog({ recommendation, onClose }: RecommendationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { saveChanges } = useEditRecommendation(recommendation);
  return (
    <ReasonDialog
      title={t("recommendations.reopen.title")}
      message={t("recommendations.reopen.message")}
      confirmLabel={t("recommendations.reopen.action")}
      requiredMessage={t("recommendations.reopen.reasonRequired")}
      draftKey={`recommendation.reopen:${recommendation.id}`}
      onConfirm={(reason) =>
        saveChanges({ status: "open", outcome: null, closedNote: null }, reason)
      }
      onClose={onClose}
    />
  );
}
