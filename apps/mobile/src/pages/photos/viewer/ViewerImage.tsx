import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AuthenticatedImage, CachedImage } from "../../../components/AuthenticatedImage";
import { Column } from "../../../components/Column";
import { EmptyState } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { ProgressBar } from "../../../components/ProgressBar";
import { ZoomableView } from "../../../components/ZoomableView";
import { useImageUri } from "../../../hooks/useImageUri";
import { getPhotoSource } from "../photoLists";
import { describePhoto } from "../photoText";

type ViewerImageProps = { photo: Photo; workspaceId: string; onSwipe: (step: -1 | 1) => void };

export function ViewerImage(props: ViewerImageProps): ReactNode {
  const { t } = useTranslation();
  if (props.photo.redactReason === null) return <ZoomablePhoto {...props} />;
  return (
    <Column flex={1} justify="center" style={styles.redacted}>
      <EmptyState
        icon="EyeSlash"
        title={t("photos.redact.done")}
        message={t("photos.viewer.erased")}
        isPlain
      />
    </Column>
  );
}

function ZoomablePhoto({ photo, workspaceId, onSwipe }: ViewerImageProps): ReactNode {
  const { t } = useTranslation();
  const image = useImageUri(getPhotoSource(photo, workspaceId, "photo"));

  return (
    <View style={styles.container}>
      <ZoomableView aspectRatio={photo.width / photo.height} onSwipe={onSwipe}>
        {/* The thumbnail stands in until the full image is on the device. */}
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <AuthenticatedImage
            source={getPhotoSource(photo, workspaceId, "thumbnail")}
            accessibilityLabel=""
            isSmall
            style={styles.container}
          />
        </View>
        {image.status === "ready" && (
          <CachedImage uri={image.uri} accessibilityLabel={describePhoto(photo)} isZoomable />
        )}
      </ZoomableView>
      <View style={styles.status}>
        {image.status === "loading" && (
          <ProgressBar accessibilityLabel={t("photos.viewer.fullSize.loading")} />
        )}
        {image.status !== "loading" && image.status !== "ready" && (
          <Notice
            tone={image.status === "offline" ? "info" : "error"}
            message={t(`photos.viewer.fullSize.${image.status}`)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  redacted: { padding: 16 },
  status: { position: "absolute", top: 0, left: 16, right: 16, pointerEvents: "none" },
});
