import type { StudySummary } from "@hazroom/domain/schemas/study";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getStudiesQueryOptions } from "../sync/cache/studyQueries";
import { useSyncEngine } from "./useSyncEngine";

export function useStudies(workspaceId: string): UseQueryResult<StudySummary[]> {
  const { session } = useSyncEngine();
  return useQuery(getStudiesQueryOptions(workspaceId, (id) => session.getScope().fetchStudies(id)));
}
