import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ReasonDialog } from "../../../components/ReasonDialog";
import { showToast } from "../../../components/toast";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useDependencies } from "../../../hooks/useDependencies";
import { useRefreshStudy } from "../../../hooks/useRefreshStudy";
import { supersedeSuggestion } from "../../../services/suggestions";
import { SuggestionSummary } from "../SuggestionSummary";
import { formatSuggestionLabel } from "../suggestionText";

type RaiseAgainButtonProps = { suggestion: Suggestion; onRaised: (copyId: string) => void };

export function RaiseAgainButton({ suggestion, onRaised }: RaiseAgainButtonProps): ReactNode {
  const { t } = useTranslation();
  const { apiClient, generateId } = useDependencies();
  const { displayName } = useCurrentUser();
  const refreshStudy = useRefreshStudy();
  const [requestId, setRequestId] = useState<string | null>(null);

  async function raiseSuggestion(id: string, reason: string): Promise<void> {
    const copy = await supersedeSuggestion(apiClient, suggestion.id, { id, reason });
    await refreshStudy(suggestion.studyId);
    showToast({
      icon: "RotateLeft",
      title: t("suggestions.raise.raised", { label: formatSuggestionLabel(copy) }),
    });
    onRaised(copy.id);
  }

  return (
    <>
      <Button
        label={t("suggestions.raise.action")}
        icon="RotateLeft"
        variant="outlined"
        size="large"
        onPress={() => setRequestId(generateId())}
      />
      {requestId !== null && (
        <ReasonDialog
          title={t("suggestions.raise.title", { label: formatSuggestionLabel(suggestion) })}
          message={t("suggestions.raise.message", { name: displayName })}
          confirmLabel={t("suggestions.raise.action")}
          draftKey={`suggestion.raise:${suggestion.id}`}
          label={t("suggestions.decision.reason")}
          placeholder={t("suggestions.raise.placeholder")}
          requiredMessage={t("suggestions.raise.reasonRequired")}
          onConfirm={(reason) => raiseSuggestion(requestId, reason)}
          onClose={() => setRequestId(null)}
        >
          <SuggestionSummary suggestion={suggestion} />
        </ReasonDialog>
      )}
    </>
  );
}
