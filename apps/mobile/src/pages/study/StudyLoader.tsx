import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import type { StudyView } from "../../domain/StudyView";
import { useStudies } from "../../hooks/useStudies";
import { useStudy } from "../../hooks/useStudy";
import { useWorkspace } from "../../hooks/useWorkspace";
import { selectWorkspace } from "../../redux/authSlice";
import { useAppDispatch } from "../../redux/hooks";

type StudyLoaderProps = { studyId: string; children: (snapshot: StudyView) => ReactNode };

/** Renders `children` once the study is loaded and its workspace is the selected one. */
export function StudyLoader({ studyId, children }: StudyLoaderProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { workspace } = useWorkspace();
  const { data: studies } = useStudies(workspace.id);
  const query = useStudy(studyId);
  const studyWorkspaceId = query.data?.study.workspaceId ?? workspace.id;

  // A link can lead to a study in another of the user's workspaces, where their role may differ.
  useEffect(() => {
    if (studyWorkspaceId !== workspace.id) dispatch(selectWorkspace(studyWorkspaceId));
  }, [dispatch, studyWorkspaceId, workspace.id]);

  if (query.data && studyWorkspaceId === workspace.id) return children(query.data);
  return (
    <Screen
      title={studies?.find(({ id }) => id === studyId)?.title ?? t("study.title")}
      isScrollable
    >
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
