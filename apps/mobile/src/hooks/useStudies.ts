import type { StudySummary } from "@hazroom/domain/schemas/study";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { use } from "react";
import { IsScreenVisibleContext } from "../components/screenContexts";
import { getStudiesQueryOptions } from "../sync/cache/studyQueries";
import { useSyncEngine } from "./useSyncEngine";

export function useStudies(workspaceId: string): UseQueryResult<StudySummary[]> {
  const { session } = useSyncEngine();
  return useQuery({
    ...getStudiesQueryOptions(workspaceId, (id) => session.getScope().fetchStudies(id)),
    // Every write in a workshop changes the list, which a covered screen need not render.
    subscribed: use(IsScreenVisibleContext),
  });
}
