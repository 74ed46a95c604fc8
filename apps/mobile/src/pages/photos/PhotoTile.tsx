import type { Photo } from "@hazroom/domain/schemas/photo";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { ScalePressable } from "../../components/ScalePressable";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { usePhotoUpload } from "../../hooks/usePhotoUpload";
import { useToday } from "../../hooks/useToday";
import { createStyles } from "../../theme/createStyles";
import { useLayout } from "../../theme/useLayout";
import { PhotoStateBadge } from "./PhotoStateBadge";
import { formatPhotoSummary } from "./photoText";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { RetryUploadButton } from "./RetryUploadButton";

type PhotoTileProps = {
  photo: Photo;
  workspaceId: string;
  onOpen: (photoId: string) => void;
};

export const PhotoTile = memo(function PhotoTile({
  photo,
  workspaceId,
  onOpen,
}: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, isExpanded, hasLargeText } = useLayout();
  const userId = useCurrentUser().id;
  const today = useToday();
  const upload = usePhotoUpload(photo.id);
  const hasFailed = upload?.state === "failed";
  const isRetryInline = hasFailed && isExpanded && !hasLargeText;

  return (
    <Card padding={7} gap={0} style={styles.card}>
      <ScalePressable pressedScale={0.99} onPress={() => onOpen(photo.id)} style={styles.card}>
        <PhotoThumbnail photo={photo} workspaceId={workspaceId}>
          {photo.number !== null && (
            <View aria-hidden style={styles.number}>
              <StatusBadge label={String(photo.number)} />
            </View>
          )}
          <View style={styles.state}>
            <View style={isCompact ? styles.compactBadge : styles.badge}>
              <PhotoStateBadge photo={photo} isNarrow={isCompact} />
            </View>
            {upload?.state === "uploading" && (
              <View style={styles.track}>
                <View style={[styles.progress, { width: `${upload.progress * 100}%` }]} />
              </View>
            )}
          </View>
        </PhotoThumbnail>
        <View style={[styles.text, isRetryInline && styles.textBesideRetry]}>
          <Text
            variant="titleMedium"
            color={photo.caption === null ? "onSurfaceVariant" : "onSurface"}
            numberOfLines={2}
          >
            {photo.caption ?? t("photos.noCaption")}
          </Text>
          <Text variant="label" numberOfLines={3}>
            {formatPhotoSummary(photo, userId, today)}
          </Text>
        </View>
      </ScalePressable>
      {hasFailed && (
        <View style={isRetryInline && styles.inlineRetry}>
          <RetryUploadButton photoId={photo.id} />
        </View>
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  number: { position: "absolute", top: 8, right: 8 },
  state: { position: "absolute", left: 0, right: 0, bottom: 0 },
  badge: { padding: 8 },
  compactBadge: { padding: 4 },
  track: { height: 8, backgroundColor: colors.outlineVariant },
  progress: { height: 8, backgroundColor: colors.info },
  text: { paddingHorizontal: 8, paddingTop: 14, paddingBottom: 10 },
  textBesideRetry: { paddingRight: 112 },
  inlineRetry: { position: "absolute", right: 7, bottom: 11 },
}));
