import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AuthenticatedImage } from "../../../components/AuthenticatedImage";
import { createStyles } from "../../../theme/createStyles";
import { RADIUS } from "../../../theme/metrics";
import type { PhotoDraft } from "./photoDrafts";

type DraftPreviewProps = { draft: PhotoDraft; workspaceId: string; action: ReactNode };

/** A tall photo gets this frame at least, so that the caption field stays in view. */
const MIN_ASPECT_RATIO = 4 / 3;
const MAX_ASPECT_RATIO = 2;

/** Shows the whole frame, uncropped, so that its author sees everything the photo reveals. */
export function DraftPreview({ draft, workspaceId, action }: DraftPreviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, draft.width / draft.height),
  );
  return (
    <View>
      <AuthenticatedImage
        source={{ kind: "photo", workspaceId, imageId: draft.id, queuedPath: draft.filePath }}
        accessibilityLabel={t("photos.capture.preview")}
        contentFit="contain"
        style={[styles.image, { aspectRatio }]}
      />
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceVariant },
  action: { position: "absolute", right: 8, bottom: 8 },
}));
