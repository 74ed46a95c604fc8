import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormRadioGroup, FormSwitch } from "../../components/form/fields";

const ROLES = [
  { value: "member", icon: "User" },
  { value: "admin", icon: "Setting2" },
] as const;

export function RightsFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormRadioGroup
        name="role"
        label={t("members.role")}
        options={ROLES.map(({ value, icon }) => ({
          value,
          icon,
          label: t(`members.roles.${value}`),
          description: t(`members.roleHints.${value}`),
        }))}
      />
      <FormSwitch
        name="isEngineer"
        label={t("members.engineer")}
        description={t("members.engineerHint")}
      />
    </>
  );
}
