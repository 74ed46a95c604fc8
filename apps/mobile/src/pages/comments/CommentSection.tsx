import type { Comment } from "@hazroom/domain/schemas/comment";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Column } from "../../components/Column";
import { Decoration } from "../../components/Decoration";
import { Row } from "../../components/Row";
import { SectionLabel } from "../../components/SectionLabel";
import { Text } from "../../components/Text";
import type { StudyView } from "../../domain/StudyView";
import { useToday } from "../../hooks/useToday";
import { formatDateTime } from "../../i18n/formatDate";
import { SyncStateBadge } from "../records/SyncStateBadge";
import { CommentSheet, type CommentKind } from "./CommentSheet";

type CommentSectionProps = {
  snapshot: StudyView;
  targetId: string;
  kind: CommentKind;
  /** Further buttons, beside the one that adds a comment. */
  children?: ReactNode;
};

/** Comments are in log order, since device clocks disagree. An unsynced one has sequence 0. */
function getSortKey({ lastSequence }: Comment): number {
  return lastSequence || Number.MAX_SAFE_INTEGER;
}

export function CommentSection({
  snapshot,
  targetId,
  kind,
  children,
}: CommentSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const { study, syncStateById } = snapshot;
  const comments = useMemo(
    () =>
      snapshot.comments
        .filter((comment) => comment.targetId === targetId)
        .sort((first, second) => getSortKey(first) - getSortKey(second)),
    [snapshot.comments, targetId],
  );

  return (
    <>
      {comments.length > 0 && (
        <Column role="group" aria-label={t(`comments.${kind}.title`)}>
          <SectionLabel label={t(`comments.${kind}.title`)} />
          {comments.map((comment) => (
            <Row key={comment.id} gap={12} align="flex-start">
              <Decoration>
                <Avatar name={comment.createdByName} size={32} />
              </Decoration>
              <Column flex={1} gap={2}>
                <Row justify="space-between" isWrapping>
                  <Text weight="bold">{comment.createdByName}</Text>
                  <Text variant="label">{formatDateTime(comment.createdAt, today)}</Text>
                </Row>
                <Text>{comment.text}</Text>
                <SyncStateBadge syncState={syncStateById.get(comment.id)} />
              </Column>
            </Row>
          ))}
        </Column>
      )}
      {study.status === "active" && (
        <Row isWrapping>
          <Button
            label={t(`comments.${kind}.add`)}
            icon="MessageText"
            variant="tonal"
            onPress={() => setIsAdding(true)}
          />
          {children}
        </Row>
      )}
      {isAdding && (
        <CommentSheet
          studyId={study.id}
          targetId={targetId}
          kind={kind}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
