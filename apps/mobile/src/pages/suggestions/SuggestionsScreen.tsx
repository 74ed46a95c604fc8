import { hasPermission } from "@hazroom/domain/permissions";
import { type ReactNode, useState } from "react";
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
  const queue = useReviewQueue(props);
  const decider = useDecider();
  const [dialog, setDialog] = useState<"import" | "drawings" | "trackRecord" | null>(null);
  const canImport =
    hasPermission(usePrincipal(snapshot), "suggestion.import") &&
    snapshot.study.status === "active";

  const openIndex = isExpanded ? Math.max(queue.selectedIndex, 0) : queue.selectedIndex;
  const openSuggestion = queue.items[openIndex];
  const openImport = (): void => setDialog("import");
  const openDrawings = (): void => setDialog("drawings");
  const dialogProps = { snapshot, onClose: () => setDialog(null) };
  const menu = (
    <ActionMenu
      label={t("suggestions.list.menu")}
      variant="surface"
      items={[
        canImport && {
          label: t("suggestions.import.action"),
          icon: "DocumentUpload",
          onPress: openImport,
        },
        { label: t("suggestions.drawings.title"), icon: "DocumentText", onPress: openDrawings },
        {
          label: t("suggestions.trackRecord.title"),
          icon: "Chart",
          onPress: () => setDialog("trackRecord"),
        },
      ]}
    />
  );

  return (
    <ActivityArea onActivity={decider.recordActivity}>
      {snapshot.suggestions.length === 0 ? (
        <SuggestionsEmptyState
          study={snapshot.study}
          onImport={canImport ? openImport : null}
          onOpenDrawings={openDrawings}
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
                queue={queue}
                decider={decider}
                onSelect={onSelect}
              />
            )
          }
          isDetailOpen={queue.selectedIndex !== -1}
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
