import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AuthenticatedImage } from "../../../components/AuthenticatedImage";
import { Column } from "../../../components/Column";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import type { ImageSource } from "../../../domain/ImageCache";
import { createStyles } from "../../../theme/createStyles";
import { RADIUS } from "../../../theme/metrics";
import type { PhotoDraft } from "./photoDrafts";

type DraftPreviewProps = {
  draft: PhotoDraft;
  laterDrafts: readonly PhotoDraft[];
  workspaceId: string;
  action: ReactNode;
};

/** A tall photo gets this frame at least, so that the caption field stays in view. */
const MIN_ASPECT_RATIO = 4 / 3;
const MAX_ASPECT_RATIO = 2;
const THUMBNAIL_COUNT = 4;

/** Shows the whole frame, uncropped, so that its author sees everything the photo reveals. */
export function DraftPreview({
  draft,
  laterDrafts,
  workspaceId,
  action,
}: DraftPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, draft.width / draft.height),
  );
  const hiddenCount = laterDrafts.length - THUMBNAIL_COUNT;

  function getSource({ id, filePath }: PhotoDraft): ImageSource {
    return { kind: "photo", workspaceId, imageId: id, queuedPath: filePath };
  }

  return (
    <Column gap={8}>
      <View>
        <AuthenticatedImage
          source={getSource(draft)}
          accessibilityLabel={t("photos.capture.preview")}
          contentFit="contain"
          style={[styles.image, { aspectRatio }]}
        />
        <View style={styles.action}>{action}</View>
      </View>
      {laterDrafts.length > 0 && (
        <Row aria-hidden gap={6} isWrapping>
          <Text variant="label">{t("photos.capture.upNext")}</Text>
          {laterDrafts.slice(0, THUMBNAIL_COUNT).map((laterDraft) => (
            <AuthenticatedImage
              key={laterDraft.id}
              source={getSource(laterDraft)}
              accessibilityLabel=""
              isSmall
              style={styles.thumbnail}
            />
          ))}
          {hiddenCount > 0 && <Text variant="label">+{hiddenCount}</Text>}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant },
  action: { position: "absolute", right: 8, bottom: 8 },
  thumbnail: { width: 48, height: 48, borderRadius: RADIUS.icon },
}));
