import type { ApiKey } from "@hazroom/domain/schemas/workspace";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { useApiClient } from "../../hooks/useApiClient";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { formatShortDate } from "../../i18n/formatDate";
import { revokeApiKey } from "../../services/apiKeys";

export function ApiKeyRow({ apiKey }: { apiKey: ApiKey }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const refreshWorkspace = useRefreshWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = apiKey;

  return (
    <>
      <ListItem
        leading={<IconContainer icon="Key" />}
        title={name}
        subtitle={t("settings.apiKeys.createdBy", {
          name: apiKey.createdByName,
          date: formatShortDate(apiKey.createdAt),
        })}
        trailing={
          <Button
            label={t("settings.apiKeys.revoke")}
            accessibilityLabel={t("settings.apiKeys.revokeLabel", { name })}
            variant="tonal"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("settings.apiKeys.revokeTitle", { name })}
          message={t("settings.apiKeys.revokeMessage")}
          confirmLabel={t("settings.apiKeys.revoke")}
          isDestructive
          onConfirm={() => revokeApiKey(apiClient, apiKey.id).then(refreshWorkspace)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
