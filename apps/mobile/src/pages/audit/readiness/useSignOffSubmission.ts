import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import moment from "moment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v5 as createNamedId } from "uuid";
import { hasErrorCode } from "../../../api/ApiError";
import { FormError } from "../../../components/form/FormError";
import { playSuccessHaptic } from "../../../components/haptics";
import { showToast } from "../../../components/toast";
import { useCachedStudy } from "../../../hooks/useCachedStudy";
import { useDependencies } from "../../../hooks/useDependencies";
import { useOutboxCounts } from "../../../hooks/useOutboxCounts";
import { useRefreshStudy } from "../../../hooks/useRefreshStudy";
import { createSignOff } from "../../../services/audit";

type SignOffSubmission = {
  /** The study as the signer is shown it. A live update never changes it without a refusal. */
  reviewedSnapshot: StudySnapshot;
  submitSignOff: (statement: string) => Promise<void>;
};

export function useSignOffSubmission(snapshot: StudySnapshot): SignOffSubmission {
  const { t } = useTranslation();
  const { apiClient, generateId } = useDependencies();
  const refreshStudy = useRefreshStudy();
  const studyId = snapshot.study.id;
  const { refetch } = useCachedStudy(studyId);
  const { unsyncedCount } = useOutboxCounts(studyId);
  const [idNamespace] = useState(generateId);
  const [reviewedSnapshot, setReviewedSnapshot] = useState(snapshot);

  async function submitSignOff(statement: string): Promise<void> {
    if (unsyncedCount > 0)
      throw new FormError(t("audit.signOff.unsynced", { count: unsyncedCount }));
    const signedSequence = reviewedSnapshot.sequence;
    // A retry after a lost response is a replay, and a changed statement is a new sign-off.
    const id = createNamedId(`${signedSequence} ${statement}`, idNamespace);
    try {
      const utcOffsetMinutes = moment().utcOffset();
      await createSignOff(apiClient, studyId, { id, statement, signedSequence, utcOffsetMinutes });
    } catch (error) {
      if (!hasErrorCode(error, "study_changed")) throw error;
      setReviewedSnapshot((await refetch()).data ?? snapshot);
      throw new FormError(t("audit.signOff.changed"));
    }
    await refreshStudy(studyId);
    playSuccessHaptic();
    showToast({ title: t("audit.signOff.done"), icon: "ClipboardTick", tone: "neutral" });
  }

  return { reviewedSnapshot, submitSignOff };
}
