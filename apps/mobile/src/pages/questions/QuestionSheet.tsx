import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { createUpdateData } from "@hazroom/domain/mutations/updateData";
import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import { findCurrentSession } from "@hazroom/domain/sessions";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object, string } from "yup";
import { FormNodeField, FormTextField } from "../../components/form/fields";
import { FormError } from "../../components/form/FormError";
import { FormSheet } from "../../components/form/FormSheet";
import { createTextSchema } from "../../components/form/validation";
import type { StudyView } from "../../domain/StudyView";
import { useDependencies } from "../../hooks/useDependencies";
import { useMembers } from "../../hooks/useMembers";
import { useSubmitEdit } from "../records/useSubmitEdit";
import { RaiserField, type RaiserValues } from "./RaiserField";
import { listRaiserOptions, OTHER_RAISER_KEY, type Raiser } from "./raisers";

type QuestionSheetProps = {
  snapshot: StudyView;
  /** The question to correct. Without it, the sheet parks a new one. */
  question?: ParkedQuestion;
  onParked?: (questionId: string) => void;
  onClose: () => void;
};

type QuestionValues = RaiserValues & { text: string; node: string | null };

export function QuestionSheet({
  snapshot,
  question,
  onParked,
  onClose,
}: QuestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { study, sessions, attendances } = snapshot;
  const { generateId } = useDependencies();
  const { activeMembers } = useMembers();
  const submitEdit = useSubmitEdit(study.id);
  const [shownQuestion] = useState(question);
  const raisers = useMemo(
    () => listRaiserOptions({ sessions, attendances }, activeMembers),
    [sessions, attendances, activeMembers],
  );

  function getInitialValues(): QuestionValues {
    if (!shownQuestion) return { text: "", raiserKey: null, raiserName: "", node: null };
    const { text, node, raisedBy, raisedByName } = shownQuestion;
    const namesakes = raisers.filter((raiser) => raiser.raisedByName === raisedByName);
    const raiser = namesakes.find((namesake) => namesake.raisedBy === raisedBy) ?? namesakes[0];
    return raiser
      ? { text, raiserKey: raiser.key, raiserName: "", node }
      : { text, raiserKey: OTHER_RAISER_KEY, raiserName: raisedByName, node };
  }

  function resolveRaiser({ raiserKey, raiserName }: RaiserValues): Raiser {
    if (raiserKey === OTHER_RAISER_KEY) return { raisedBy: null, raisedByName: raiserName };
    const raiser = raisers.find(({ key }) => key === raiserKey);
    if (!raiser) throw new FormError(t("questions.raiser.required"), "raiserKey");
    return { raisedBy: raiser.raisedBy, raisedByName: raiser.raisedByName };
  }

  async function saveQuestion(
    values: QuestionValues,
    initialValues: QuestionValues,
  ): Promise<void> {
    const { text, node, raiserKey, raiserName } = values;
    if (shownQuestion) {
      const isRaiserChanged =
        raiserKey !== initialValues.raiserKey || raiserName !== initialValues.raiserName;
      const data = createUpdateData(shownQuestion, {
        text,
        node,
        ...(isRaiserChanged && resolveRaiser(values)),
      });
      if (data) await submitEdit({ type: "question.update", data });
      return;
    }
    const questionId = generateId();
    const sessionId = findCurrentSession(sessions)?.id;
    await submitEdit({
      type: "question.park",
      data: { questionId, sessionId, text, node, ...resolveRaiser(values) },
    });
    onParked?.(questionId);
  }

  return (
    <FormSheet
      title={t(question ? "questions.correct.action" : "questions.park.action")}
      subtitle={question && t("questions.correct.hint")}
      submitLabel={t(question ? "questions.correct.save" : "questions.park.save")}
      submitIcon="TickCircle"
      draftKey={question ? `question.update:${question.id}` : `question.park:${study.id}`}
      initialValues={getInitialValues()}
      validationSchema={object({
        text: createTextSchema(TEXT_LIMITS.medium, t("questions.park.textRequired")),
        raiserKey: string().required(t("questions.raiser.required")),
        raiserName: string().when("raiserKey", {
          is: OTHER_RAISER_KEY,
          then: () => createTextSchema(TEXT_LIMITS.short, t("questions.raiser.nameRequired")),
        }),
      })}
      onSubmit={saveQuestion}
      onClose={onClose}
    >
      <FormTextField
        name="text"
        label={t("questions.park.text")}
        placeholder={t("questions.park.textPlaceholder")}
        isMultiline
        autoFocus
      />
      <RaiserField raisers={raisers} />
      <FormNodeField name="node" nodes={study.nodes} />
    </FormSheet>
  );
}
