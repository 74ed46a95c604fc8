import { getEffectivePlan } from "@hazroom/domain/plans";
import type { Membership, Workspace } from "@hazroom/domain/schemas/workspace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { StatusBadge } from "../../components/StatusBadge";
import { useDependencies } from "../../hooks/useDependencies";
import { formatRights } from "../members/formatRights";
import { useOpenWorkspace } from "./useOpenWorkspace";

type WorkspaceRowProps = {
  workspace: Workspace;
  membership: Membership | undefined;
  isCurrent: boolean;
};

export function WorkspaceRow({
  workspace,
  membership,
  isCurrent,
}: WorkspaceRowProps): ReactElement {
  const { t } = useTranslation();
  const openWorkspace = useOpenWorkspace();
  const { getTime } = useDependencies();
  const effectivePlan = getEffectivePlan(workspace, new Date(getTime()));
  return (
    <ListItem
      leading={<IconContainer icon="Buildings" />}
      title={workspace.name}
      subtitle={[t(`plan.names.${effectivePlan}`), membership && formatRights(membership)]
        .filter(Boolean)
        .join(" · ")}
      trailing={isCurrent && <StatusBadge label={t("workspaces.current")} tone="info" />}
      isSelected={isCurrent}
      hasChevron={!isCurrent}
      onPress={() => openWorkspace(workspace.id)}
    />
  );
}
