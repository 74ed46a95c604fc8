import { MAX_EVIDENCE_PHOTOS } from "@hazroom/domain/limits";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Photo } from "@hazroom/domain/schemas/photo";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Dialog } from "../../components/Dialog";
import { EmptyState } from "../../components/EmptyState";
import { playSelectionHaptic } from "../../components/haptics";
import { Icon } from "../../components/Icon";
import { NoResults } from "../../components/NoResults";
import { Notice } from "../../components/Notice";
import { RecordList } from "../../components/RecordList";
import { ScalePressable } from "../../components/ScalePressable";
import { SearchField } from "../../components/SearchField";
import { Text } from "../../components/Text";
import { showErrorToast } from "../../components/toast";
import { useSearch } from "../../hooks/useSearch";
import { createStyles } from "../../theme/createStyles";
import { RADIUS } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { EvidenceThumbnail } from "./EvidenceThumbnail";
import { getPhotoSearchFields, isInGallery, sortNewestFirst } from "./photoLists";
import { describePhoto } from "./photoText";

type PhotoChooserProps = {
  snapshot: StudySnapshot;
  photoIds: readonly string[];
  onChange: (photoIds: string[]) => unknown;
  onClose: () => void;
};

export function PhotoChooser({
  snapshot,
  photoIds,
  onChange,
  onClose,
}: PhotoChooserProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, hasLargeText } = useLayout();
  const [query, setQuery] = useState("");
  // Only the user's own choices are held, so a link that someone else adds meanwhile is kept.
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const selectedIds = [...new Set([...photoIds, ...Object.keys(choices)])].filter(
    (id) => choices[id] !== false,
  );
  const isAtLimit = selectedIds.length >= MAX_EVIDENCE_PHOTOS;
  // The server would refuse a link to a failed upload. A linked photo is always listed, so that it
  // can be unlinked.
  const photos = useMemo(
    () =>
      sortNewestFirst(snapshot.photos).filter(
        (photo) =>
          (isInGallery(photo) && photo.uploadState !== "failed") || photoIds.includes(photo.id),
      ),
    [snapshot.photos, photoIds],
  );
  const matchingPhotos = useSearch(photos, query, getPhotoSearchFields);

  async function confirmSelection(): Promise<void> {
    if (selectedIds.join() !== photoIds.join()) await onChange(selectedIds);
    onClose();
  }

  function renderPhoto(photo: Photo): ReactNode {
    const isSelected = selectedIds.includes(photo.id);
    return (
      <ScalePressable
        role="checkbox"
        aria-label={describePhoto(photo)}
        aria-checked={isSelected}
        disabled={isAtLimit && !isSelected}
        onPress={() => {
          playSelectionHaptic();
          setChoices({ ...choices, [photo.id]: !isSelected });
        }}
        style={[styles.option, isSelected && styles.selected]}
      >
        <EvidenceThumbnail photo={photo} workspaceId={snapshot.study.workspaceId}>
          <View style={styles.checkbox}>
            <Icon
              name={isSelected ? "TickCircle" : "Record"}
              size={26}
              color={isSelected ? "secondary" : "outline"}
              isBold={isSelected}
            />
          </View>
        </EvidenceThumbnail>
        <Text variant="label" color="onSurface" numberOfLines={2} style={styles.label}>
          {describePhoto(photo)}
        </Text>
      </ScalePressable>
    );
  }

  return (
    <Dialog
      title={t("photos.evidence.title")}
      subtitle={t("photos.evidence.selected", { count: selectedIds.length })}
      isWide
      isScrollable={false}
      onClose={onClose}
      notice={
        isAtLimit && (
          <Notice message={t("photos.evidence.limitReached", { count: MAX_EVIDENCE_PHOTOS })} />
        )
      }
      actions={
        <>
          <Button
            label={t("common.cancel")}
            variant="tonal"
            size="large"
            isFlexible
            onPress={onClose}
          />
          <Button
            label={t("common.done")}
            size="large"
            isFlexible
            onPress={() => void confirmSelection().catch(showErrorToast)}
          />
        </>
      }
    >
      {photos.length === 0 ? (
        <EmptyState
          icon="Gallery"
          title={t("photos.emptyTitle")}
          message={t("photos.evidence.emptyMessage")}
          isPlain
        />
      ) : (
        <RecordList
          label={t("photos.title")}
          items={matchingPhotos}
          renderItem={renderPhoto}
          columnCount={(isCompact ? 2 : 4) - (hasLargeText ? 1 : 0)}
          toolbar={
            <SearchField
              variant="inset"
              label={t("photos.search")}
              value={query}
              onChangeText={setQuery}
            />
          }
          empty={<NoResults />}
          isNested
        />
      )}
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexGrow: 1,
    padding: 4,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS.photo + 6,
  },
  selected: { borderColor: colors.secondary },
  checkbox: {
    position: "absolute",
    top: 6,
    right: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  label: { margin: 6 },
}));
