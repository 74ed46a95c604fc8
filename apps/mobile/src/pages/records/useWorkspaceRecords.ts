import { groupBy } from "@hazroom/domain/groupBy";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useQuery, type QueryObserverOptions } from "@tanstack/react-query";
import { useMemo } from "react";
import { shallowEqual } from "react-redux";
import type { RecordSection } from "../../components/RecordList";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useStudies } from "../../hooks/useStudies";
import { useStudyViews } from "../../hooks/useStudyViews";
import { useWorkspace } from "../../hooks/useWorkspace";
import { useAppSelector } from "../../redux/hooks";

export type WorkspaceRecords<Item> = {
  /** One section for each active study. */
  data: RecordSection<Item>[] | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
};

/**
 * Lists records across the workspace from one request. The device's own view of a study replaces
 * that list where it is more current: for a study with unsynced work, and for all while offline.
 */
export function useWorkspaceRecords<Item extends { studyId: string }>(
  queryOptions: QueryObserverOptions<Item[]>,
  selectRecords: (snapshot: StudySnapshot) => readonly Item[],
): WorkspaceRecords<Item> {
  const isOnline = useIsOnline();
  const studiesQuery = useStudies(useWorkspace().workspace.id);
  const { data: serverRecords, error, refetch } = useQuery(queryOptions);
  const studies = useMemo(
    () => studiesQuery.data?.filter(({ status }) => status === "active"),
    [studiesQuery.data],
  );
  const viewedStudyIds = useAppSelector(
    ({ outbox }) =>
      (studies ?? [])
        .map(({ id }) => id)
        .filter((id) => !isOnline || outbox.items.some(({ studyId }) => studyId === id)),
    shallowEqual,
  );
  const views = useStudyViews(viewedStudyIds);

  const data = useMemo(() => {
    if (!serverRecords && (isOnline || views.length === 0)) return undefined;
    const recordsByStudyId = groupBy(serverRecords ?? [], ({ studyId }) => studyId);
    return studies?.map(({ id, title }) => {
      const view = views.find(({ study }) => study.id === id);
      return {
        key: id,
        title,
        items: view ? selectRecords(view) : (recordsByStudyId.get(id) ?? []),
      };
    });
  }, [studies, serverRecords, views, isOnline, selectRecords]);

  return {
    data,
    error: error ?? studiesQuery.error,
    refetch: () => Promise.all([refetch(), studiesQuery.refetch()]),
  };
}
