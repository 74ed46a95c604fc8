import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Photo } from "@hazroom/domain/schemas/photo";
import { useMemo, useState } from "react";
import type { Option } from "../../components/Option";
import { useSearch } from "../../hooks/useSearch";
import { getPhotoSearchFields, isInGallery, listPhotoNodes, sortNewestFirst } from "./photoLists";

type GalleryFilter = { query: string; node: string | null; isWithdrawn: boolean };

type Gallery = {
  filter: GalleryFilter;
  updateFilter: (changes: Partial<GalleryFilter>) => void;
  isFiltered: boolean;
  nodeOptions: Option<string>[];
  /** Counts redacted photos too. */
  withdrawnCount: number;
  visiblePhotos: readonly Photo[];
};

export function useGallery({ study, photos }: StudySnapshot): Gallery {
  const [filter, setFilter] = useState<GalleryFilter>({
    query: "",
    node: null,
    isWithdrawn: false,
  });
  const { query, node, isWithdrawn } = filter;

  const nodeOptions = useMemo(
    () => listPhotoNodes(study.nodes, photos).map((name) => ({ value: name, label: name })),
    [study.nodes, photos],
  );
  const withdrawnCount = useMemo(() => photos.length - photos.filter(isInGallery).length, [photos]);
  const filteredPhotos = useMemo(
    () =>
      sortNewestFirst(photos).filter(
        (photo) => isInGallery(photo) !== isWithdrawn && (node === null || photo.node === node),
      ),
    [photos, node, isWithdrawn],
  );

  return {
    filter,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    isFiltered: query.trim() !== "" || node !== null || isWithdrawn,
    nodeOptions,
    withdrawnCount,
    visiblePhotos: useSearch(filteredPhotos, query, getPhotoSearchFields),
  };
}
