import { hasPermission } from "@hazroom/domain/permissions";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Drawing } from "@hazroom/domain/schemas/suggestion";
import { formatDrawingRef } from "@hazroom/domain/suggestions/drawingLookup";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Column } from "../../../components/Column";
import { Dialog } from "../../../components/Dialog";
import { EmptyState } from "../../../components/EmptyState";
import { Hint } from "../../../components/Hint";
import { IconContainer } from "../../../components/IconContainer";
import { ListItem } from "../../../components/ListItem";
import { NoResults } from "../../../components/NoResults";
import { SearchField } from "../../../components/SearchField";
import { usePrincipal } from "../../../hooks/usePrincipal";
import { useSearch } from "../../../hooks/useSearch";
import { useToday } from "../../../hooks/useToday";
import { formatDateTimeInSentence } from "../../../i18n/formatDate";
import { AddDrawingSheet } from "./AddDrawingSheet";
import { DrawingViewer } from "./DrawingViewer";

type DrawingsDialogProps = { snapshot: StudySnapshot; onClose: () => void };

function getSearchFields(drawing: Drawing): (string | null)[] {
  return [formatDrawingRef(drawing), drawing.title];
}

function compareDrawings(first: Drawing, second: Drawing): number {
  return (
    first.reference.localeCompare(second.reference) || second.lastSequence - first.lastSequence
  );
}

export function DrawingsDialog({ snapshot, onClose }: DrawingsDialogProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [query, setQuery] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const [viewedDrawing, setViewedDrawing] = useState<Drawing | null>(null);
  const drawings = useMemo(() => [...snapshot.drawings].sort(compareDrawings), [snapshot.drawings]);
  const matches = useSearch(drawings, query, getSearchFields);
  const canAdd = hasPermission(usePrincipal(snapshot), "drawing.add");
  const isActive = snapshot.study.status === "active";

  function renderDrawing(drawing: Drawing): ReactNode {
    const addedAt = t("suggestions.drawings.addedAt", {
      time: formatDateTimeInSentence(drawing.createdAt, today),
    });
    return (
      <ListItem
        key={drawing.id}
        variant="plain"
        leading={<IconContainer icon="DocumentText" />}
        title={formatDrawingRef(drawing)}
        subtitle={[drawing.title, addedAt].filter(Boolean).join(" · ")}
        hasChevron
        onPress={() => setViewedDrawing(drawing)}
      />
    );
  }

  if (isAdding) return <AddDrawingSheet snapshot={snapshot} onClose={() => setIsAdding(false)} />;
  return (
    <Dialog
      title={t("suggestions.drawings.title")}
      subtitle={t("suggestions.drawings.message")}
      onClose={onClose}
      notice={isActive && !canAdd && <Hint message={t("suggestions.drawings.facilitatorsOnly")} />}
      actions={
        <>
          <Button
            label={t("common.close")}
            variant="tonal"
            size="large"
            isFlexible
            onPress={onClose}
          />
          {isActive && canAdd && (
            <Button
              label={t("suggestions.drawings.add")}
              icon="Add"
              variant="primary"
              size="large"
              isFlexible
              onPress={() => setIsAdding(true)}
            />
          )}
        </>
      }
    >
      {drawings.length > 1 && (
        <SearchField
          label={t("suggestions.drawings.search")}
          variant="inset"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {drawings.length === 0 ? (
        <EmptyState
          icon="DocumentText"
          title={t("suggestions.drawings.emptyTitle")}
          message={t("suggestions.drawings.emptyMessage")}
          isPlain
        />
      ) : (
        <Column gap={0}>{matches.length > 0 ? matches.map(renderDrawing) : <NoResults />}</Column>
      )}
      {viewedDrawing && (
        <DrawingViewer drawing={viewedDrawing} onClose={() => setViewedDrawing(null)} />
      )}
    </Dialog>
  );
}
