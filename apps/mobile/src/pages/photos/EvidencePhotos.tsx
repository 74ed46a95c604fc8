import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Row } from "../../components/Row";
import { ScalePressable } from "../../components/ScalePressable";
import { useStudy } from "../../hooks/useStudy";
import { EvidenceThumbnail } from "./EvidenceThumbnail";
import { PhotoChooser } from "./PhotoChooser";
import { describePhoto } from "./photoText";
import { PhotoViewer } from "./PhotoViewer";

type EvidencePhotosProps = {
  studyId: string;
  photoIds: readonly string[];
  /** Adds a button that opens the chooser, which shows the error if this rejects. */
  onChange?: (photoIds: string[]) => unknown;
};

/** The photos that a record cites, as thumbnails that open the viewer. */
export function EvidencePhotos({ studyId, photoIds, onChange }: EvidencePhotosProps): ReactNode {
  const { t } = useTranslation();
  const { data: snapshot } = useStudy(studyId);
  const [viewedId, setViewedId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const allPhotos = snapshot?.photos;
  const photos = useMemo(
    () => photoIds.flatMap((photoId) => allPhotos?.find(({ id }) => id === photoId) ?? []),
    [allPhotos, photoIds],
  );
  if (snapshot === undefined) return null;

  return (
    <Row isWrapping>
      {photos.map((photo) => (
        <ScalePressable
          key={photo.id}
          aria-label={describePhoto(photo)}
          onPress={() => setViewedId(photo.id)}
          style={styles.thumbnail}
        >
          <EvidenceThumbnail photo={photo} workspaceId={snapshot.study.workspaceId} />
        </ScalePressable>
      ))}
      {onChange && (
        <Button
          label={photos.length === 0 ? t("photos.evidence.link") : t("photos.evidence.change")}
          icon="GalleryAdd"
          variant="tonal"
          onPress={() => setIsChoosing(true)}
        />
      )}
      {onChange && isChoosing && (
        <PhotoChooser
          snapshot={snapshot}
          photoIds={photoIds}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
      <PhotoViewer
        snapshot={snapshot}
        photos={photos}
        selectedId={viewedId}
        onSelect={setViewedId}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 136 },
});
