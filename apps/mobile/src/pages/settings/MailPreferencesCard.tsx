import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Hint } from "../../components/Hint";
import { Switch } from "../../components/Switch";
import { showErrorToast } from "../../components/toast";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useUpdateProfile } from "../../hooks/useUpdateProfile";

export function MailPreferencesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t("settings.account.mail")}>
      <MailSwitch
        preference="isAssignmentMailEnabled"
        label={t("settings.account.assignmentMail")}
        description={t("settings.account.assignmentMailHint")}
      />
      <MailSwitch
        preference="isWeeklyMailEnabled"
        label={t("settings.account.weeklyMail")}
        description={t("settings.account.weeklyMailHint")}
      />
      <Hint message={t("settings.account.mailHint")} />
    </Card>
  );
}

type MailSwitchProps = {
  preference: "isAssignmentMailEnabled" | "isWeeklyMailEnabled";
  label: string;
  description: string;
};

function MailSwitch({ preference, ...switchProps }: MailSwitchProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const update = useMutation({
    mutationFn: (isEnabled: boolean) => updateProfile({ [preference]: isEnabled }),
    onError: (error) => showErrorToast(error, t("settings.account.saveFailed")),
    // Mutations of one scope run in order, so the last of several quick taps stands.
    scope: { id: "mailPreferences" },
  });

  return (
    <Switch
      {...switchProps}
      value={update.isPending ? update.variables : user[preference]}
      onChange={(isEnabled) => update.mutate(isEnabled)}
    />
  );
}
