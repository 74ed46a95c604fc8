import type { Attendance, Session } from "@hazroom/domain/schemas/session";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Column } from "../../components/Column";
import type { StudyView } from "../../domain/StudyView";
import { RecordHistory } from "../audit/RecordHistory";
import { CommentSection } from "../comments/CommentSection";

type RegisterFooterProps = {
  snapshot: StudyView;
  session: Session;
  attendances: readonly Attendance[];
  children: ReactNode;
};

/** A session's addenda and history, under `children`. */
export function RegisterFooter({
  snapshot,
  session,
  attendances,
  children,
}: RegisterFooterProps): ReactNode {
  const { t } = useTranslation();
  const [isHistoryRequested, setIsHistoryRequested] = useState(false);
  // The history of a live register is loaded on request, because each mark would load it again.
  const isLive = session.state === "open" && snapshot.study.status === "active";
  const isHistoryVisible = isHistoryRequested || !isLive;

  return (
    <Column gap={16} style={styles.footer}>
      {children}
      <CommentSection snapshot={snapshot} targetId={session.id} kind="addendum">
        {!isHistoryVisible && (
          <Button
            label={t("sessions.showHistory")}
            icon="Clock"
            variant="tonal"
            onPress={() => setIsHistoryRequested(true)}
          />
        )}
      </CommentSection>
      {isHistoryVisible && (
        <RecordHistory
          studyId={session.studyId}
          targetId={session.id}
          lastSequence={Math.max(...[session, ...attendances].map((record) => record.lastSequence))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: 16 } });
