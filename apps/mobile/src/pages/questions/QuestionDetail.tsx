import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { hasPermission } from "@hazroom/domain/permissions";
import { compareRecordNumbers, formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import type { Session } from "@hazroom/domain/schemas/session";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { DetailPane } from "../../components/DetailPane";
import { Form } from "../../components/form/Form";
import { FormSubmitButton } from "../../components/form/FormSubmitButton";
import { createTextSchema } from "../../components/form/validation";
import { Hint } from "../../components/Hint";
import { IconButton } from "../../components/IconButton";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import type { StudyView } from "../../domain/StudyView";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { usePrincipal } from "../../hooks/usePrincipal";
import { useToday } from "../../hooks/useToday";
import { formatDateTimeInSentence } from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";
import { useLayout } from "../../theme/useLayout";
import { RecordHistory } from "../audit/RecordHistory";
import { CommentSection } from "../comments/CommentSection";
import { useAddComment } from "../comments/useAddComment";
import { AddRecommendationSheet } from "../recommendations/AddRecommendationSheet";
import { NodeTile } from "../records/NodeTile";
import { RecordHeading } from "../records/RecordHeading";
import { RecordTitle } from "../records/RecordTitle";
import { TileRow } from "../records/TileRow";
import { AnswerSection } from "./AnswerSection";
import { NodePhotos } from "./NodePhotos";
import { QuestionSheet } from "./QuestionSheet";

type QuestionDetailProps = { snapshot: StudyView; question: ParkedQuestion };

function describeSession(session: Session | undefined): string {
  if (!session) return i18n.t("questions.parkedOutside");
  const label = formatRecordLabel("session", session.number);
  return label
    ? i18n.t("questions.parkedIn", { session: label })
    : i18n.t("questions.parkedInUnnumbered");
}

export function QuestionDetail({ snapshot, question }: QuestionDetailProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { id, studyId, node, raisedByName } = question;
  const { displayName } = useCurrentUser();
  const principal = usePrincipal(snapshot);
  const enqueueMutation = useEnqueueMutation(studyId);
  const addComment = useAddComment(studyId, id);
  const openRecord = useOpenRecord();
  const [dialog, setDialog] = useState<"correct" | "recommend">();
  const closeDialog = (): void => setDialog(undefined);

  const isActive = snapshot.study.status === "active";
  const isOpen = question.state === "open";
  const isAnswerable = isActive && isOpen;
  const canCorrect = hasPermission(principal, "question.correct", question);
  const canRecommend = hasPermission(principal, "recommendation.add");
  const recommendations = snapshot.recommendations
    .filter(({ sourceQuestionId }) => sourceQuestionId === id)
    .sort(compareRecordNumbers);

  const saveAnswer = ({ answer }: { answer: string }): Promise<void> =>
    isOpen
      ? enqueueMutation({ type: "question.answer", data: { questionId: id, answer } })
      : addComment(answer);

  return (
    <Form
      draftKey={`question.answer:${id}`}
      initialValues={{ answer: "" }}
      validationSchema={object({
        answer: createTextSchema(TEXT_LIMITS.long, t("questions.answer.required")),
      })}
      onSubmit={saveAnswer}
    >
      <DetailPane
        actions={
          isAnswerable && <FormSubmitButton label={t("questions.answer.save")} icon="TickCircle" />
        }
        actionsNote={isAnswerable && <AnswererNote name={displayName} />}
      >
        <RecordHeading
          label={formatRecordLabel("question", question.number)}
          text={question.text}
          syncState={snapshot.syncStateById.get(id)}
          action={
            isAnswerable &&
            canCorrect && (
              <IconButton
                icon="Edit2"
                label={t("questions.correct.action")}
                variant="tonal"
                onPress={() => setDialog("correct")}
              />
            )
          }
        >
          <StatusBadge
            label={t(`questions.states.${question.state}`)}
            tone={isOpen ? "info" : "neutral"}
            icon={isOpen ? "RecordCircle" : "TickCircle"}
          />
          <Text variant="label">
            {describeSession(
              snapshot.sessions.find((session) => session.id === question.sessionId),
            )}
          </Text>
        </RecordHeading>
        <TileRow>
          <ListItem
            variant="inset"
            leading={<Avatar name={raisedByName} tone="strong" />}
            title={raisedByName}
            subtitle={t("questions.raisedAt", {
              time: formatDateTimeInSentence(question.raisedAt, today),
            })}
          />
          {node !== null && <NodeTile node={node} />}
        </TileRow>
        {node !== null && <NodePhotos snapshot={snapshot} node={node} />}
        <AnswerSection question={question} isReadOnly={!isActive} />
        {recommendations.map((recommendation) => (
          <ListItem
            key={recommendation.id}
            variant="inset"
            leading={<IconContainer icon="TaskSquare" tone="strong" />}
            subtitle={t("questions.recommendation.linked")}
            hasChevron
            onPress={() => openRecord(studyId, "Recommendations", recommendation.id)}
          >
            <RecordTitle
              label={formatRecordLabel("recommendation", recommendation.number)}
              text={recommendation.text}
            />
          </ListItem>
        ))}
        <CommentSection snapshot={snapshot} targetId={id} kind="followUp">
          {canRecommend && (
            <Button
              label={t("questions.recommendation.create")}
              icon="TaskSquare"
              variant="tonal"
              onPress={() => setDialog("recommend")}
            />
          )}
        </CommentSection>
        {isAnswerable && !canCorrect && <Hint message={t("questions.correct.restricted")} />}
        {isActive && !canRecommend && <Hint message={t("questions.recommendation.restricted")} />}
        <RecordHistory studyId={studyId} targetId={id} lastSequence={question.lastSequence} />
      </DetailPane>
      {dialog === "correct" && (
        <QuestionSheet snapshot={snapshot} question={question} onClose={closeDialog} />
      )}
      {dialog === "recommend" && (
        <AddRecommendationSheet
          snapshot={snapshot}
          sourceQuestion={question}
          onClose={closeDialog}
        />
      )}
    </Form>
  );
}

function AnswererNote({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const title = t("questions.answer.answeringAs", { name });
  return isCompact ? (
    <Text variant="label" align="center" numberOfLines={2}>
      {title}
    </Text>
  ) : (
    <ListItem
      variant="plain"
      leading={<Avatar name={name} />}
      title={title}
      titleLines={2}
      subtitle={t("questions.answer.recorded")}
    />
  );
}
