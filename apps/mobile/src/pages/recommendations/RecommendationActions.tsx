import type { RecommendationStatus } from "@hazroom/domain/schemas/recommendation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useLayout } from "../../theme/useLayout";

type RecommendationActionsProps = {
  status: RecommendationStatus;
  onMove: (status: "open" | "in_progress") => void;
  onOpenDialog: (dialog: "close" | "reopen") => void;
};

export function RecommendationActions({
  status,
  onMove,
  onOpenDialog,
}: RecommendationActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();

  if (status === "closed") {
    return (
      <>
        <Button
          label={t("recommendations.close.editTitle")}
          variant="tonal"
          size="large"
          onPress={() => onOpenDialog("close")}
        />
        <Button
          label={t("recommendations.reopen.action")}
          icon="RotateLeft"
          variant="tonal"
          size="large"
          onPress={() => onOpenDialog("reopen")}
        />
      </>
    );
  }

  // Short labels keep both buttons on one line of a phone.
  const nextStatus = status === "open" ? "in_progress" : "open";
  const moveLabel = t(`recommendations.move.${nextStatus}.label`);
  const closeLabel = t("recommendations.close.action");
  return (
    <>
      <Button
        label={isCompact ? t(`recommendations.move.${nextStatus}.shortLabel`) : moveLabel}
        accessibilityLabel={moveLabel}
        variant="tonal"
        size="large"
        onPress={() => onMove(nextStatus)}
      />
      <Button
        label={isCompact ? t("common.close") : closeLabel}
        accessibilityLabel={closeLabel}
        icon="TickCircle"
        size="large"
        onPress={() => onOpenDialog("close")}
      />
    </>
  );
}
