import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import { useFormikContext } from "formik";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { Column } from "../../components/Column";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { FormTextField } from "../../components/form/fields";
import { FormErrorNotice } from "../../components/form/FormErrorNotice";
import { FormSubmitButton } from "../../components/form/FormSubmitButton";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { SectionLabel } from "../../components/SectionLabel";
import { Text } from "../../components/Text";
import { useToday } from "../../hooks/useToday";
import { formatDateTimeInSentence } from "../../i18n/formatDate";

type AnswerSectionProps = { question: ParkedQuestion; isReadOnly: boolean };

/** The answer, or its field. Text typed before someone else's answer arrived stays editable. */
export function AnswerSection({ question, isReadOnly }: AnswerSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setValues } = useFormikContext<{ answer: string }>();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { answer, answeredAt } = question;
  const name = question.answeredByName ?? "";
  const hasUnsavedText =
    !isReadOnly && answer !== null && !["", answer].includes(values.answer.trim());

  return (
    <>
      {answeredAt !== null && (
        <Column gap={6}>
          <SectionLabel label={t("questions.answer.label")} />
          <Card variant="outlined">
            <Text selectable>{answer}</Text>
            <Hint
              icon="TickCircle"
              message={t("questions.answer.answeredBy", {
                name,
                time: formatDateTimeInSentence(answeredAt, today),
              })}
            />
          </Card>
        </Column>
      )}
      {hasUnsavedText && <Notice message={t("questions.answer.conflict", { name })} />}
      {(hasUnsavedText || (!isReadOnly && answer === null)) && (
        <FormTextField
          name="answer"
          label={t(hasUnsavedText ? "questions.answer.unsaved" : "questions.answer.label")}
          placeholder={t("questions.answer.placeholder")}
          isMultiline
        />
      )}
      <FormErrorNotice />
      {hasUnsavedText && (
        <ButtonRow>
          <Button
            label={t("questions.answer.discard")}
            variant="tonal"
            onPress={() => setIsDiscarding(true)}
          />
          <FormSubmitButton label={t("questions.answer.addAsFollowUp")} size="medium" />
        </ButtonRow>
      )}
      {isDiscarding && (
        <ConfirmDialog
          icon="Trash"
          title={t("questions.answer.discardTitle")}
          confirmLabel={t("questions.answer.discard")}
          onConfirm={() => setValues({ answer: "" }, false)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
