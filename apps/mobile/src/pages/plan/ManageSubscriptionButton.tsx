import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { Hint } from "../../components/Hint";
import { showErrorToast } from "../../components/toast";
import { useDependencies } from "../../hooks/useDependencies";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CopyableValue } from "../../components/CopyableValue";

export function ManageSubscriptionButton(): ReactElement {
  const { t } = useTranslation();
  const { billingService } = useDependencies();
  const { workspace, isAdmin } = useWorkspace();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const closeExplanation = (): void => setIsExplanationOpen(false);
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { manageUrl } = await billingService.getEntitlement(workspace.id);
      if (manageUrl === null) setIsExplanationOpen(true);
      else await billingService.openManage();
    },
    onError: (error) => showErrorToast(error, t("plan.manageFailed")),
  });

  if (!isAdmin) return <Hint message={t("plan.adminOnly")} />;
  return (
    <>
      <Button
        label={t("plan.manage")}
        icon="ExportSquare"
        isLoading={isPending}
        onPress={() => mutate()}
      />
      {isExplanationOpen && (
        <Dialog
          icon="Crown"
          title={t("plan.operatorTitle")}
          subtitle={t("plan.operatorMessage")}
          onClose={closeExplanation}
          actions={
            <Button label={t("common.done")} size="large" isFlexible onPress={closeExplanation} />
          }
        >
          <CopyableValue label={t("plan.workspaceId")} value={workspace.id} />
        </Dialog>
      )}
    </>
  );
}
