import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AuthenticatedImage } from "../../components/AuthenticatedImage";
import { IconContainer } from "../../components/IconContainer";
import type { IconName } from "../../components/icons";
import type { OutboxItem } from "../../domain/OutboxItem";
import { getItemRecordType, type ItemRecordType } from "../../sync/outbox/itemRelations";
import { RADIUS } from "../../theme/metrics";
import { formatItemTitle } from "./describeOutboxItem";

const SIZE = 48;

const ICON_BY_RECORD_TYPE: Record<ItemRecordType, IconName> = {
  session: "People",
  attendance: "UserTick",
  question: "MessageQuestion",
  recommendation: "TaskSquare",
  comment: "MessageText",
  study: "Category",
  photo: "Gallery",
};

export function OutboxItemIcon({ item }: { item: OutboxItem }): ReactNode {
  if (item.kind === "mutation") {
    return <IconContainer icon={ICON_BY_RECORD_TYPE[getItemRecordType(item)]} size={SIZE} />;
  }
  const { id, workspaceId, filePath, caption } = item.photo;
  return (
    <AuthenticatedImage
      source={{ kind: "thumbnail", workspaceId, imageId: id, queuedPath: filePath }}
      accessibilityLabel={caption ?? formatItemTitle(item)}
      isSmall
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZE, height: SIZE, borderRadius: RADIUS.photo, overflow: "hidden" },
});
