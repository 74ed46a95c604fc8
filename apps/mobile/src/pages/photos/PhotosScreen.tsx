import type { Photo } from "@hazroom/domain/schemas/photo";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../components/Chip";
import { Column } from "../../components/Column";
import { FilterChip } from "../../components/FilterChip";
import { NoResults } from "../../components/NoResults";
import { RecordList } from "../../components/RecordList";
import { Row } from "../../components/Row";
import { SearchField } from "../../components/SearchField";
import type { StudyTabProps } from "../../domain/navigation";
import { PANE_GAP } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { CaptureTile } from "./CaptureTile";
import { PhotosEmptyState } from "./PhotosEmptyState";
import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";
import { UnsavedPhotosNotice } from "./UnsavedPhotosNotice";
import { useGallery } from "./useGallery";
import { usePhotoCapture } from "./usePhotoCapture";

const COLUMN_COUNTS = { compact: 2, medium: 3, expanded: 4 };
const CAPTURE_ITEM = { id: "capture" };

type GalleryItem = Photo | typeof CAPTURE_ITEM;

export function PhotosScreen({
  studyId,
  snapshot,
  selectedId,
  onSelect,
}: StudyTabProps): ReactNode {
  const { t } = useTranslation();
  const { sizeClass, isCompact, hasLargeText } = useLayout();
  const { isDismissed, reviewDrafts } = usePhotoCapture();
  const gallery = useGallery(snapshot);
  const { filter, updateFilter, visiblePhotos, withdrawnCount } = gallery;
  const { workspaceId, status } = snapshot.study;

  const isArchived = status === "archived";
  const hasCaptureTile =
    !isArchived && !filter.isWithdrawn && filter.query === "" && visiblePhotos.length > 0;
  const items = useMemo<readonly GalleryItem[]>(
    () => (hasCaptureTile ? [CAPTURE_ITEM, ...visiblePhotos] : visiblePhotos),
    [hasCaptureTile, visiblePhotos],
  );

  const renderItem = (item: GalleryItem): ReactNode =>
    "sha256" in item ? (
      <PhotoTile photo={item} workspaceId={workspaceId} onOpen={onSelect} />
    ) : (
      <CaptureTile />
    );

  const toolbar = snapshot.photos.length > 0 && (
    <Row isWrapping style={styles.toolbar}>
      <View style={styles.search}>
        <SearchField
          label={t("photos.search")}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
        />
      </View>
      {gallery.nodeOptions.length > 0 && (
        <FilterChip
          label={t("common.node")}
          allLabel={t("common.allNodes")}
          options={gallery.nodeOptions}
          value={filter.node}
          onChange={(node) => updateFilter({ node })}
        />
      )}
      {(withdrawnCount > 0 || filter.isWithdrawn) && (
        <Chip
          label={t("photos.showWithdrawn", { count: withdrawnCount })}
          variant="surface"
          isSelected={filter.isWithdrawn}
          onPress={() => updateFilter({ isWithdrawn: !filter.isWithdrawn })}
        />
      )}
    </Row>
  );

  return (
    <Column flex={1}>
      {isDismissed && <UnsavedPhotosNotice studyIds={[studyId]} onReview={reviewDrafts} />}
      <RecordList
        label={t("photos.title")}
        items={items}
        renderItem={renderItem}
        columnCount={COLUMN_COUNTS[sizeClass] - (hasLargeText ? 1 : 0)}
        gap={isCompact ? 8 : PANE_GAP}
        toolbar={toolbar}
        empty={gallery.isFiltered ? <NoResults /> : <PhotosEmptyState isArchived={isArchived} />}
      />
      <PhotoViewer
        snapshot={snapshot}
        photos={visiblePhotos}
        selectedId={selectedId}
        onSelect={onSelect}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: 4 },
  search: { flexGrow: 1, flexBasis: 180, maxWidth: 420 },
});
