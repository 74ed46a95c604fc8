import { normalizeEmail } from "@hazroom/domain/credentials";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { hasErrorCode } from "../../api/ApiError";
import { FormError } from "../../components/form/FormError";
import { FormSheet } from "../../components/form/FormSheet";
import { Notice } from "../../components/Notice";
import { useMembers } from "../../hooks/useMembers";
import { useWorkspace } from "../../hooks/useWorkspace";
import { EmailField } from "../auth/credentialFields";
import { createEmailSchema } from "../auth/validation";
import { RightsFields } from "./RightsFields";
import { type InvitationValues, useSendInvitation } from "./useSendInvitation";

const INITIAL_VALUES: InvitationValues = { email: "", role: "member", isEngineer: false };

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const { refetch } = useMembers();
  const sendInvitation = useSendInvitation();

  async function submitInvitation(values: InvitationValues): Promise<void> {
    const email = normalizeEmail(values.email);
    try {
      await sendInvitation({ ...values, email });
    } catch (error) {
      if (!hasErrorCode(error, "validation_failed")) throw error;
      // The server refuses a well-formed address if it is a member's or outside the allowed domains.
      const { data: members } = await refetch();
      const member = members?.find((candidate) => candidate.active && candidate.email === email);
      throw new FormError(
        member
          ? t("members.invite.alreadyMember", { name: member.displayName })
          : t("members.invite.domainRefused"),
        "email",
      );
    }
  }

  return (
    <FormSheet
      title={t("members.invite.title")}
      submitLabel={t("members.invite.send")}
      draftKey={`invitation.create:${workspace.id}`}
      initialValues={INITIAL_VALUES}
      validationSchema={object({ email: createEmailSchema(t("members.invite.emailRequired")) })}
      onSubmit={submitInvitation}
      onClose={onClose}
    >
      <Notice
        icon="Eye"
        message={t("members.invite.confidentiality", { workspace: workspace.name })}
      />
      <EmailField autoComplete="off" autoFocus />
      <RightsFields />
    </FormSheet>
  );
}
