import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "../../components/form/FormSheet";
import { Notice } from "../../components/Notice";
import { useDependencies } from "../../hooks/useDependencies";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useRefreshStudy } from "../../hooks/useRefreshStudy";
import { useWorkspace } from "../../hooks/useWorkspace";
import { createStudy } from "../../services/studies";
import { StudyFields } from "../study/StudyFields";
import { createStudyFormSchema, parseStudyForm, type StudyFormValues } from "../study/studyForm";

const EMPTY_VALUES: StudyFormValues = { title: "", facility: "", nodes: "", scope: "" };

export function NewStudySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { apiClient, generateId } = useDependencies();
  const { workspace } = useWorkspace();
  const { effectivePlan } = useEntitlement();
  const isOnline = useIsOnline();
  const refreshStudy = useRefreshStudy();
  const openRecord = useOpenRecord();
  // One id for every attempt, so that a retry after a lost response creates no second study.
  const [studyId] = useState(generateId);

  async function submitStudy(values: StudyFormValues): Promise<void> {
    await createStudy(apiClient, workspace.id, { id: studyId, ...parseStudyForm(values) });
    await refreshStudy(studyId);
    openRecord(studyId, "Sessions");
  }

  return (
    <FormSheet
      title={t("studies.newStudy")}
      subtitle={effectivePlan === "basic" ? t("studies.basicNotice") : undefined}
      submitLabel={t("studies.create")}
      submitIcon="Add"
      submitVariant="primary"
      draftKey={`study.create:${workspace.id}`}
      initialValues={EMPTY_VALUES}
      validationSchema={createStudyFormSchema()}
      onSubmit={submitStudy}
      onClose={onClose}
    >
      {!isOnline && <Notice icon="CloudCross" message={t("studies.offlineNotice")} />}
      <StudyFields autoFocus />
    </FormSheet>
  );
}
