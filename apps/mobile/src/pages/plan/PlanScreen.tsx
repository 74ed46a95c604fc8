import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import { Text } from "../../components/Text";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CardColumns } from "../../components/CardColumns";
import { CopyableValue } from "../../components/CopyableValue";
import { PlanCard } from "./PlanCard";
import { PlanComparisonCard } from "./PlanComparisonCard";
import { SubscriptionBanner } from "./SubscriptionBanner";

const PLANS = ["basic", "professional", "team"] as const;

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const { effectivePlan } = useEntitlement();

  return (
    <Screen title={t("plan.title")} subtitle={workspace.name} isScrollable>
      <SubscriptionBanner hasPlanLink={false} />
      <CardColumns>
        <PlanCard />
        <Card title={t("plan.assuranceTitle")}>
          <Text color="onSurfaceVariant">{t("plan.assurance")}</Text>
          <CopyableValue label={t("plan.workspaceId")} value={workspace.id} />
        </Card>
      </CardColumns>
      <SectionLabel label={t("plan.compare")} />
      <CardColumns>
        {PLANS.map((plan) => (
          <PlanComparisonCard key={plan} plan={plan} isCurrent={plan === effectivePlan} />
        ))}
      </CardColumns>
    </Screen>
  );
}
