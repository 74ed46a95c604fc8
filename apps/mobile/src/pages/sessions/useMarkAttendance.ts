import { useCallback, useState } from "react";
import { showErrorToast } from "../../components/toast";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import { i18n } from "../../i18n/i18n";
import { createMark, type Mark, type RegisterRow } from "./registerRows";

export function useMarkAttendance(studyId: string): (row: RegisterRow, mark: Mark) => void {
  const enqueueMutation = useEnqueueMutation(studyId);
  // A mark shows only once it is stored. A second tap before then follows it instead of conflicting.
  const [unstoredRowById] = useState(() => new Map<string, RegisterRow>());

  return useCallback(
    (shownRow, mark) => {
      const row = unstoredRowById.get(shownRow.id) ?? shownRow;
      if (row.present === mark.present && row.role === mark.role) return;

      const markedRow = { ...row, ...mark, markedAt: new Date().toISOString() };
      unstoredRowById.set(row.id, markedRow);
      void enqueueMutation(createMark(row, mark))
        .catch((error: unknown) => showErrorToast(error, i18n.t("sessions.register.markFailed")))
        .finally(() => {
          if (unstoredRowById.get(row.id) === markedRow) unstoredRowById.delete(row.id);
        });
    },
    [enqueueMutation, unstoredRowById],
  );
}
