import { leavesNoAdmin } from "@hazroom/domain/memberships";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Hint } from "../../components/Hint";
import { Notice } from "../../components/Notice";
import { useMembers } from "../../hooks/useMembers";
import { useOutboxCounts } from "../../hooks/useOutboxCounts";
import { useWorkspace } from "../../hooks/useWorkspace";
import { selectWorkspace } from "../../redux/authSlice";
import { useAppDispatch } from "../../redux/hooks";
import { OwnedRecommendations } from "./OwnedRecommendations";
import { useUpdateMembership } from "./useUpdateMembership";

export function LeaveWorkspaceDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { workspace, membership, isAdmin } = useWorkspace();
  const { activeMembers, isPending } = useMembers();
  const { unsyncedCount } = useOutboxCounts();
  const updateMembership = useUpdateMembership(membership.id);

  async function leaveWorkspace(): Promise<void> {
    await updateMembership({ active: false });
    dispatch(selectWorkspace(null));
  }

  if (leavesNoAdmin(activeMembers, { ...membership, active: false })) {
    return (
      <ConfirmDialog
        icon="People"
        title={t("members.lastAdminTitle", { workspace: workspace.name })}
        message={t("members.lastAdminMessage")}
        confirmLabel={t("members.seeAll")}
        onConfirm={() => navigation.navigate("Members")}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      title={t("members.leave.title", { workspace: workspace.name })}
      message={t("members.leave.message")}
      confirmLabel={t("members.leave.confirm")}
      isDestructive
      onConfirm={leaveWorkspace}
      onClose={onClose}
    >
      {!isPending && activeMembers.length === 1 && (
        <Notice tone="error" message={t("members.leave.lastMember")} />
      )}
      {unsyncedCount > 0 && (
        <Notice icon="Clock" message={t("members.leave.unsynced", { count: unsyncedCount })} />
      )}
      {isAdmin && <Hint message={t("members.leave.adminHint")} />}
      <OwnedRecommendations member={membership} onNavigate={onClose} />
    </ConfirmDialog>
  );
}
