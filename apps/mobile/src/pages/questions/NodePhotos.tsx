import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column } from "../../components/Column";
import { Row } from "../../components/Row";
import { ScalePressable } from "../../components/ScalePressable";
import { SectionLabel } from "../../components/SectionLabel";
import type { StudyView } from "../../domain/StudyView";
import { isInGallery, sortNewestFirst } from "../photos/photoLists";
import { describePhoto } from "../photos/photoText";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import { PhotoViewer } from "../photos/PhotoViewer";
import { useLayout } from "../../theme/useLayout";

/** The newest photos of a node. The viewer swipes through all of them. */
export function NodePhotos({ snapshot, node }: { snapshot: StudyView; node: string }): ReactNode {
  const { t } = useTranslation();
  const columnCount = useLayout().isCompact ? 3 : 4;
  const [viewedId, setViewedId] = useState<string>();
  const photos = useMemo(
    () =>
      sortNewestFirst(snapshot.photos.filter((photo) => photo.node === node && isInGallery(photo))),
    [snapshot.photos, node],
  );
  if (photos.length === 0) return null;

  return (
    <Column gap={8}>
      <SectionLabel
        label={t("questions.nodePhotos")}
        trailing={
          photos.length > columnCount &&
          t("questions.nodePhotoCount", { shownCount: columnCount, count: photos.length })
        }
      />
      <Row>
        {Array.from({ length: columnCount }, (_, index) => photos[index]).map((photo, index) => (
          <View key={photo?.id ?? index} style={styles.column}>
            {photo && (
              <ScalePressable
                aria-label={describePhoto(photo)}
                onPress={() => setViewedId(photo.id)}
              >
                <PhotoThumbnail photo={photo} workspaceId={snapshot.study.workspaceId} isSmall />
              </ScalePressable>
            )}
          </View>
        ))}
      </Row>
      <PhotoViewer
        snapshot={snapshot}
        photos={photos}
        selectedId={viewedId}
        onSelect={setViewedId}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
