import { MAX_IMPORT_BYTES, TEXT_LIMITS } from "@hazroom/domain/limits";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { ImportResult, SuggestionSource } from "@hazroom/domain/schemas/suggestionRequests";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { hasErrorCode } from "../../../api/ApiError";
import { FormError } from "../../../components/form/FormError";
import { FormSheet } from "../../../components/form/FormSheet";
import { createTextSchema } from "../../../components/form/validation";
import { showToast } from "../../../components/toast";
import type { PickedDocument } from "../../../domain/DocumentPicker";
import { useApiClient } from "../../../hooks/useApiClient";
import { useRefreshStudy } from "../../../hooks/useRefreshStudy";
import { importSuggestions } from "../../../services/documentUploads";
import { createDocumentSchema, DocumentField } from "../DocumentField";
import { formatModel } from "../suggestionText";
import { ImportIssueList, type ImportRefusal } from "./ImportIssueList";
import { ImportPreviewDialog } from "./ImportPreviewDialog";
import { ModelFields } from "./ModelFields";
import { TemplateActions } from "./TemplateActions";

type ImportFlowProps = { snapshot: StudySnapshot; onImported: () => void; onClose: () => void };

const EXTENSIONS = [".csv", ".tsv", ".txt", ".xlsx", ".json"];

/** Asks for a file and its model, previews a dry run, and then imports the same file. */
export function ImportFlow({
  snapshot: { study, suggestions },
  onImported,
  onClose,
}: ImportFlowProps): ReactNode {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const refreshStudy = useRefreshStudy();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const [source, setSource] = useState<SuggestionSource>({ modelName: "", modelVersion: "" });
  const [progress, setProgress] = useState(0);
  const [refusal, setRefusal] = useState<ImportRefusal | null>(null);
  const [preview, setPreview] = useState<ImportResult | null>(null);
  // The form also closes after a successful submission, which must not end the flow.
  const isAdvancingRef = useRef(false);
  const upload = document && { studyId: study.id, document, onProgress: setProgress };

  async function requestPreview(fields: SuggestionSource): Promise<void> {
    if (upload === null) return;
    try {
      setPreview(await importSuggestions(apiClient, { ...upload, fields, isDryRun: true }));
      setSource(fields);
      isAdvancingRef.current = true;
    } catch (error) {
      if (!hasErrorCode(error, "invalid_import")) throw error;
      const details = error.details as ImportRefusal;
      setRefusal(details);
      throw new FormError(t("suggestions.import.refused", { count: details.issueCount }));
    }
  }

  function closeForm(): void {
    if (!isAdvancingRef.current) onClose();
    isAdvancingRef.current = false;
  }

  if (upload && preview) {
    const confirmImport = async (): Promise<void> => {
      await importSuggestions(apiClient, { ...upload, fields: source, isDryRun: false });
      await refreshStudy(study.id);
      showToast({
        icon: "Cpu",
        title: t("suggestions.import.imported", { count: preview.suggestions.length }),
        message: t("suggestions.import.importedMessage"),
      });
      onImported();
      onClose();
    };
    return (
      <ImportPreviewDialog
        subtitle={`${upload.document.name} · ${formatModel(source)}`}
        preview={preview}
        onConfirm={confirmImport}
        onBack={() => setPreview(null)}
      />
    );
  }

  return (
    <FormSheet
      title={t("suggestions.import.action")}
      subtitle={t("suggestions.import.message")}
      submitLabel={t("suggestions.import.preview")}
      draftKey={`suggestion.import:${study.id}`}
      initialValues={source}
      validationSchema={object({
        document: createDocumentSchema(document),
        modelName: createTextSchema(TEXT_LIMITS.short, t("suggestions.import.modelNameRequired")),
        modelVersion: createTextSchema(
          TEXT_LIMITS.short,
          t("suggestions.import.modelVersionRequired"),
        ),
      })}
      onSubmit={requestPreview}
      onClose={closeForm}
    >
      <DocumentField
        placeholder={t("suggestions.import.filePlaceholder")}
        extensions={EXTENSIONS}
        maxByteCount={MAX_IMPORT_BYTES}
        document={document}
        onChange={(picked) => {
          setDocument(picked);
          setRefusal(null);
        }}
        progress={progress}
      />
      {refusal && <ImportIssueList {...refusal} />}
      <ModelFields suggestions={suggestions} />
      <TemplateActions nodes={study.nodes} />
    </FormSheet>
  );
}
