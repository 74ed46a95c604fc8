import { useQueries } from "@tanstack/react-query";
import { useRef, useSyncExternalStore } from "react";
import { shallowEqual } from "react-redux";
import type { StudyView } from "../domain/StudyView";
import { getStudyQueryOptions } from "../sync/cache/studyQueries";
import { useSyncEngine } from "./useSyncEngine";

/** The views of those of `studyIds` that have loaded, from storage or from the server. */
export function useStudyViews(studyIds: readonly string[]): StudyView[] {
  const { session, studyViews } = useSyncEngine();
  useQueries({
    queries: studyIds.map((studyId) => ({
      ...getStudyQueryOptions(studyId, (id) => session.getScope().fetchStudy(id)),
      notifyOnChangeProps: [],
    })),
  });
  const lastViews = useRef<StudyView[]>([]);
  return useSyncExternalStore(studyViews.subscribe, () => {
    const views = studyIds.flatMap((studyId) => studyViews.getView(studyId) ?? []);
    if (!shallowEqual(views, lastViews.current)) lastViews.current = views;
    return lastViews.current;
  });
}
