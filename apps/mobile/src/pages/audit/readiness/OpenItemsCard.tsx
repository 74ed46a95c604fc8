import { groupBy } from "@hazroom/domain/groupBy";
import type { ReadinessItem } from "@hazroom/domain/schemas/audit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Column } from "../../../components/Column";
import { Text } from "../../../components/Text";

const MAX_LISTED_LABELS = 12;

export function OpenItemsCard({ items }: { items: readonly ReadinessItem[] }): ReactNode {
  const { t } = useTranslation();
  const title =
    items.length > 0 ? t("audit.signOff.openItems") : t("audit.readiness.count", { count: 0 });

  return (
    <Card variant="inset" title={title} gap={10}>
      {[...groupBy(items, (item) => item.code)].map(([code, group]) => {
        const labels = group.flatMap(({ label }) => label ?? []);
        const listedLabels = labels.slice(0, MAX_LISTED_LABELS).join(", ");
        const count = labels.length - MAX_LISTED_LABELS;
        return (
          <Column key={code} gap={0}>
            <Text>
              {t("audit.readiness.group", {
                title: t(`audit.readiness.codes.${code}`),
                count: group.length,
              })}
            </Text>
            {labels.length > 0 && (
              <Text variant="label">
                {count > 0 ? t("audit.signOff.moreItems", { listedLabels, count }) : listedLabels}
              </Text>
            )}
          </Column>
        );
      })}
    </Card>
  );
}
