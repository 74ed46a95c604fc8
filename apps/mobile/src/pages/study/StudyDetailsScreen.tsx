import { compareRecordNumbers, formatRecordLabel } from "@hazroom/domain/recordLabels";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../components/Column";
import { EmptyState } from "../../components/EmptyState";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { NoResults } from "../../components/NoResults";
import { RecordList } from "../../components/RecordList";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { ScrollArea } from "../../components/ScrollArea";
import { SearchField } from "../../components/SearchField";
import type { ScreenProps } from "../../domain/navigation";
import type { StudyView } from "../../domain/StudyView";
import { useSearch } from "../../hooks/useSearch";
import { formatShortDate } from "../../i18n/formatDate";
import { MAX_SINGLE_PANE_WIDTH, PANE_GAP } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { SignOffSummary } from "../audit/SignOffSummary";
import { StudyDetailsCard } from "./StudyDetailsCard";
import { StudyLoader } from "./StudyLoader";

type NodeCoverage = { node: string; sessionLabels: string[] };

export function StudyDetailsScreen({ route }: ScreenProps<"StudyDetails">): ReactNode {
  return (
    <StudyLoader studyId={route.params.studyId}>
      {(snapshot) => <StudyDetails snapshot={snapshot} />}
    </StudyLoader>
  );
}

function StudyDetails({ snapshot }: { snapshot: StudyView }): ReactNode {
  const { t } = useTranslation();
  const { isExpanded } = useLayout();
  const [query, setQuery] = useState("");
  const { study, sessions } = snapshot;
  const coverages = useMemo(
    () => listNodeCoverages(study.nodes, sessions),
    [study.nodes, sessions],
  );
  const matches = useSearch(coverages, query, getSearchFields);

  const summary = (
    <>
      <StudyDetailsCard snapshot={snapshot} />
      <SignOffSummary studyId={study.id} />
    </>
  );

  return (
    <Screen
      title={t("study.details.title")}
      subtitle={study.title}
      maxWidth={isExpanded ? undefined : MAX_SINGLE_PANE_WIDTH}
    >
      <Row flex={1} gap={PANE_GAP} align="stretch">
        {isExpanded && (
          <Column flex={1}>
            <ScrollArea>{summary}</ScrollArea>
          </Column>
        )}
        <RecordList
          label={t("study.details.nodeList")}
          items={matches}
          getKey={({ node }) => node}
          header={
            <>
              {!isExpanded && summary}
              {coverages.length > 0 && (
                <SearchField
                  label={t("study.details.searchNodes", { count: coverages.length })}
                  value={query}
                  onChangeText={setQuery}
                />
              )}
            </>
          }
          empty={
            coverages.length > 0 ? (
              <NoResults />
            ) : (
              <EmptyState
                icon="Hierarchy"
                title={t("study.details.noNodesTitle")}
                message={t("study.details.noNodesMessage")}
              />
            )
          }
          renderItem={({ node, sessionLabels }) => (
            <ListItem
              leading={
                <IconContainer
                  icon="Hierarchy"
                  tone={sessionLabels.length > 0 ? "neutral" : "info"}
                />
              }
              title={node}
              subtitle={
                sessionLabels.length > 0
                  ? t("study.details.coveredIn", { sessions: sessionLabels.join(", ") })
                  : t("study.details.notCovered")
              }
            />
          )}
        />
      </Row>
    </Screen>
  );
}

function listNodeCoverages(
  nodes: readonly string[],
  sessions: StudyView["sessions"],
): NodeCoverage[] {
  const labelsByNode = new Map<string, string[]>(nodes.map((node) => [node, []]));
  for (const session of sessions
    .filter(({ state }) => state === "closed")
    .sort(compareRecordNumbers)) {
    const label = formatRecordLabel("session", session.number) ?? formatShortDate(session.date);
    for (const node of session.nodes) labelsByNode.get(node)?.push(label);
  }
  return Array.from(labelsByNode, ([node, sessionLabels]) => ({ node, sessionLabels }));
}

function getSearchFields({ node }: NodeCoverage): string[] {
  return [node];
}
