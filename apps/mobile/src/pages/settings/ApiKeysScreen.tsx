import type { ApiKey } from "@hazroom/domain/schemas/workspace";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { SearchableList } from "../../components/SearchableList";
import { useApiClient } from "../../hooks/useApiClient";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getApiKeysQueryOptions } from "../../services/accountQueries";
import { ApiKeyRow } from "./ApiKeyRow";
import { type ApiKeySecret, ApiKeySecretDialog } from "./ApiKeySecretDialog";
import { NewApiKeySheet } from "./NewApiKeySheet";

export function ApiKeysScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace, isAdmin } = useWorkspace();
  return (
    <Screen
      title={t("settings.apiKeys.title")}
      subtitle={workspace.name}
      isScrollable
      maxWidth={720}
    >
      {isAdmin ? (
        <ApiKeyList workspaceId={workspace.id} />
      ) : (
        <EmptyState icon="Lock" title={t("settings.apiKeys.adminOnly")} />
      )}
    </Screen>
  );
}

function getApiKeySearchFields({ name, createdByName }: ApiKey): string[] {
  return [name, createdByName];
}

function ApiKeyList({ workspaceId }: { workspaceId: string }): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const query = useQuery(getApiKeysQueryOptions(apiClient, workspaceId));
  const [isCreating, setIsCreating] = useState(false);
  const [createdKey, setCreatedKey] = useState<ApiKeySecret | null>(null);
  const createButton = (
    <Button
      label={t("settings.apiKeys.new")}
      icon="Add"
      variant="primary"
      size="large"
      onPress={() => setIsCreating(true)}
    />
  );

  return (
    <>
      <Notice icon="Shield" message={t("settings.apiKeys.scope")} />
      <QueryState query={query}>
        {(apiKeys) =>
          apiKeys.length === 0 ? (
            <EmptyState
              icon="Key"
              title={t("settings.apiKeys.emptyTitle")}
              message={t("settings.apiKeys.emptyMessage")}
            >
              {createButton}
            </EmptyState>
          ) : (
            <>
              <SearchableList
                searchLabel={t("settings.apiKeys.search")}
                items={apiKeys}
                getSearchFields={getApiKeySearchFields}
                renderItem={(apiKey) => <ApiKeyRow apiKey={apiKey} />}
              />
              {createButton}
            </>
          )
        }
      </QueryState>
      {isCreating && (
        <NewApiKeySheet onCreated={setCreatedKey} onClose={() => setIsCreating(false)} />
      )}
      {createdKey && !isCreating && (
        <ApiKeySecretDialog {...createdKey} onClose={() => setCreatedKey(null)} />
      )}
    </>
  );
}
