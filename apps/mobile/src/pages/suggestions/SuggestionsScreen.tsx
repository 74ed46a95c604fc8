import { hasPermission } from "@hazroom/domain/permissions";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../components/ActionMenu";
import { ListDetailLayout } from "../../components/ListDetailLayout";
import type { StudyTabProps } from "../../domain/navigation";
import { usePrincipal } from "../../hooks/usePrincipal";
import { useLayout } from "../../theme/useLayout";
import { SuggestionDetail } from "./card/SuggestionDetail";
import { ActivityArea } from "./decision/ActivityArea";
import { useDecider } from "./decision/useDecider";
import { DrawingsDialog } from "./drawings/DrawingsDialog";
import { ImportFlow } from "./import/ImportFlow";
import { QueueEmptyState } from "./queue/QueueEmptyState";
import { SuggestionList } from "./queue/SuggestionList";
import { useReviewQueue } from "./queue/useReviewQueue";
import { SuggestionsEmptyState } from "./SuggestionsEmptyState";
import { TrackRecordDialog } from "./TrackRecordDialog";

export function SuggestionsScreen(props: StudyTabProps): ReactNode {
  const { snapshot, onSelect } = props;
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const { queue, selectedIndex } = useReviewQueue(props);
  const decider = useDecider();
  const [dialog, setDialog] = useState<"import" | "drawings" | "trackRecord" | null>(null);
  const canImport =
    hasPermission(usePrincipal(snapshot), "suggestion.import") &&
    snapshot.study.status === "active";

  const openIndex = isExpanded ? Math.max(selectedIndex, 0) : selectedIndex;
  const openSuggestion = queue.items[openIndex];
  const dialogProps = { snapshot, onClose: () => setDialog(null) };
  const menu = useMemo(
    () => (
      <ActionMenu
        label={t("suggestions.list.menu")}
        variant="surface"
        items={[
          canImport && {
            label: t("suggestions.import.action"),
            icon: "DocumentUpload",
            onPress: () => setDialog("import"),
          },
          {
            label: t("suggestions.drawings.title"),
            icon: "DocumentText",
            onPress: () => setDialog("drawings"),
          },
          {
            label: t("suggestions.trackRecord.title"),
            icon: "Chart",
            onPress: () => setDialog("trackRecord"),
          },
        ]}
      />
    ),
    [canImport, t],
  );

  return (
    <ActivityArea onActivity={decider.recordActivity}>
      {snapshot.suggestions.length === 0 ? (
        <SuggestionsEmptyState
          study={snapshot.study}
          onImport={canImport ? () => setDialog("import") : null}
          onOpenDrawings={() => setDialog("drawings")}
        />
      ) : (
        <ListDetailLayout
          list={
            <SuggestionList
              queue={queue}
              openId={openSuggestion?.id}
              onSelect={onSelect}
              menu={menu}
            />
          }
          detail={
            openSuggestion && (
              <SuggestionDetail
                snapshot={snapshot}
                suggestion={openSuggestion}
                index={openIndex}
                items={queue.items}
                isInHistory={queue.filters.view === "history"}
                decider={decider}
                onSelect={onSelect}
                onDismissDecided={queue.dismissDecided}
              />
            )
          }
          isDetailOpen={selectedIndex !== -1}
          onCloseDetail={() => onSelect(undefined)}
          placeholder={<QueueEmptyState queue={queue} />}
        />
      )}
      {dialog === "import" && (
        <ImportFlow
          {...dialogProps}
          onImported={() =>
            queue.updateFilters({ view: "pending", node: null, kind: null, query: "" })
          }
        />
      )}
      {dialog === "drawings" && <DrawingsDialog {...dialogProps} />}
      {dialog === "trackRecord" && <TrackRecordDialog {...dialogProps} />}
    </ActivityArea>
  );
}
