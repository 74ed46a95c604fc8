import { createUpdateData } from "@hazroom/domain/mutations/updateData";
import { hasPermission } from "@hazroom/domain/permissions";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormSelectField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import { useMembers } from "../../hooks/useMembers";
import { usePrincipal } from "../../hooks/usePrincipal";
import { useSubmitEdit } from "../records/useSubmitEdit";
import { StudyFields } from "./StudyFields";
import { createStudyFormSchema, formatStudyForm, parseStudyForm } from "./studyForm";

type EditStudySheetProps = { snapshot: StudySnapshot; onClose: () => void };

export function EditStudySheet({ snapshot, onClose }: EditStudySheetProps): ReactNode {
  const { t } = useTranslation();
  // The study as the form first showed it, which is what the update's `expectedValues` must hold.
  const [study] = useState(snapshot.study);
  const submitEdit = useSubmitEdit(study.id);
  const principal = usePrincipal(snapshot);
  const { members } = useMembers();

  const initialValues = { ...formatStudyForm(study), chairId: study.chairId };
  const chairOptions = members
    .filter((member) => member.active || member.userId === study.chairId)
    .map((member) => ({ value: member.userId, label: member.displayName }));

  async function saveChanges(values: typeof initialValues): Promise<void> {
    const details = parseStudyForm(values);
    // A node that came through the API may hold a line break, which parsing would split.
    const nodes = values.nodes === initialValues.nodes ? study.nodes : details.nodes;
    const data = createUpdateData(study, { ...details, nodes, chairId: values.chairId });
    if (data) await submitEdit({ type: "study.update", data });
  }

  return (
    <FormSheet
      title={t("study.details.edit")}
      submitLabel={t("study.details.save")}
      submitIcon="TickCircle"
      draftKey={`study.update:${study.id}`}
      initialValues={initialValues}
      validationSchema={createStudyFormSchema()}
      onSubmit={saveChanges}
      onClose={onClose}
    >
      <StudyFields />
      {hasPermission(principal, "study.change_chair") && (
        <FormSelectField
          name="chairId"
          label={t("study.fields.chair")}
          icon="User"
          options={chairOptions}
          placeholder={study.chairName}
        />
      )}
    </FormSheet>
  );
}
