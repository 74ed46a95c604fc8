import { canCreateStudy } from "@hazroom/domain/plans";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { FloatingActionButton } from "../../components/FloatingActionButton";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useLayout } from "../../theme/useLayout";
import { PlanNotice } from "../plan/PlanNotice";
import { NewStudySheet } from "./NewStudySheet";

/** The plus control. At the plan's limit it stays tappable and explains the limit. */
export function NewStudyButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const entitlement = useEntitlement();
  const [dialog, setDialog] = useState<"form" | "planNotice" | null>(null);

  const openDialog = (): void => setDialog(canCreateStudy(entitlement) ? "form" : "planNotice");
  const closeDialog = (): void => setDialog(null);

  return (
    <>
      {isFloating ? (
        <FloatingActionButton
          icon="Add"
          label={t("studies.newStudy")}
          isLabelVisible={!isCompact}
          onPress={openDialog}
        />
      ) : (
        <Button
          icon="Add"
          label={t("studies.createFirst")}
          variant="primary"
          size="large"
          onPress={openDialog}
        />
      )}
      {dialog === "form" && <NewStudySheet onClose={closeDialog} />}
      {dialog === "planNotice" && <PlanNotice reason="study" onClose={closeDialog} />}
    </>
  );
}
