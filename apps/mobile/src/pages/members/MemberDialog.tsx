import type { Membership } from "@hazroom/domain/schemas/workspace";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { Hint } from "../../components/Hint";
import { showToast } from "../../components/toast";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatRights } from "./formatRights";
import { LeaveWorkspaceDialog } from "./LeaveWorkspaceDialog";
import { MemberSheet } from "./MemberSheet";
import { OwnedRecommendations } from "./OwnedRecommendations";
import { useUpdateMembership } from "./useUpdateMembership";

type MemberDialogProps = { member: Membership; onClose: () => void };

/** Edits, deactivates or reactivates `member`. */
export function MemberDialog({ member, onClose }: MemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const { membership } = useWorkspace();
  const updateMembership = useUpdateMembership(member.id);
  const [isDeactivating, setIsDeactivating] = useState(false);
  const isOwnMembership = member.id === membership.id;
  const name = member.displayName;

  async function deactivateMember(): Promise<void> {
    await updateMembership({ active: false });
    showToast({
      title: t("members.deactivate.done", { name }),
      tone: "neutral",
      icon: "UserRemove",
    });
  }

  if (!member.active) {
    return (
      <ConfirmDialog
        title={t("members.reactivate.title", { name })}
        message={t("members.reactivate.message", { rights: formatRights(member) })}
        confirmLabel={t("members.reactivate.confirm")}
        onConfirm={() => updateMembership({ active: true })}
        onClose={onClose}
      />
    );
  }
  if (!isDeactivating) {
    return (
      <MemberSheet member={member} onClose={onClose}>
        <Button
          label={t(isOwnMembership ? "members.leave.action" : "members.deactivate.action")}
          icon="UserRemove"
          variant="outlined"
          onPress={() => setIsDeactivating(true)}
        />
      </MemberSheet>
    );
  }
  if (isOwnMembership) return <LeaveWorkspaceDialog onClose={onClose} />;
  return (
    <ConfirmDialog
      title={t("members.deactivate.title", { name })}
      message={t("members.deactivate.message")}
      confirmLabel={t("members.deactivate.confirm")}
      isDestructive
      onConfirm={deactivateMember}
      onClose={onClose}
    >
      {member.role === "admin" && <Hint message={t("members.deactivate.adminHint")} />}
      <OwnedRecommendations member={member} onNavigate={onClose} />
    </ConfirmDialog>
  );
}
