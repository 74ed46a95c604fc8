import { isSubscriptionLapsed } from "@hazroom/domain/plans";
import type { Entitlement } from "@hazroom/domain/schemas/workspace";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { useEntitlement } from "../../hooks/useEntitlement";
import { i18n } from "../../i18n/i18n";
import { describeSubscriptionProblem, type PlanMessage } from "./subscriptionState";

type PlanNoticeProps = { reason: "study" | "export" | "invite"; onClose: () => void };

/** Explains why the plan blocks an action. */
export function PlanNotice({ reason, onClose }: PlanNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const lapse = isSubscriptionLapsed(entitlement) ? describeSubscriptionProblem(entitlement) : null;

  return (
    <ConfirmDialog
      {...(lapse ?? describeLimit(reason, entitlement))}
      icon="Crown"
      cancelLabel={t("common.notNow")}
      confirmLabel={t("plan.seePlan")}
      onConfirm={() => navigation.navigate("Plan")}
      onClose={onClose}
    />
  );
}

function describeLimit(
  reason: PlanNoticeProps["reason"],
  { plan, studyLimit }: Entitlement,
): PlanMessage {
  const key = reason === "study" && plan === "basic" ? "basicStudy" : reason;
  return {
    title: i18n.t(`plan.notice.${key}Title`, {
      plan: i18n.t(`plan.names.${plan}`),
      studyLimit: String(studyLimit),
    }),
    message: i18n.t(`plan.notice.${key}Message`),
  };
}
