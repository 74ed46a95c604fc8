import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { isReasonRequired } from "@hazroom/domain/recommendations";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { lazy, object, string } from "yup";
import { FormTextField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import { createTextSchema } from "../../components/form/validation";
import { useEditRecommendation, type RecommendationSheetProps } from "./useEditRecommendation";

type ReasonedEditSheetProps = RecommendationSheetProps & {
  kind: "reword" | "dueDate";
  /** Form fields for any of `text`, `node` and `dueDate`. */
  children: ReactNode;
};

type EditValues = Pick<Recommendation, "text" | "node" | "dueDate"> & { reason: string };

/** Edits the wording or the due date, and asks for a reason once the change needs one. */
export function ReasonedEditSheet({
  recommendation,
  kind,
  children,
  onClose,
}: ReasonedEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shown, saveChanges } = useEditRecommendation(recommendation);

  // Formik gives the schema undefined for an empty string.
  const needsReason = ({ text = "", dueDate = null }: Partial<EditValues>): boolean =>
    isReasonRequired(shown, { status: shown.status, text: text.trim(), dueDate });

  return (
    <FormSheet<EditValues>
      title={t(`recommendations.${kind}.title`)}
      subtitle={t(`recommendations.${kind}.hint`)}
      submitLabel={t(`recommendations.${kind}.save`)}
      submitIcon="TickCircle"
      draftKey={`recommendation.${kind}:${shown.id}`}
      initialValues={{ text: shown.text, node: shown.node, dueDate: shown.dueDate, reason: "" }}
      validationSchema={lazy((values: Partial<EditValues>) =>
        object({
          text: createTextSchema(TEXT_LIMITS.long, t("recommendations.textRequired")),
          reason: needsReason(values)
            ? createTextSchema(TEXT_LIMITS.medium, t(`recommendations.${kind}.reasonRequired`))
            : string(),
        }),
      )}
      onSubmit={({ reason, ...changes }) =>
        saveChanges(changes, needsReason(changes) ? reason : undefined)
      }
      onClose={onClose}
    >
      {({ values }) => (
        <>
          {children}
          {needsReason(values) && (
            <FormTextField
              name="reason"
              label={t("common.reason")}
              placeholder={t(`recommendations.${kind}.reasonPlaceholder`)}
              isMultiline
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
