import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormTextField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import { createTextSchema } from "../../components/form/validation";
import { useAddComment } from "./useAddComment";

/** What users call a comment on a session, a question and a recommendation. */
export type CommentKind = "addendum" | "followUp" | "progressNote";

type CommentSheetProps = {
  studyId: string;
  targetId: string;
  kind: CommentKind;
  onClose: () => void;
};

export function CommentSheet({ studyId, targetId, kind, onClose }: CommentSheetProps): ReactNode {
  const { t } = useTranslation();
  const addComment = useAddComment(studyId, targetId);
  return (
    <FormSheet
      title={t(`comments.${kind}.add`)}
      subtitle={t("comments.permanence")}
      submitLabel={t(`comments.${kind}.save`)}
      submitIcon="TickCircle"
      draftKey={`comment.add:${targetId}`}
      initialValues={{ text: "" }}
      validationSchema={object({
        text: createTextSchema(TEXT_LIMITS.long, t("comments.textRequired")),
      })}
      onSubmit={({ text }) => addComment(text)}
      onClose={onClose}
    >
      <FormTextField
        name="text"
        label={t(`comments.${kind}.label`)}
        placeholder={t(`comments.${kind}.placeholder`)}
        isMultiline
        autoFocus
      />
    </FormSheet>
  );
}
