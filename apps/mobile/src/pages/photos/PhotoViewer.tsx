import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Photo } from "@hazroom/domain/schemas/photo";
import { StatusBar } from "expo-status-bar";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Column } from "../../components/Column";
import { Dialog } from "../../components/Dialog";
import { IconButton } from "../../components/IconButton";
import { Overlay } from "../../components/Overlay";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { FontSizeLimit } from "../../theme/FontSizeLimit";
import { RADIUS } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { DARK_THEME, ThemeContext } from "../../theme/useTheme";
import { formatPhotoLabel } from "./photoText";
import { PhotoDetails } from "./viewer/PhotoDetails";
import { PhotoSummary } from "./viewer/PhotoSummary";
import { useArrowKeys } from "./viewer/useArrowKeys";
import { ViewerImage } from "./viewer/ViewerImage";

type PhotoViewerProps = {
  snapshot: StudySnapshot;
  /** The photos to swipe through. A selected photo that is not among them is shown alone. */
  photos: readonly Photo[];
  /** The viewer is closed while this is undefined. */
  selectedId: string | undefined;
  onSelect: (photoId: string | undefined) => void;
};

/** The full-screen viewer. It is dark in both themes, so that nothing competes with the photo. */
export function PhotoViewer({ selectedId, ...props }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const photo = selectedId ? props.snapshot.photos.find(({ id }) => id === selectedId) : undefined;
  return (
    photo && (
      <Overlay label={t("photos.viewer.label")} onClose={() => props.onSelect(undefined)}>
        <ThemeContext value={DARK_THEME}>
          <StatusBar style="light" />
          <ViewerContent {...props} photo={photo} />
        </ThemeContext>
      </Overlay>
    )
  );
}

function ViewerContent({
  snapshot,
  photos,
  photo,
  onSelect,
}: Omit<PhotoViewerProps, "selectedId"> & { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { width, height, isCompact } = useLayout();
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const hasSidePanel = !isCompact && width > height;

  const index = photos.findIndex(({ id }) => id === photo.id);
  const previousId = photos[index - 1]?.id;
  const nextId = index === -1 ? undefined : photos[index + 1]?.id;
  const showAdjacentPhoto = useCallback(
    (step: -1 | 1) => {
      const photoId = step === 1 ? nextId : previousId;
      if (photoId !== undefined) onSelect(photoId);
    },
    [nextId, previousId, onSelect],
  );
  const viewerRef = useArrowKeys(showAdjacentPhoto);
  const hasAdjacentPhoto = previousId !== undefined || nextId !== undefined;
  const closeViewer = (): void => onSelect(undefined);
  const details = <PhotoDetails snapshot={snapshot} photo={photo} onRemove={closeViewer} />;

  return (
    <SafeAreaView ref={viewerRef} style={styles.viewer}>
      <FontSizeLimit isPinned>
        {" "}
        <Column flex={1} gap={0}>
          <Row gap={8} style={styles.header}>
            <IconButton icon="CloseCircle" label={t("common.close")} onPress={closeViewer} />
            <Column flex={1} gap={0} style={styles.title}>
              <Text variant="titleLarge" isHeading>
                {formatPhotoLabel(photo)}
              </Text>
              {hasAdjacentPhoto && (
                <Text variant="label">
                  {t("photos.viewer.position", { position: index + 1, count: photos.length })}
                </Text>
              )}
            </Column>
            {hasAdjacentPhoto && (
              <>
                <IconButton
                  icon="ArrowLeft2"
                  label={t("photos.viewer.previous")}
                  isDisabled={previousId === undefined}
                  onPress={() => showAdjacentPhoto(-1)}
                />
                <IconButton
                  icon="ArrowRight2"
                  label={t("photos.viewer.next")}
                  isDisabled={nextId === undefined}
                  onPress={() => showAdjacentPhoto(1)}
                />
              </>
            )}
          </Row>
          <ViewerImage
            key={photo.id}
            photo={photo}
            workspaceId={snapshot.study.workspaceId}
            onSwipe={showAdjacentPhoto}
          />
          {!hasSidePanel && (
            <PhotoSummary photo={photo} onShowDetails={() => setIsDetailsOpen(true)} />
          )}
        </Column>
      </FontSizeLimit>
      {hasSidePanel && (
        <ScrollView tabIndex={0} style={styles.panel} contentContainerStyle={styles.panelContent}>
          {details}
        </ScrollView>
      )}
      {!hasSidePanel && isDetailsOpen && (
        <Dialog title={formatPhotoLabel(photo)} onClose={() => setIsDetailsOpen(false)}>
          {details}
        </Dialog>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, flexDirection: "row", backgroundColor: DARK_THEME.colors.background },
  header: { padding: 16 },
  title: { paddingLeft: 4 },
  panel: {
    flexGrow: 0,
    width: 360,
    maxWidth: "40%",
    margin: 16,
    borderRadius: RADIUS.card,
    backgroundColor: DARK_THEME.colors.surface,
  },
  panelContent: { gap: 16, padding: 20 },
});
