import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { isClosedNoteRequired } from "@hazroom/domain/recommendations";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormTextField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import {
  createOptionalTextSchema,
  createTextSchema,
  toNullableText,
} from "../../components/form/validation";
import { playSuccessHaptic } from "../../components/haptics";
import { RadioGroup } from "../../components/RadioGroup";
import { EvidencePhotos } from "../photos/EvidencePhotos";
import { useEditRecommendation, type RecommendationSheetProps } from "./useEditRecommendation";

type CloseValues = Pick<Recommendation, "outcome" | "photoIds"> & { closedNote: string };

const OUTCOMES = [
  { value: "implemented", icon: "TickSquare" },
  { value: "alternative", icon: "Refresh" },
  { value: "declined", icon: "Forbidden2" },
] as const;

/** Closes a recommendation, or corrects the outcome of a closed one. */
export function CloseRecommendationSheet({
  recommendation,
  onClose,
}: RecommendationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shown, saveChanges } = useEditRecommendation(recommendation);
  const isClosed = shown.status === "closed";

  async function closeRecommendation({ closedNote, ...values }: CloseValues): Promise<void> {
    await saveChanges({ status: "closed", closedNote: toNullableText(closedNote), ...values });
    playSuccessHaptic();
  }

  return (
    <FormSheet<CloseValues>
      title={t(isClosed ? "recommendations.close.editTitle" : "recommendations.close.title")}
      subtitle={t("recommendations.close.hint")}
      submitLabel={t(
        isClosed ? "recommendations.close.saveOutcome" : "recommendations.close.action",
      )}
      submitIcon="TickCircle"
      draftKey={`recommendation.close:${shown.id}`}
      initialValues={{
        outcome: shown.outcome,
        closedNote: shown.closedNote ?? "",
        photoIds: shown.photoIds,
      }}
      validationSchema={object({
        closedNote: createOptionalTextSchema(TEXT_LIMITS.long).when("outcome", {
          is: isClosedNoteRequired,
          then: () => createTextSchema(TEXT_LIMITS.long, t("recommendations.close.noteRequired")),
        }),
      })}
      onSubmit={closeRecommendation}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <RadioGroup
            label={t("recommendations.close.outcome")}
            options={OUTCOMES.map(({ value, icon }) => ({
              value,
              icon,
              label: t(`recommendations.close.outcomes.${value}`),
              description: t(`recommendations.close.outcomeHints.${value}`),
            }))}
            value={values.outcome}
            onChange={(outcome) =>
              void setFieldValue("outcome", outcome === values.outcome ? null : outcome)
            }
            isOptional
          />
          <FormTextField
            name="closedNote"
            label={t("recommendations.close.note")}
            placeholder={t("recommendations.close.notePlaceholder")}
            isOptional={!isClosedNoteRequired(values.outcome)}
            isMultiline
          />
          <EvidencePhotos
            studyId={shown.studyId}
            photoIds={values.photoIds}
            onChange={(photoIds) => setFieldValue("photoIds", photoIds)}
          />
        </>
      )}
    </FormSheet>
  );
}
