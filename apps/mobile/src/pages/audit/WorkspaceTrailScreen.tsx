import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { useMembers } from "../../hooks/useMembers";
import { useStudies } from "../../hooks/useStudies";
import { useWorkspace } from "../../hooks/useWorkspace";
import { OfflineBanner } from "../sync/OfflineBanner";
import { ServerTrail } from "./timeline/ServerTrail";

export function WorkspaceTrailScreen(): ReactNode {
  const { t } = useTranslation();
  const { workspace, isAdmin } = useWorkspace();
  const { members } = useMembers();
  const { data: studies } = useStudies(workspace.id);

  const context = useMemo(() => {
    const labelById = new Map([
      ...members.map(({ userId, displayName }) => [userId, displayName] as const),
      ...(studies ?? []).map(({ id, title }) => [id, title] as const),
    ]);
    return {
      log: { kind: "workspace", id: workspace.id } as const,
      findLabel: (id: string) => labelById.get(id) ?? null,
    };
  }, [workspace.id, members, studies]);

  return (
    <Screen title={t("audit.workspaceTitle")} subtitle={workspace.name} banners={<OfflineBanner />}>
      {isAdmin ? (
        <ServerTrail context={context} />
      ) : (
        <EmptyState icon="Lock" title={t("audit.workspaceRestricted")} />
      )}
    </Screen>
  );
}
