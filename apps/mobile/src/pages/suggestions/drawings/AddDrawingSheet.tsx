import { MAX_DRAWING_BYTES, TEXT_LIMITS } from "@hazroom/domain/limits";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { formatDrawingRef, isSameRevision } from "@hazroom/domain/suggestions/drawingLookup";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { hasErrorCode } from "../../../api/ApiError";
import { FormTextField } from "../../../components/form/fields";
import { FormError } from "../../../components/form/FormError";
import { FormSheet } from "../../../components/form/FormSheet";
import { createOptionalTextSchema, createTextSchema } from "../../../components/form/validation";
import { Notice } from "../../../components/Notice";
import { showToast } from "../../../components/toast";
import type { PickedDocument } from "../../../domain/DocumentPicker";
import { useDependencies } from "../../../hooks/useDependencies";
import { useRefreshStudy } from "../../../hooks/useRefreshStudy";
import { addDrawing } from "../../../services/documentUploads";
import { createDocumentSchema, DocumentField } from "../DocumentField";

type AddDrawingSheetProps = { snapshot: StudySnapshot; onClose: () => void };

const EXTENSIONS = [".png", ".jpg", ".jpeg", ".pdf"];
const INITIAL_VALUES = { page: "", reference: "", revision: "", title: "" };

export function AddDrawingSheet({
  snapshot: { study, drawings },
  onClose,
}: AddDrawingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { apiClient, generateId } = useDependencies();
  const refreshStudy = useRefreshStudy();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const [progress, setProgress] = useState(0);
  const attemptRef = useRef<{ id: string; document: PickedDocument; valuesJson: string }>(null);

  async function uploadDrawing(values: typeof INITIAL_VALUES): Promise<void> {
    if (document === null) return;
    // Only an unchanged retry keeps its id: a replay would ignore corrected values.
    const valuesJson = JSON.stringify(values);
    if (attemptRef.current?.document !== document || attemptRef.current.valuesJson !== valuesJson) {
      attemptRef.current = { id: generateId(), document, valuesJson };
    }
    const fields = { ...values, id: attemptRef.current.id };
    try {
      await addDrawing(apiClient, { studyId: study.id, document, fields, onProgress: setProgress });
    } catch (error) {
      const pageCount = hasErrorCode(error, "invalid_image") && error.details?.pageCount;
      if (typeof pageCount !== "number") throw error;
      throw new FormError(t("suggestions.drawings.pageRequired", { pageCount }), "page");
    }
    await refreshStudy(study.id);
    showToast({
      icon: "DocumentText",
      title: t("suggestions.drawings.added", { reference: formatDrawingRef(values) }),
    });
  }

  return (
    <FormSheet
      title={t("suggestions.drawings.add")}
      submitLabel={t("suggestions.drawings.add")}
      draftKey={`drawing.add:${study.id}`}
      initialValues={INITIAL_VALUES}
      validationSchema={object({
        document: createDocumentSchema(document),
        page: string().matches(/^[1-9]\d*$/, t("suggestions.drawings.pageInvalid")),
        reference: createTextSchema(TEXT_LIMITS.short, t("suggestions.drawings.referenceRequired")),
        revision: createTextSchema(TEXT_LIMITS.short, t("suggestions.drawings.revisionRequired")),
        title: createOptionalTextSchema(TEXT_LIMITS.short),
      })}
      onSubmit={uploadDrawing}
      onClose={onClose}
    >
      {({ values, errors, isSubmitting }) => (
        <>
          <DocumentField
            placeholder={t("suggestions.drawings.filePlaceholder")}
            extensions={EXTENSIONS}
            maxByteCount={MAX_DRAWING_BYTES}
            document={document}
            onChange={setDocument}
            progress={progress}
          />
          {(/\.pdf$/i.test(document?.name ?? "") || Boolean(values.page || errors.page)) && (
            <FormTextField
              name="page"
              label={t("suggestions.drawings.page")}
              hint={t("suggestions.drawings.pageHint")}
              inputMode="numeric"
            />
          )}
          <FormTextField
            name="reference"
            label={t("suggestions.drawings.reference")}
            hint={t("suggestions.drawings.referenceHint")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField
            name="revision"
            label={t("suggestions.drawings.revision")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormTextField name="title" label={t("suggestions.drawings.drawingTitle")} isOptional />
          {!isSubmitting && drawings.some((drawing) => isSameRevision(drawing, values)) && (
            <Notice message={t("suggestions.drawings.replaces")} />
          )}
        </>
      )}
    </FormSheet>
  );
}
