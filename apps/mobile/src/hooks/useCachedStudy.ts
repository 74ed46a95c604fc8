import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { CachedStudy } from "../domain/StudyView";
import { getStudyQueryOptions } from "../sync/cache/studyQueries";
import { useSyncEngine } from "./useSyncEngine";

/** The server's records only. Screens that show a study use `useStudy`. */
export function useCachedStudy(studyId: string): UseQueryResult<CachedStudy> {
  const { session } = useSyncEngine();
  return useQuery(getStudyQueryOptions(studyId, (id) => session.getScope().fetchStudy(id)));
}
