import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@hazroom/domain/credentials";
import type { CodeCredentials } from "@hazroom/domain/schemas/account";
import { buildAppUrl } from "../../infrastructure/mail/appUrl";
import type { Mail } from "../../infrastructure/mail/mailLayout";

const UNREQUESTED_NOTE = "If you didn’t ask for this email, you can ignore it.";

export function buildSignInCodeMail(
  publicUrl: string,
  { email, code }: CodeCredentials,
  hasAccount: boolean,
): Mail {
  const query = new URLSearchParams({ email, code }).toString();
  return {
    to: email,
    subject: "Your Hazroom sign-in code",
    heading: hasAccount ? "Your sign-in code" : "Welcome to Hazroom",
    paragraphs: [
      `Type this code into Hazroom to ${hasAccount ? "sign in" : "create your account"}. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
    ],
    code,
    action: {
      label: "Or sign in on this device",
      url: buildAppUrl(publicUrl, `magic-link?${query}`),
    },
    footnote: `Anyone with this code can sign in as you, so don’t share it. ${UNREQUESTED_NOTE}`,
  };
}

export function buildSignUpRefusedMail(email: string): Mail {
  return {
    to: email,
    subject: "This address can’t sign up to Hazroom",
    heading: "Use your company address",
    paragraphs: [
      `${email} has no account, and this Hazroom server only takes new accounts from its own company’s email addresses.`,
      "Try again with your company address, or ask whoever runs Hazroom there to allow this one.",
    ],
    footnote: UNREQUESTED_NOTE,
  };
}
