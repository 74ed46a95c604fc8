import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { useEntitlement } from "../../hooks/useEntitlement";
import { describeSubscriptionProblem } from "./subscriptionState";
import { useStudyExport } from "./useStudyExport";

/** The grace or lapse notice. Renders nothing while the subscription needs no attention. */
export function SubscriptionBanner({
  hasPlanLink = true,
}: {
  hasPlanLink?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { startExport, exportDialog } = useStudyExport();
  const problem = describeSubscriptionProblem(entitlement);
  if (!problem) return null;

  return (
    <>
      <Notice
        {...problem}
        icon="Crown"
        tone={entitlement.subscriptionStatus === "past_due" ? "error" : "info"}
        action={
          hasPlanLink
            ? { label: t("plan.seePlan"), onPress: () => navigation.navigate("Plan") }
            : undefined
        }
      >
        {entitlement.canExport && (
          <Button
            label={t("plan.banner.graceExport")}
            icon="DocumentDownload"
            variant="surface"
            onPress={startExport}
          />
        )}
      </Notice>
      {exportDialog}
    </>
  );
}
