import type { Invitation } from "@hazroom/domain/schemas/workspace";
import { buildAppUrl } from "../../infrastructure/mail/appUrl";
import type { Mail } from "../../infrastructure/mail/mailLayout";

/** The link carries no secret: only an account with the invited address can accept. */
export function buildInvitationMail(
  publicUrl: string,
  invitation: Invitation & { email: string },
): Mail {
  const { email, workspaceName, invitedByName } = invitation;
  const roleItem =
    invitation.role === "admin"
      ? { title: "Admin", detail: "Work in every study, and manage members and the plan." }
      : { title: "Member", detail: "Read every study, park questions and add photos." };
  const engineerItem = {
    title: "Engineer",
    detail: "Accept or reject AI suggestions in your own name.",
  };

  return {
    to: email,
    subject: `${invitedByName} invited you to ${workspaceName} on Hazroom`,
    heading: `Join ${workspaceName}`,
    paragraphs: [
      `${invitedByName} has invited you to Hazroom, where the team keeps the record of its HAZOP workshops.`,
      `To accept, sign in or create an account as ${email}. You will join as:`,
    ],
    items: invitation.isEngineer ? [roleItem, engineerItem] : [roleItem],
    action: { label: "Open the invitation", url: buildAppUrl(publicUrl, "") },
    footnote: "If you weren’t expecting this invitation, you can ignore it.",
  };
}
