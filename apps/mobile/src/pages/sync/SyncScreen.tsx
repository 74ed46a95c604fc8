import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { CollapsibleButton } from "../../components/CollapsibleButton";
import { EmptyState } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { RecordList } from "../../components/RecordList";
import { Screen } from "../../components/Screen";
import { showErrorToast } from "../../components/toast";
import type { OutboxItem, QuarantinedItem } from "../../domain/OutboxItem";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOutbox } from "../../hooks/useOutbox";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import { useAppSelector } from "../../redux/hooks";
import { DiscardDialog } from "./DiscardDialog";
import { listResolutions } from "./listResolutions";
import { QuarantinedItemCard } from "./QuarantinedItemCard";
import { RejectedItemCard } from "./RejectedItemCard";
import { useDelayMessage } from "./useDelayMessage";
import { WaitingItemRow } from "./WaitingItemRow";

const MAX_WIDTH = 820;

type ListedItem = OutboxItem | QuarantinedItem;

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useSyncEngine();
  const { retryItem } = useOutbox();
  const isOnline = useIsOnline();
  const delayMessage = useDelayMessage();
  const items = useAppSelector((state) => state.outbox.items);
  const quarantinedItems = useAppSelector((state) => state.outbox.quarantinedItems);
  const [discardedId, setDiscardedId] = useState<string | null>(null);

  const { failedItems, waitingItems, retryableItems } = useMemo(
    () => ({
      failedItems: [
        ...items.filter(({ status }) => status.state === "rejected"),
        ...quarantinedItems,
      ],
      waitingItems: items.filter(({ status }) => status.state === "pending"),
      retryableItems: items.filter((item) =>
        listResolutions(item).some(({ action }) => action === "retry"),
      ),
    }),
    [items, quarantinedItems],
  );
  // An item that syncs while its dialog is open takes the dialog with it.
  const discardedItem = [...failedItems, ...waitingItems].find(({ id }) => id === discardedId);

  const renderItem = useCallback((item: ListedItem): ReactNode => {
    if (!("kind" in item)) return <QuarantinedItemCard item={item} onDiscard={setDiscardedId} />;
    return item.status.state === "rejected" ? (
      <RejectedItemCard item={item} error={item.status.error} onDiscard={setDiscardedId} />
    ) : (
      <WaitingItemRow item={item} onDiscard={setDiscardedId} />
    );
  }, []);

  async function retryAllItems(): Promise<void> {
    for (const { id } of retryableItems) await retryItem(id);
  }

  const sections = [
    {
      key: "failed",
      title: t("sync.attentionSection", { count: failedItems.length }),
      items: failedItems,
      footer: retryableItems.length > 1 && (
        <ButtonRow>
          <Button
            label={t("sync.action.retryAll")}
            variant="surface"
            icon="Refresh"
            onPress={() => void retryAllItems().catch(showErrorToast)}
          />
        </ButtonRow>
      ),
    },
    {
      key: "waiting",
      title: t("sync.waitingSection", { count: waitingItems.length }),
      items: waitingItems,
    },
  ].filter((section) => section.items.length > 0);

  return (
    <Screen
      title={t("sync.title")}
      subtitle={t(isOnline ? "sync.subtitleOnline" : "sync.subtitleOffline")}
      maxWidth={MAX_WIDTH}
      actions={
        <CollapsibleButton
          label={t("sync.syncNow")}
          variant="surface"
          icon="Refresh"
          onPress={() => session.getScope().synchronize()}
        />
      }
    >
      <RecordList<ListedItem>
        label={t("sync.listLabel")}
        sections={sections}
        renderItem={renderItem}
        header={
          isOnline ? (
            waitingItems.length > 0 &&
            delayMessage && <Notice icon="Clock" message={delayMessage} />
          ) : (
            <Notice
              icon="CloudCross"
              isSolid
              title={t("sync.banner.offlineTitle")}
              message={t("sync.banner.offlineMessage")}
            />
          )
        }
        empty={
          <EmptyState
            icon="CloudChange"
            title={t("sync.emptyTitle")}
            message={t("sync.emptyMessage")}
          />
        }
      />
      {discardedItem && <DiscardDialog item={discardedItem} onClose={() => setDiscardedId(null)} />}
    </Screen>
  );
}
