import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import type { QuarantinedItem } from "../../domain/OutboxItem";
import { copyText } from "../../components/copyText";

type QuarantinedItemCardProps = { item: QuarantinedItem; onDiscard: (id: string) => void };

export function QuarantinedItemCard({ item, onDiscard }: QuarantinedItemCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t("sync.quarantine.title")}>
      <ListItem
        variant="plain"
        leading={<IconContainer icon="Warning2" tone="error" size={48} />}
        title={t("sync.quarantine.title")}
        subtitle={t("sync.quarantine.cause")}
      />
      <ButtonRow>
        <Button
          label={t("sync.action.copyText")}
          variant="tonal"
          icon="Copy"
          onPress={() => copyText(item.text)}
        />
        <Button
          label={t("sync.action.discard")}
          variant="tonal"
          icon="Trash"
          onPress={() => onDiscard(item.id)}
        />
      </ButtonRow>
    </Card>
  );
}
