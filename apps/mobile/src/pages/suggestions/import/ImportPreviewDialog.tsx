import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { ImportResult } from "@hazroom/domain/schemas/suggestionRequests";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Hint } from "../../../components/Hint";
import { Notice } from "../../../components/Notice";
import { RecordList } from "../../../components/RecordList";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { SuggestionSummary } from "../SuggestionSummary";

type ImportPreviewDialogProps = {
  subtitle: string;
  preview: ImportResult;
  onConfirm: () => Promise<void>;
  onBack: () => void;
};

function renderSuggestion(suggestion: Suggestion): ReactNode {
  return <SuggestionSummary suggestion={suggestion} source="basis" />;
}

export function ImportPreviewDialog({
  subtitle,
  preview: { suggestions, duplicateCount, ignoredColumns },
  onConfirm,
  onBack,
}: ImportPreviewDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm });
  const backButton = (
    <Button
      label={t("common.back")}
      variant="tonal"
      size="large"
      isFlexible
      isDisabled={isPending}
      onPress={onBack}
    />
  );

  if (suggestions.length === 0) {
    return (
      <Dialog
        icon="Copy"
        title={t("suggestions.import.nothingNew")}
        subtitle={t("suggestions.import.nothingNewMessage")}
        onClose={onBack}
        actions={backButton}
      />
    );
  }
  return (
    <Dialog
      title={t("suggestions.import.previewTitle")}
      subtitle={subtitle}
      isWide
      isScrollable={false}
      onClose={() => {
        if (!isPending) onBack();
      }}
      notice={error && <Notice tone="error" message={getErrorMessage(error)} />}
      actions={
        <>
          {backButton}
          <Button
            label={t("suggestions.import.confirm", { count: suggestions.length })}
            size="large"
            isLoading={isPending}
            onPress={mutate}
            style={styles.confirm}
          />
        </>
      }
    >
      <RecordList
        label={t("suggestions.import.previewList")}
        items={suggestions}
        renderItem={renderSuggestion}
        isNested
        header={
          <>
            {duplicateCount > 0 && (
              <Hint
                icon="Copy"
                message={t("suggestions.import.duplicates", { count: duplicateCount })}
              />
            )}
            {ignoredColumns.length > 0 && (
              <Hint
                message={t("suggestions.import.ignoredColumns", {
                  columns: ignoredColumns.join(", "),
                })}
              />
            )}
          </>
        }
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ confirm: { flexGrow: 2 } });
