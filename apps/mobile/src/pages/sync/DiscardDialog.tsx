import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { LabeledValue } from "../../components/LabeledValue";
import type { OutboxItem, QuarantinedItem } from "../../domain/OutboxItem";
import { useOutbox } from "../../hooks/useOutbox";
import { formatItemText, formatItemTitle } from "./describeOutboxItem";
import { getConflictingRecord } from "./listResolutions";
import { OutboxItemIcon } from "./OutboxItemIcon";

type DiscardDialogProps = { item: OutboxItem | QuarantinedItem; onClose: () => void };

export function DiscardDialog({ item, onClose }: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  const { discardItem } = useOutbox();
  const isConflict = "kind" in item && getConflictingRecord(item) !== null;
  return (
    <ConfirmDialog
      title={t(isConflict ? "sync.discard.conflictTitle" : "sync.discard.title")}
      message={t(isConflict ? "sync.discard.conflictMessage" : "sync.discard.message")}
      confirmLabel={t(isConflict ? "sync.action.keepTheirs" : "sync.action.discard")}
      isDestructive={!isConflict}
      onConfirm={() => discardItem(item.id)}
      onClose={onClose}
    >
      {"kind" in item && (
        <Card variant="inset">
          {item.kind === "photo" && <OutboxItemIcon item={item} />}
          <LabeledValue label={formatItemTitle(item)} value={formatItemText(item)} />
        </Card>
      )}
    </ConfirmDialog>
  );
}
