import type { CreateInvitationBody } from "@hazroom/domain/schemas/workspace";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/toast";
import { useDependencies } from "../../hooks/useDependencies";
import { useRefreshWorkspace } from "../../hooks/useRefreshWorkspace";
import { useWorkspace } from "../../hooks/useWorkspace";
import { createInvitation } from "../../services/invitations";

export type InvitationValues = Omit<CreateInvitationBody, "id">;

/** Each attempt may take a new id, because the server replaces an address's pending invitation. */
export function useSendInvitation(): (values: InvitationValues) => Promise<void> {
  const { t } = useTranslation();
  const { apiClient, generateId } = useDependencies();
  const { workspace } = useWorkspace();
  const refreshWorkspace = useRefreshWorkspace();

  return async ({ email, role, isEngineer }) => {
    await createInvitation(apiClient, workspace.id, { id: generateId(), email, role, isEngineer });
    await refreshWorkspace();
    showToast({
      title: t("members.invite.sent"),
      message: t("members.invite.sentMessage", { email }),
      icon: "Send2",
    });
  };
}
