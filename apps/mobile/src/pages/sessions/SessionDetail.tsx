import { validateRegister } from "@hazroom/domain/register";
import type { Session } from "@hazroom/domain/schemas/session";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../components/ActionMenu";
import { Button } from "../../components/Button";
import { Column } from "../../components/Column";
import { DetailPane } from "../../components/DetailPane";
import { playWarningHaptic } from "../../components/haptics";
import { Hint } from "../../components/Hint";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { showErrorToast } from "../../components/toast";
import type { StudyView } from "../../domain/StudyView";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import { formatLongDate, formatWeekdayDate } from "../../i18n/formatDate";
import { useLayout } from "../../theme/useLayout";
import { RejectedChangeNotice } from "../records/RejectedChangeNotice";
import { CancelSessionDialog } from "./CancelSessionDialog";
import { CloseSessionSheet } from "./CloseSessionSheet";
import { GuestSheet } from "./GuestSheet";
import { RegisterFooter } from "./RegisterFooter";
import { RegisterList } from "./RegisterList";
import { RegisterRuleBadges } from "./RegisterRuleBadges";
import { SessionEndSummary } from "./SessionEndSummary";
import { formatSessionName, formatSessionTimes } from "./sessionText";
import { useRegister } from "./useRegister";
import { ViolationNotice } from "./ViolationNotice";

type SessionDetailProps = {
  snapshot: StudyView;
  session: Session;
  today: string;
  canManage: boolean;
};

export function SessionDetail({
  snapshot,
  session,
  today,
  canManage,
}: SessionDetailProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isExpanded } = useLayout();
  const { study, syncStateById } = snapshot;
  const { attendances, rows, copy } = useRegister(snapshot, session);
  const enqueueMutation = useEnqueueMutation(study.id);
  const [dialog, setDialog] = useState<"guest" | "guestScribe" | "close" | "cancel">();
  const [isCloseRefused, setIsCloseRefused] = useState(false);

  const isOpen = session.state === "open";
  const isLive = isOpen && study.status === "active";
  const isEditable = isLive && canManage;
  const violations = validateRegister(attendances);
  if (isCloseRefused && violations.length === 0) setIsCloseRefused(false);

  const closeDialog = (): void => setDialog(undefined);
  const copyAction = copy && {
    label: t("sessions.register.copy"),
    icon: "Copy" as const,
    onPress: () => void enqueueMutation(...copy.marks).catch(showErrorToast),
  };
  const AddGuestButton = isCompact ? IconButton : Button;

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
    <Row>
      <Column flex={1} gap={2}>
        <Text variant={isCompact ? "titleMedium" : "titleLarge"} isHeading>
          {t("sessions.register.title", { session: formatSessionName(session) })}
        </Text>
        <Text variant="label">
          {formatSessionTimes(
            session,
            (isCompact ? formatWeekdayDate : formatLongDate)(session.date),
          )}
        </Text>
      </Column>
      {isEditable && (
        <>
          <AddGuestButton
            label={t("sessions.attendee.addGuest")}
            icon="UserAdd"
            variant="tonal"
            onPress={() => setDialog("guest")}
          />
          <ActionMenu
            label={t("sessions.menu")}
            items={[
              copyAction,
              {
                label: t("sessions.cancel.action"),
                icon: "Forbidden2",
                isDestructive: true,
                onPress: () => setDialog("cancel"),
              },
            ]}
          />
        </>
      )}
    </Row>
  );

  const notices = (
    <>
      {[session, ...rows].some(({ id }) => syncStateById.get(id) === "rejected") && (
        <RejectedChangeNotice />
      )}
      {!isOpen && <SessionEndSummary session={session} />}
      {isOpen && !isExpanded && (
        <Row gap={6} isWrapping>
          <RegisterRuleBadges attendances={attendances} />
        </Row>
      )}
      {isEditable && copy && copyAction && copy.marks.length > attendances.length && (
        <Notice
          icon="Profile2User"
          message={t("sessions.register.copyHint", {
            count: copy.marks.length,
            session: formatSessionName(copy.lastSession),
          })}
        >
          <Button {...copyAction} />
        </Notice>
      )}
    </>
  );

  return (
    <>
      <DetailPane
        isScrollable={false}
        header={header}
        actionsNote={renderActionsNote()}
        actions={
          isEditable && (
            <Button
              label={t("sessions.close.action")}
              icon="Lock"
              size="large"
              onPress={requestClose}
            />
          )
        }
      >
        <RegisterList
          snapshot={snapshot}
          rows={rows}
          isEditable={isEditable}
          header={notices}
          footer={
            <RegisterFooter snapshot={snapshot} session={session} attendances={attendances} />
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
