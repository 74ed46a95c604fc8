import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { useApiClient } from "../../hooks/useApiClient";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CopyableValue } from "../../components/CopyableValue";

export type ApiKeySecret = { name: string; secret: string };

export function ApiKeySecretDialog({
  name,
  secret,
  onClose,
}: ApiKeySecret & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { baseUrl } = useApiClient();
  const { workspace } = useWorkspace();
  return (
    <Dialog
      icon="Key"
      title={t("settings.apiKeys.secretTitle")}
      subtitle={t("settings.apiKeys.secretMessage", { name })}
      onClose={onClose}
      actions={<Button label={t("common.done")} size="large" isFlexible onPress={onClose} />}
    >
      <CopyableValue label={t("settings.apiKeys.secret")} value={secret} />
      <CopyableValue label={t("settings.apiKeys.serverAddress")} value={baseUrl} />
      <CopyableValue label={t("plan.workspaceId")} value={workspace.id} />
    </Dialog>
  );
}
