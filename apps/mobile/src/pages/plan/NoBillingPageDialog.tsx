import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { CopyableValue } from "../../components/CopyableValue";
import { Dialog } from "../../components/Dialog";
import { useWorkspace } from "../../hooks/useWorkspace";

export function NoBillingPageDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  return (
    <Dialog
      icon="Crown"
      title={t("plan.operatorTitle")}
      subtitle={t("plan.operatorMessage")}
      onClose={onClose}
      actions={<Button label={t("common.done")} size="large" isFlexible onPress={onClose} />}
    >
      <CopyableValue label={t("plan.workspaceId")} value={workspace.id} />
    </Dialog>
  );
}
