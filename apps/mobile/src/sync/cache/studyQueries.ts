import type { StudySummary } from "@hazroom/domain/schemas/study";
import { hashKey, type QueryClient, type QueryObserverOptions } from "@tanstack/react-query";
import { PERSISTED_STUDY_LIST_QUERY } from "../../api/queryClient";
import type { CachedStudy } from "../../domain/StudyView";

/** A study that no screen shows leaves memory after this time, and stays in storage. */
const STUDY_GC_TIME_MS = 5 * 60_000;

export function getStudyQueryKey(studyId: string): ["study", string] {
  return ["study", studyId];
}

export function getStudyQueryOptions(
  studyId: string,
  fetchStudy: (studyId: string) => Promise<CachedStudy>,
): QueryObserverOptions<CachedStudy> {
  return {
    queryKey: getStudyQueryKey(studyId),
    queryFn: () => fetchStudy(studyId),
    gcTime: STUDY_GC_TIME_MS,
    // The merge already keeps unchanged records, without comparing the whole study.
    structuralSharing: false,
  };
}

export function getStudiesQueryOptions(
  workspaceId: string,
  fetchStudies: (workspaceId: string) => Promise<StudySummary[]>,
): QueryObserverOptions<StudySummary[]> {
  return {
    queryKey: ["studies", workspaceId],
    queryFn: () => fetchStudies(workspaceId),
    ...PERSISTED_STUDY_LIST_QUERY,
  };
}

export function getCachedStudy(queryClient: QueryClient, studyId: string): CachedStudy | undefined {
  return queryClient.getQueryData(getStudyQueryKey(studyId));
}

/** Whether a mounted screen shows the study. */
export function isStudyObserved(queryClient: QueryClient, studyId: string): boolean {
  const query = queryClient.getQueryCache().get(hashKey(getStudyQueryKey(studyId)));
  return query?.isActive() ?? false;
}

export function listCachedSummaries(queryClient: QueryClient): StudySummary[] {
  return queryClient
    .getQueriesData<StudySummary[]>({ queryKey: ["studies"] })
    .flatMap(([, summaries]) => summaries ?? []);
}
