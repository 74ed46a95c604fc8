import { TEXT_LIMITS } from "@hazroom/domain/limits";
import { getAttendeeKey } from "@hazroom/domain/register";
import type { AttendanceRole, Session } from "@hazroom/domain/schemas/session";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormSegmentedControl, FormTextField } from "../../components/form/fields";
import { FormError } from "../../components/form/FormError";
import { FormSheet } from "../../components/form/FormSheet";
import { createTextSchema } from "../../components/form/validation";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import {
  ATTENDEE_DETAIL_SCHEMAS,
  AttendeeDetailFields,
  parseAttendeeDetails,
} from "./AttendeeDetailFields";
import { createMark, createUnmarkedRow, type RegisterRow } from "./registerRows";
import { listRoleOptions } from "./roleOptions";

type GuestSheetProps = {
  session: Session;
  rows: readonly RegisterRow[];
  initialRole: AttendanceRole;
  onClose: () => void;
};

export function GuestSheet({ session, rows, initialRole, onClose }: GuestSheetProps): ReactNode {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation(session.studyId);
  const initialValues = { guestName: "", role: initialRole, company: "", discipline: "", note: "" };

  async function addGuest({ guestName, role, ...values }: typeof initialValues): Promise<void> {
    const details = parseAttendeeDetails(values);
    const newRow = createUnmarkedRow(session.id, {
      userId: null,
      guestName,
      displayName: guestName,
      ...details,
    });
    const attendeeKey = getAttendeeKey(newRow);
    const row =
      rows.find((other) => other.id === newRow.id || getAttendeeKey(other) === attendeeKey) ??
      newRow;
    if (row.present) {
      throw new FormError(
        t("sessions.attendee.alreadyPresent", { name: row.displayName }),
        "guestName",
      );
    }

    const { type, data } = createMark(row, { present: true, role });
    const enteredDetails = Object.entries(details).filter(([, value]) => value !== null);
    await enqueueMutation({ type, data: { ...data, ...Object.fromEntries(enteredDetails) } });
  }

  return (
    <FormSheet
      title={t("sessions.attendee.addGuest")}
      subtitle={t("sessions.attendee.guestHint")}
      submitLabel={t("sessions.attendee.addToRegister")}
      submitIcon="UserAdd"
      draftKey={`attendance.guest:${session.id}`}
      initialValues={initialValues}
      validationSchema={object({
        guestName: createTextSchema(TEXT_LIMITS.short, t("sessions.attendee.nameRequired")),
        ...ATTENDEE_DETAIL_SCHEMAS,
      })}
      onSubmit={addGuest}
      onClose={onClose}
    >
      <FormTextField
        name="guestName"
        label={t("sessions.attendee.name")}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        submitsOnEnter
      />
      <FormSegmentedControl
        name="role"
        label={t("sessions.attendee.role")}
        options={listRoleOptions()}
      />
      <AttendeeDetailFields />
    </FormSheet>
  );
}
