import { validateRegister } from "@hazroom/domain/register";
import type { Session } from "@hazroom/domain/schemas/session";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { DetailPane } from "../../components/DetailPane";
import { playWarningHaptic } from "../../components/haptics";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { showErrorToast } from "../../components/toast";
import type { StudyView } from "../../domain/StudyView";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import { useLayout } from "../../theme/useLayout";
import { RejectedChangeNotice } from "../records/RejectedChangeNotice";
import { CancelSessionDialog } from "./CancelSessionDialog";
import { CloseSessionSheet } from "./CloseSessionSheet";
import { GuestSheet } from "./GuestSheet";
import { RegisterFooter } from "./RegisterFooter";
import { RegisterHeader } from "./RegisterHeader";
import { RegisterList } from "./RegisterList";
import { RegisterRuleBadges } from "./RegisterRuleBadges";
import { SessionEndSummary } from "./SessionEndSummary";
import { formatSessionName } from "./sessionText";
import { useRegister } from "./useRegister";
import { ViolationNotice } from "./ViolationNotice";

type SessionDetailProps = {
  snapshot: StudyView;
  session: Session;
  today: string;
  canManage: boolean;
};

/** Below this window height, divided by the font scale, the header and Close scroll with the rows. */
const MIN_HEIGHT_FOR_PINNING = 700;

export function SessionDetail({
  snapshot,
  session,
  today,
  canManage,
}: SessionDetailProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isExpanded, height, fontScale } = useLayout();
  const isPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNING || (isExpanded && fontScale === 1);
  const { study, syncStateById } = snapshot;
  const { attendances, rows, copy } = useRegister(snapshot, session);
  const enqueueMutation = useEnqueueMutation(study.id);
  const [dialog, setDialog] = useState<"guest" | "guestScribe" | "close" | "cancel">();
  const [isCloseRefused, setIsCloseRefused] = useState(false);
  // Decided once, so that the offer does not vanish and shift the rows while they are being marked.
  const [isCopyOffered] = useState(copy !== null && copy.marks.length > attendances.length);

  const isOpen = session.state === "open";
  const isLive = isOpen && study.status === "active";
  const isEditable = isLive && canManage;
  const violations = validateRegister(attendances);
  if (isCloseRefused && violations.length === 0) setIsCloseRefused(false);

  const closeDialog = (): void => setDialog(undefined);
  const copyLastSession =
    copy && ((): void => void enqueueMutation(...copy.marks).catch(showErrorToast));

  function requestClose(): void {
    if (violations.length === 0) return setDialog("close");
    playWarningHaptic();
    setIsCloseRefused(true);
  }

  function renderActionsNote(): ReactNode {
    if (!isLive) return null;
    if (!canManage) return <Hint message={t("sessions.register.restricted")} />;
    if (isCloseRefused && violations.length > 0) {
      return (
        <ViolationNotice violations={violations} onAddScribe={() => setDialog("guestScribe")} />
      );
    }
    return !isCompact && <Hint message={t("sessions.close.hint")} />;
  }

  const header = (
    <RegisterHeader
      session={session}
      isEditable={isEditable}
      onAddGuest={() => setDialog("guest")}
      onCopy={copyLastSession}
      onCancel={() => setDialog("cancel")}
    />
  );
  const actionsNote = renderActionsNote();
  const actions = isEditable && (
    <Button label={t("sessions.close.action")} icon="Lock" size="large" onPress={requestClose} />
  );

  const listHeader = (
    <>
      {!isPinned && header}
      {[session, ...rows].some(({ id }) => syncStateById.get(id) === "rejected") && (
        <RejectedChangeNotice />
      )}
      {!isOpen && <SessionEndSummary session={session} />}
      {isOpen && !isExpanded && (
        <Row gap={6} isWrapping style={styles.badges}>
          <RegisterRuleBadges attendances={attendances} />
        </Row>
      )}
      {isEditable && isCopyOffered && copy && copyLastSession && (
        <Notice
          icon="Profile2User"
          message={t("sessions.register.copyHint", {
            count: copy.marks.length,
            session: formatSessionName(copy.lastSession),
          })}
        >
          <Button label={t("sessions.register.copy")} icon="Copy" onPress={copyLastSession} />
        </Notice>
      )}
    </>
  );

  return (
    <>
      <DetailPane isScrollable={false} {...(isPinned && { header, actionsNote, actions })}>
        <RegisterList
          studyId={study.id}
          rows={rows}
          isEditable={isEditable}
          header={listHeader}
          footer={
            <RegisterFooter snapshot={snapshot} session={session} attendances={attendances}>
              {!isPinned && actionsNote}
              {!isPinned && actions}
            </RegisterFooter>
          }
        />
      </DetailPane>
      {(dialog === "guest" || dialog === "guestScribe") && (
        <GuestSheet
          session={session}
          rows={rows}
          initialRole={dialog === "guest" ? "observer" : "scribe"}
          onClose={closeDialog}
        />
      )}
      {dialog === "close" && (
        <CloseSessionSheet
          session={session}
          attendances={attendances}
          studyNodes={study.nodes}
          today={today}
          onClose={closeDialog}
        />
      )}
      {dialog === "cancel" && <CancelSessionDialog session={session} onClose={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({ badges: { marginBottom: 4 } });
