import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionMenu } from "../../components/ActionMenu";
import { ListItem } from "../../components/ListItem";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import type { OutboxItem } from "../../domain/OutboxItem";
import { copyText } from "../../components/copyText";
import { useToday } from "../../hooks/useToday";
import { formatItemOrigin, formatItemText, formatItemTitle } from "./describeOutboxItem";
import { OutboxItemBadge } from "./OutboxItemBadge";
import { OutboxItemIcon } from "./OutboxItemIcon";

type WaitingItemRowProps = { item: OutboxItem; onDiscard: (id: string) => void };

export const WaitingItemRow = memo(function WaitingItemRow({
  item,
  onDiscard,
}: WaitingItemRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const title = formatItemTitle(item);
  const text = formatItemText(item);
  return (
    <View role="group" aria-label={title}>
      <ListItem
        leading={<OutboxItemIcon item={item} />}
        title={title}
        trailing={
          <Row>
            <OutboxItemBadge item={item} />
            <ActionMenu
              // The list recycles its rows, and an open menu must not pass to another item.
              key={item.id}
              label={t("common.more")}
              variant="plain"
              items={[
                { label: t("sync.action.copyText"), icon: "Copy", onPress: () => copyText(text) },
                {
                  label: t("sync.action.discard"),
                  icon: "Trash",
                  isDestructive: true,
                  onPress: () => onDiscard(item.id),
                },
              ]}
            />
          </Row>
        }
      >
        <Text numberOfLines={2}>{text.replaceAll("\n", " · ")}</Text>
        <Text variant="label">{formatItemOrigin(item, today)}</Text>
      </ListItem>
    </View>
  );
});
