import type { StudySummary } from "@hazroom/domain/schemas/study";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { NoResults } from "../../components/NoResults";
import { QueryState } from "../../components/QueryState";
import { RecordList } from "../../components/RecordList";
import { SearchField } from "../../components/SearchField";
import { SectionLabel } from "../../components/SectionLabel";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import { useSearch } from "../../hooks/useSearch";
import { useStudies } from "../../hooks/useStudies";
import { useWorkspace } from "../../hooks/useWorkspace";
import { PANE_GAP } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { AuditNotices } from "../audit/AuditNotices";
import { UnsavedPhotosNotice } from "../photos/UnsavedPhotosNotice";
import { SubscriptionBanner } from "../plan/SubscriptionBanner";
import { InvitationBanner } from "../workspaces/InvitationBanner";
import { NewStudyButton } from "./NewStudyButton";
import { StudiesOverview } from "./StudiesOverview";
import { StudyCard } from "./StudyCard";

const COLUMN_COUNTS = { compact: 1, medium: 2, expanded: 3 };

export function StudiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { sizeClass, isCompact, hasLargeText } = useLayout();
  const { workspace } = useWorkspace();
  const { effectivePlan, studyCount, studyLimit } = useEntitlement();
  const studiesQuery = useStudies(workspace.id);
  const openRecord = useOpenRecord();
  const [query, setQuery] = useState("");

  const studies = useMemo(
    () => [...(studiesQuery.data ?? [])].sort(compareStudies),
    [studiesQuery.data],
  );
  const matches = useSearch(studies, query, getSearchFields);
  const usage = t(studyLimit === null ? "studies.unlimitedUsage" : "studies.usage", {
    count: studyCount,
    limit: studyLimit ?? 0,
    plan: t(`plan.names.${effectivePlan}`),
  });

  const emptyState =
    studies.length > 0 ? (
      <NoResults />
    ) : (
      <EmptyState
        icon="Category"
        title={t("studies.emptyTitle")}
        message={t(
          effectivePlan === "basic" ? "studies.emptyBasicMessage" : "studies.emptyMessage",
        )}
      >
        <NewStudyButton />
      </EmptyState>
    );

  return (
    <RecordList
      label={t("studies.all")}
      items={matches}
      renderItem={renderStudy}
      columnCount={Math.max(1, COLUMN_COUNTS[sizeClass] - (hasLargeText ? 1 : 0))}
      gap={isCompact ? 10 : PANE_GAP}
      onRefresh={studiesQuery.refetch}
      empty={
        <View style={styles.empty}>
          <QueryState query={studiesQuery}>{() => emptyState}</QueryState>
        </View>
      }
      header={
        <>
          <SubscriptionBanner />
          <InvitationBanner />
          <AuditNotices />
          <UnsavedPhotosNotice
            studyIds={studies.map(({ id }) => id)}
            onReview={(studyId) => openRecord(studyId, "Photos")}
          />
          {studies.length > 0 && (
            <>
              <StudiesOverview studies={studies} />
              <View style={isCompact ? styles.stackedToolbar : styles.toolbar}>
                <SearchField
                  label={t("studies.search")}
                  value={query}
                  onChangeText={setQuery}
                  style={!isCompact && styles.search}
                />
                <View style={styles.usage}>
                  <SectionLabel label={usage} />
                </View>
              </View>
            </>
          )}
        </>
      }
    />
  );
}

function renderStudy(study: StudySummary): ReactNode {
  return <StudyCard study={study} />;
}

function getSearchFields(study: StudySummary): (string | null)[] {
  return [study.title, study.facility, study.chairName, ...study.nodes];
}

/** Active studies come first, and within each status the most recently changed. */
function compareStudies(first: StudySummary, second: StudySummary): number {
  return (
    first.status.localeCompare(second.status) || second.changedAt.localeCompare(first.changedAt)
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: PANE_GAP,
    marginTop: 4,
  },
  stackedToolbar: { gap: 12 },
  search: { flexBasis: 366, flexShrink: 1 },
  usage: { flexShrink: 1, paddingHorizontal: 4 },
  empty: { minHeight: 360 },
});
