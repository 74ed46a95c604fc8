import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { Membership, UpdateMembershipBody } from "@hazroom/domain/schemas/workspace";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormTextField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import { createOptionalTextSchema, toNullableText } from "../../components/form/validation";
import { Hint } from "../../components/Hint";
import { useWorkspace } from "../../hooks/useWorkspace";
import { RightsFields } from "./RightsFields";
import { useUpdateMembership } from "./useUpdateMembership";

type MemberValues = Pick<Membership, "role" | "isEngineer"> & {
  company: string;
  discipline: string;
};

type MemberSheetProps = { member: Membership; onClose: () => void; children?: ReactNode };

export function MemberSheet({ member, onClose, children }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useWorkspace();
  const updateMembership = useUpdateMembership(member.id);
  const { role, isEngineer, company, discipline } = member;

  return (
    <FormSheet
      title={member.displayName}
      subtitle={member.email ?? undefined}
      submitLabel={t("common.save")}
      draftKey={`membership.update:${member.id}`}
      // Restored from a draft, these could change a member's rights in a later, unrelated save.
      unstoredFields={["role", "isEngineer"]}
      initialValues={{ role, isEngineer, company: company ?? "", discipline: discipline ?? "" }}
      validationSchema={object({
        company: createOptionalTextSchema(TEXT_LIMITS.short),
        discipline: createOptionalTextSchema(TEXT_LIMITS.short),
      })}
      onSubmit={(values, initialValues) => updateMembership(getChanges(values, initialValues))}
      onClose={onClose}
    >
      {isAdmin && <RightsFields />}
      <FormTextField
        name="company"
        label={t("members.company")}
        autoCapitalize="words"
        isOptional
      />
      <FormTextField
        name="discipline"
        label={t("members.discipline")}
        placeholder={t("members.disciplinePlaceholder")}
        isOptional
      />
      <Hint message={t(isAdmin ? "members.trailHint" : "members.ownRightsHint")} />
      {children}
    </FormSheet>
  );
}

/** Only edited fields are sent, so that another admin's concurrent change to the others stands. */
function getChanges(values: MemberValues, initialValues: MemberValues): UpdateMembershipBody {
  const { role, isEngineer, company, discipline } = values;
  return {
    ...(role !== initialValues.role && { role }),
    ...(isEngineer !== initialValues.isEngineer && { isEngineer }),
    ...(company !== initialValues.company && { company: toNullableText(company) }),
    ...(discipline !== initialValues.discipline && { discipline: toNullableText(discipline) }),
  };
}
