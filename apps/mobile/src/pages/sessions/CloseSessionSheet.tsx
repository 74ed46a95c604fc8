import { areRegistersEqual, getExpectedRegister } from "@hazroom/domain/register";
import type { Attendance, Session } from "@hazroom/domain/schemas/session";
import moment from "moment";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../components/Column";
import { FormDateField, FormMultiSelectField } from "../../components/form/fields";
import { FormError } from "../../components/form/FormError";
import { FormSheet } from "../../components/form/FormSheet";
import { playSuccessHaptic } from "../../components/haptics";
import { Notice } from "../../components/Notice";
import { SectionLabel } from "../../components/SectionLabel";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import { formatDateTimeInSentence } from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";
import { TileRow } from "../records/TileRow";
import { ReadOnlyAttendeeRow } from "./ReadOnlyAttendeeRow";
import { sortByRole } from "./registerRows";

type CloseSessionSheetProps = {
  session: Session;
  attendances: readonly Attendance[];
  studyNodes: readonly string[];
  today: string;
  onClose: () => void;
};

type CloseValues = { endDate: string | null; endTime: string | null; nodes: string[] };

/** The entered time has no seconds, so it may fall just before a start in the same minute. */
function parseEndedAt({ endDate, endTime }: CloseValues, startedAt: string): string {
  if (endDate === null) throw new FormError(i18n.t("sessions.close.endDateRequired"), "endDate");
  if (endTime === null) throw new FormError(i18n.t("sessions.close.endTimeRequired"), "endTime");
  const endedAt = moment(`${endDate}T${endTime}`);
  if (endedAt.isBefore(startedAt, "minute")) {
    throw new FormError(i18n.t("sessions.close.endBeforeStart"), "endTime");
  }
  if (endedAt.isAfter()) throw new FormError(i18n.t("sessions.close.endInFuture"), "endTime");
  return moment.max(endedAt, moment(startedAt)).toISOString();
}

export function CloseSessionSheet({
  session,
  attendances,
  studyNodes,
  today,
  onClose,
}: CloseSessionSheetProps): ReactNode {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation(session.studyId);
  // Live updates do not change the list unannounced: what is locked must be what was read.
  const [shownAttendances, setShownAttendances] = useState(attendances);
  const expectedRegister = getExpectedRegister(shownAttendances);
  const isRegisterChanged = !areRegistersEqual(expectedRegister, getExpectedRegister(attendances));
  const isLaterDate = today > session.date;

  async function closeSession(values: CloseValues): Promise<void> {
    const endedAt = isLaterDate ? parseEndedAt(values, session.startedAt) : undefined;
    // The rule then refuses `expectedRegister`, and its message asks to check the new list.
    if (isRegisterChanged) setShownAttendances(attendances);
    await enqueueMutation({
      type: "session.close",
      data: { sessionId: session.id, expectedRegister, nodes: values.nodes, endedAt },
    });
    playSuccessHaptic();
  }

  return (
    <FormSheet<CloseValues>
      title={t("sessions.close.title")}
      subtitle={t("sessions.close.subtitle")}
      submitLabel={t("sessions.close.confirm")}
      submitIcon="Lock"
      draftKey={`session.close:${session.id}`}
      initialValues={{ endDate: session.date, endTime: null, nodes: [] }}
      onSubmit={closeSession}
      onClose={onClose}
    >
      {isRegisterChanged && (
        <Notice
          message={t("sessions.close.registerChanged")}
          action={{
            label: t("sessions.close.showChanges"),
            onPress: () => setShownAttendances(attendances),
          }}
        />
      )}
      {isLaterDate && (
        <>
          <Notice
            icon="Clock"
            message={t("sessions.close.laterDate", {
              time: formatDateTimeInSentence(session.startedAt, today),
            })}
          />
          <TileRow>
            <FormDateField name="endDate" label={t("sessions.close.endDate")} />
            <FormDateField name="endTime" label={t("sessions.close.endTime")} mode="time" />
          </TileRow>
        </>
      )}
      {studyNodes.length > 0 && (
        <FormMultiSelectField
          name="nodes"
          label={t("sessions.register.nodesCovered")}
          placeholder={t("sessions.close.nodesPlaceholder")}
          icon="Hierarchy"
          options={studyNodes.map((node) => ({ value: node, label: node }))}
          isOptional
        />
      )}
      <Column gap={2}>
        <SectionLabel
          label={t("sessions.close.presentCount", { count: expectedRegister.length })}
        />
        {sortByRole(shownAttendances.filter(({ present }) => present)).map((attendance) => (
          <ReadOnlyAttendeeRow studyId={session.studyId} key={attendance.id} row={attendance} />
        ))}
      </Column>
    </FormSheet>
  );
}
