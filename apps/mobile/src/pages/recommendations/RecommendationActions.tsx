import type { RecommendationStatus } from "@hazroom/domain/schemas/recommendation";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useLayout } from "../../theme/useLayout";

type RecommendationActionsProps = {
  status: RecommendationStatus;
  onMove: (status: "open" | "in_progress") => void;
  onOpenDialog: (dialog: "close" | "reopen") => void;
};

/** The move button reverses after a tap, so a double tap would otherwise undo the move. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export function RecommendationActions({
  status,
  onMove,
  onOpenDialog,
}: RecommendationActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [isMoveBlocked, setIsMoveBlocked] = useState(false);

  useEffect(() => {
    if (!isMoveBlocked) return;
    const timer = setTimeout(() => setIsMoveBlocked(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isMoveBlocked]);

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
          icon={isCompact ? undefined : "RotateLeft"}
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
        isDisabled={isMoveBlocked}
        onPress={() => {
          setIsMoveBlocked(true);
          onMove(nextStatus);
        }}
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
