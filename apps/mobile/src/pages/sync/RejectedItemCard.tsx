import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { ListItem } from "../../components/ListItem";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { showErrorToast } from "../../components/toast";
import type { OutboxError, OutboxItem } from "../../domain/OutboxItem";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useOutbox } from "../../hooks/useOutbox";
import { useToday } from "../../hooks/useToday";
import { ConflictComparison } from "./ConflictComparison";
import { copyText } from "../../components/copyText";
import {
  formatCause,
  formatItemOrigin,
  formatItemText,
  formatItemTitle,
} from "./describeOutboxItem";
import { getConflictingRecord, listResolutions } from "./listResolutions";
import { OutboxItemBadge } from "./OutboxItemBadge";
import { OutboxItemIcon } from "./OutboxItemIcon";

type RejectedItemCardProps = {
  item: OutboxItem;
  error: OutboxError;
  onDiscard: (id: string) => void;
};

export const RejectedItemCard = memo(function RejectedItemCard({
  item,
  error,
  onDiscard,
}: RejectedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { retryItem } = useOutbox();
  const openRecord = useOpenRecord();
  const text = formatItemText(item);
  const current = getConflictingRecord(item);
  const resolutions = listResolutions(item);
  const mutation = item.kind === "mutation" ? item.mutation : null;

  return (
    <Card role="group" aria-label={formatItemTitle(item)}>
      <ListItem
        variant="plain"
        leading={<OutboxItemIcon item={item} />}
        title={formatItemTitle(item)}
        subtitle={formatItemOrigin(item, today)}
        trailing={<OutboxItemBadge item={item} />}
      />
      {current && mutation ? (
        <ConflictComparison mutation={mutation} ownText={text} current={current} />
      ) : (
        <Text selectable>{text}</Text>
      )}
      <Notice tone="error" message={formatCause(error)} />
      <ButtonRow>
        <Button
          label={t("sync.action.copyText")}
          variant="tonal"
          icon="Copy"
          onPress={() => copyText(text)}
        />
        <Button
          label={t(current ? "sync.action.keepTheirs" : "sync.action.discard")}
          variant={current ? "outlined" : "tonal"}
          icon={current ? undefined : "Trash"}
          onPress={() => onDiscard(item.id)}
        />
        {mutation?.type === "session.close" && error.code.startsWith("register_") && (
          <Button
            label={t("sync.action.openRegister")}
            variant="outlined"
            onPress={() => openRecord(item.studyId, "Sessions", mutation.data.sessionId)}
          />
        )}
        {resolutions.map(({ action, replacement }, index) => (
          <Button
            key={action}
            label={t(`sync.action.${action}`)}
            variant={index === resolutions.length - 1 ? "secondary" : "outlined"}
            icon={action === "retry" ? "Refresh" : undefined}
            onPress={() => void retryItem(item.id, replacement).catch(showErrorToast)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
});
