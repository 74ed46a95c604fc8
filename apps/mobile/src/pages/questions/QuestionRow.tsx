import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { ParkedQuestion } from "@hazroom/domain/schemas/question";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Decoration } from "../../components/Decoration";
import { Hint } from "../../components/Hint";
import { ListItem } from "../../components/ListItem";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import type { SyncState } from "../../domain/StudyView";
import { useToday } from "../../hooks/useToday";
import { formatDateTime, formatDateTimeInSentence } from "../../i18n/formatDate";
import { RecordTitle } from "../records/RecordTitle";
import { SyncStateBadge } from "../records/SyncStateBadge";

type QuestionRowProps = {
  question: ParkedQuestion;
  isSelected?: boolean;
  syncState?: SyncState;
  onSelect: (questionId: string) => void;
};

export const QuestionRow = memo(function QuestionRow({
  question,
  isSelected,
  syncState,
  onSelect,
}: QuestionRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { id, number, text, raisedByName, raisedAt, answeredByName, answeredAt } = question;
  return (
    <ListItem isSelected={isSelected} onPress={() => onSelect(id)}>
      <RecordTitle label={formatRecordLabel("question", number)} text={text} />
      <Row justify="space-between" isWrapping>
        <Row>
          <Decoration>
            <Avatar name={raisedByName} tone="neutral" size={32} />
          </Decoration>
          <Text variant="label">{raisedByName}</Text>
        </Row>
        {syncState ? (
          <SyncStateBadge syncState={syncState} />
        ) : (
          <Text variant="label">{formatDateTime(raisedAt, today)}</Text>
        )}
      </Row>
      {answeredAt !== null && answeredByName !== null && (
        <Hint
          icon="TickCircle"
          message={t("questions.answer.answeredBy", {
            name: answeredByName,
            time: formatDateTimeInSentence(answeredAt, today),
          })}
        />
      )}
    </ListItem>
  );
});
