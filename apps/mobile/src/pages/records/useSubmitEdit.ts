import { rebaseMutation } from "@hazroom/domain/mutations/updateData";
import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import { useRef } from "react";
import { hasErrorCode } from "../../api/ApiError";
import { FormError } from "../../components/form/FormError";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import { i18n } from "../../i18n/i18n";
import { formatConflictingText } from "../sync/describeOutboxItem";

/**
 * Queues a form's edit. If a live update changed the same field while the form was open, the first
 * submission fails and shows the other person's value; a second one replaces that value.
 */
export function useSubmitEdit(studyId: string): (mutation: MutationInput) => Promise<void> {
  const enqueueMutation = useEnqueueMutation(studyId);
  const shownRecordRef = useRef<Record<string, unknown>>(null);

  return async (mutation) => {
    const shownRecord = shownRecordRef.current;
    try {
      await enqueueMutation(
        shownRecord
          ? rebaseMutation(mutation, shownRecord, i18n.t("sync.conflictReason"))
          : mutation,
      );
    } catch (error) {
      if (!hasErrorCode(error, "update_conflict")) throw error;
      shownRecordRef.current = error.details?.current as Record<string, unknown>;
      const current = formatConflictingText(mutation, shownRecordRef.current);
      throw new FormError(i18n.t("records.conflict", { current }));
    }
  };
}
