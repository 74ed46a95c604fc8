import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormNodeField, FormTextField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import { createTextSchema } from "../../components/form/validation";
import type { StudyView } from "../../domain/StudyView";
import { useDependencies } from "../../hooks/useDependencies";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import { TileRow } from "../records/TileRow";
import { DueDateField } from "./DueDateField";
import { OwnerField } from "./OwnerField";
import { NO_OWNER, type Owner } from "./owners";

type AddRecommendationSheetProps = {
  snapshot: StudyView;
  sourceQuestion?: ParkedQuestion;
  onAdded?: (recommendationId: string) => void;
  onClose: () => void;
};

type AddValues = { text: string; node: string | null; owner: Owner; dueDate: string | null };

export function AddRecommendationSheet({
  snapshot,
  sourceQuestion,
  onAdded,
  onClose,
}: AddRecommendationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { study, recommendations } = snapshot;
  const { generateId } = useDependencies();
  const enqueueMutation = useEnqueueMutation(study.id);

  async function addRecommendation({ owner, ...fields }: AddValues): Promise<void> {
    const recommendationId = generateId();
    await enqueueMutation({
      type: "recommendation.add",
      data: { recommendationId, ...fields, ...owner, sourceQuestionId: sourceQuestion?.id },
    });
    onAdded?.(recommendationId);
  }

  return (
    <FormSheet<AddValues>
      title={t("recommendations.add.title")}
      subtitle={sourceQuestion && t("recommendations.add.fromQuestion")}
      submitLabel={t("recommendations.add.save")}
      submitIcon="TickCircle"
      draftKey={`recommendation.add:${sourceQuestion?.id ?? study.id}`}
      initialValues={{
        text: sourceQuestion?.text ?? "",
        node: sourceQuestion?.node ?? null,
        owner: NO_OWNER,
        dueDate: null,
      }}
      validationSchema={object({
        text: createTextSchema(TEXT_LIMITS.long, t("recommendations.textRequired")),
      })}
      onSubmit={addRecommendation}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormTextField
            name="text"
            label={t("recommendations.text")}
            placeholder={t("recommendations.textPlaceholder")}
            isMultiline
            autoFocus
          />
          <TileRow>
            <OwnerField
              recommendations={recommendations}
              value={values.owner}
              onChange={(owner) => void setFieldValue("owner", owner)}
              isOptional
            />
            <FormNodeField name="node" nodes={study.nodes} />
          </TileRow>
          <DueDateField />
        </>
      )}
    </FormSheet>
  );
}
