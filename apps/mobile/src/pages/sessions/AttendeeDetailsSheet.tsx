import { createUpdateData } from "@hazroom/domain/mutations/updateData";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormSheet } from "../../components/form/FormSheet";
import { useSubmitEdit } from "../records/useSubmitEdit";
import {
  ATTENDEE_DETAIL_SCHEMAS,
  AttendeeDetailFields,
  parseAttendeeDetails,
} from "./AttendeeDetailFields";
import { createMark, type RegisterRow } from "./registerRows";

type AttendeeDetailsSheetProps = { studyId: string; row: RegisterRow; onClose: () => void };

export function AttendeeDetailsSheet({
  studyId,
  row,
  onClose,
}: AttendeeDetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit(studyId);
  const initialValues = {
    company: row.company ?? "",
    discipline: row.discipline ?? "",
    note: row.note ?? "",
  };

  async function saveDetails(
    values: typeof initialValues,
    shownValues: typeof initialValues,
  ): Promise<void> {
    const shownDetails = { id: row.id, ...parseAttendeeDetails(shownValues) };
    const update = createUpdateData(shownDetails, parseAttendeeDetails(values));
    if (!update) return;
    const { type, data } = createMark(row, row);
    const expectedValues = data.expectedValues && {
      ...data.expectedValues,
      ...update.expectedValues,
    };
    await submitEdit({ type, data: { ...data, ...update.changes, expectedValues } });
  }

  return (
    <FormSheet
      title={row.displayName}
      subtitle={t("sessions.attendee.detailsHint")}
      submitLabel={t("sessions.attendee.saveDetails")}
      submitIcon="TickCircle"
      draftKey={`attendance.details:${row.id}`}
      initialValues={initialValues}
      validationSchema={object(ATTENDEE_DETAIL_SCHEMAS)}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <AttendeeDetailFields />
    </FormSheet>
  );
}
