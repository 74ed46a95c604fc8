import { countLateDueDates } from "@hazroom/domain/lateness";
import type { StudySummary } from "@hazroom/domain/schemas/study";
import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Row } from "../../components/Row";
import { useApiClient } from "../../hooks/useApiClient";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getOpenRecommendationsQueryOptions } from "../../services/recommendations";
import { PANE_GAP } from "../../theme/metrics";
import { useLayout } from "../../theme/useLayout";
import { MetricCard } from "./MetricCard";
import { OpenSessionCard } from "./OpenSessionCard";

/** The open session of the first study that has one, and the workspace's outstanding work. */
export function StudiesOverview({ studies }: { studies: readonly StudySummary[] }): ReactNode {
  const navigation = useNavigation();
  const { isCompact, isExpanded, hasLargeText } = useLayout();
  const isSingleRow = isExpanded && !hasLargeText;
  const today = useToday();
  const { workspace, membership } = useWorkspace();
  const apiClient = useApiClient();
  const { data: ownRecommendations } = useQuery(
    getOpenRecommendationsQueryOptions(apiClient, workspace.id, membership.userId),
  );

  const activeStudies = studies.filter((study) => study.status === "active");
  const activeStudyIds = new Set(activeStudies.map(({ id }) => id));
  const studyInSession = activeStudies.find((study) => study.openSession !== null);
  const questionCount = activeStudies.reduce((sum, study) => sum + study.openQuestionCount, 0);
  const lateCount = countLateDueDates(
    activeStudies.flatMap((study) => study.openDueDates),
    today,
  );

  return (
    <View style={isSingleRow ? styles.row : styles.column}>
      {studyInSession && <OpenSessionCard study={studyInSession} />}
      <Row
        gap={isCompact ? 8 : 12}
        align="stretch"
        isWrapping
        style={isSingleRow && (studyInSession ? styles.besideSession : styles.fill)}
      >
        <MetricCard
          name="questions"
          count={questionCount}
          icon="MessageQuestion"
          tone="info"
          onPress={() => navigation.navigate("OpenQuestions")}
        />
        <MetricCard
          name="late"
          count={lateCount}
          icon="Clock"
          tone={lateCount > 0 ? "error" : "neutral"}
          onPress={() => navigation.navigate("WorkspaceRecommendations", { filter: "late" })}
        />
        <MetricCard
          name="mine"
          count={ownRecommendations?.filter(({ studyId }) => activeStudyIds.has(studyId)).length}
          icon="TaskSquare"
          tone="brand"
          onPress={() => navigation.navigate("WorkspaceRecommendations", { filter: "mine" })}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: PANE_GAP },
  column: { gap: 12 },
  besideSession: { maxWidth: "52%" },
  fill: { flex: 1 },
});
