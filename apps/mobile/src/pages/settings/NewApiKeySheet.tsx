import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormTextField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import { createTextSchema } from "../../components/form/validation";
import { useDependencies } from "../../hooks/useDependencies";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { useWorkspace } from "../../hooks/useWorkspace";
import { createApiKey, revokeApiKey } from "../../services/apiKeys";
import type { ApiKeySecret } from "./ApiKeySecretDialog";

type NewApiKeySheetProps = { onCreated: (apiKey: ApiKeySecret) => void; onClose: () => void };

export function NewApiKeySheet({ onCreated, onClose }: NewApiKeySheetProps): ReactElement {
  const { t } = useTranslation();
  const { apiClient, generateId } = useDependencies();
  const { workspace } = useWorkspace();
  const refreshWorkspace = useRefreshWorkspace();
  const requestId = useRef<string | null>(null);

  async function submitKey({ name }: { name: string }): Promise<void> {
    requestId.current ??= generateId();
    const { id, secret } = await createApiKey(apiClient, workspace.id, {
      id: requestId.current,
      name,
    });
    if (secret === null) {
      // A replay: an earlier response was lost, and with it the only copy of that key's secret.
      await revokeApiKey(apiClient, id);
      requestId.current = null;
      return submitKey({ name });
    }
    void refreshWorkspace();
    onCreated({ name, secret });
  }

  return (
    <FormSheet
      title={t("settings.apiKeys.new")}
      submitLabel={t("settings.apiKeys.create")}
      draftKey={`apiKey.create:${workspace.id}`}
      initialValues={{ name: "" }}
      validationSchema={object({
        name: createTextSchema(TEXT_LIMITS.short, t("settings.apiKeys.nameRequired")),
      })}
      onSubmit={submitKey}
      onClose={onClose}
    >
      <FormTextField
        name="name"
        label={t("settings.apiKeys.name")}
        hint={t("settings.apiKeys.nameHint")}
        autoFocus
        submitsOnEnter
      />
    </FormSheet>
  );
}
