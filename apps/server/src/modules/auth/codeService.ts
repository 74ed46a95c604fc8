import { normalizeEmail } from "@hazroom/domain/credentials";
import { DomainError } from "@hazroom/domain/errors";
import type { CodeCredentials, SignInResult } from "@hazroom/domain/schemas/account";
import type { ServerContext } from "../../context";
import { enqueueJob, type Job } from "../../infrastructure/jobs/job";
import { deliverMail } from "../../infrastructure/mail/jobs";
import { findUserByEmail, insertUser } from "../accounts/repository";
import { assertAttemptAllowed } from "./attemptLimits";
import {
  consumeCode,
  findLiveCodeRequest,
  insertCodeRequest,
  setCodeHash,
  withEmailLock,
} from "./attemptRepository";
import { buildSignInCodeMail, buildSignUpRefusedMail } from "./mails";
import { generateSignInCode, hashSignInCode } from "./secrets";
import { insertToken } from "./tokenRepository";

/** The job generates the code, so the queue never holds one. A retry replaces the unsent code. */
export const SEND_SIGN_IN_CODE_JOB: Job<{ codeId: string }> = {
  name: "send_sign_in_code",
  async run(context, { codeId }) {
    const codeRequest = await findLiveCodeRequest(context.database, codeId, context.now());
    if (!codeRequest) return;

    const { email } = codeRequest;
    const hasAccount = (await findUserByEmail(context.database, email)) !== undefined;
    if (!hasAccount && !isSignUpAllowed(context, email)) {
      return deliverMail(context, buildSignUpRefusedMail(email));
    }
    const code = generateSignInCode();
    await setCodeHash(context.database, codeId, await hashSignInCode(email, code));
    await deliverMail(
      context,
      buildSignInCodeMail(context.settings.publicUrl, { email, code }, hasAccount),
    );
  },
};

/** Reads no account, so neither the response nor its duration reveals whether one exists. */
export function requestSignInCode(context: ServerContext, typedEmail: string): Promise<void> {
  const email = normalizeEmail(typedEmail);
  return withEmailLock(context.database, email, async (transaction) => {
    await assertAttemptAllowed(transaction, "sign_in_codes", email, context.now());
    const codeId = await insertCodeRequest(transaction, email, context.now());
    await enqueueJob(transaction, SEND_SIGN_IN_CODE_JOB, { codeId });
  });
}

/** Creates the account if the address has none. */
export async function signInWithCode(
  context: ServerContext,
  credentials: CodeCredentials,
): Promise<SignInResult> {
  const email = normalizeEmail(credentials.email);
  const codeHash = await hashSignInCode(email, credentials.code);

  const result = await withEmailLock(context.database, email, async (transaction) => {
    const now = context.now();
    if (!(await consumeCode(transaction, email, codeHash, now))) return null;
    const existingUser = await findUserByEmail(transaction, email);
    if (!existingUser && !isSignUpAllowed(context, email)) return null;
    const user = existingUser ?? (await insertUser(transaction, { email }));
    return {
      token: await insertToken(transaction, { userId: user.id, method: "code", now }),
      user,
    };
  });
  // Thrown after the commit, which stores the attempt.
  if (!result) throw new DomainError("invalid_code", "code is incorrect, used or expired");
  return result;
}

export function isSignUpAllowed({ settings }: ServerContext, email: string): boolean {
  const domains = settings.signUpEmailDomains;
  return (
    domains.length === 0 || domains.some((domain) => email.endsWith(`@${domain.toLowerCase()}`))
  );
}
