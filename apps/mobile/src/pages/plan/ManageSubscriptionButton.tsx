import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Hint } from "../../components/Hint";
import { showErrorToast } from "../../components/toast";
import { useDependencies } from "../../hooks/useDependencies";
import { useWorkspace } from "../../hooks/useWorkspace";

export function ManageSubscriptionButton({
  onNoBillingPage,
}: {
  onNoBillingPage: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { billingService } = useDependencies();
  const { workspace, isAdmin } = useWorkspace();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const { manageUrl } = await billingService.getEntitlement(workspace.id);
      if (manageUrl === null) onNoBillingPage();
      else await billingService.openManage();
    },
    onError: (error) => showErrorToast(error, t("plan.manageFailed")),
  });

  if (!isAdmin) return <Hint message={t("plan.adminOnly")} />;
  return (
    <Button
      label={t("plan.manage")}
      icon="ExportSquare"
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
