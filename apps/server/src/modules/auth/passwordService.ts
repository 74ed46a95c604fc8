import { normalizeEmail } from "@hazroom/domain/credentials";
import { createValidationError, DomainError } from "@hazroom/domain/errors";
import type {
  PasswordCredentials,
  SetPasswordBody,
  SignInResult,
  User,
} from "@hazroom/domain/schemas/account";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../database/connection";
import type { UserPrincipal } from "../access/actor";
import { findPasswordHash, findUserByEmail, getUserById, updateUser } from "../accounts/repository";
import { assertAttemptAllowed } from "./attemptLimits";
import {
  deleteAttempts,
  getWindowStart,
  insertPasswordFailure,
  withEmailLock,
} from "./attemptRepository";
import { hashPassword, verifyPassword } from "./secrets";
import { deleteUserTokens, insertToken, isCodeTokenIssuedAfter } from "./tokenRepository";

export function signInWithPassword(
  context: ServerContext,
  credentials: PasswordCredentials,
): Promise<SignInResult> {
  return withVerifiedPassword(context, credentials, async (transaction, user) => ({
    token: await insertToken(transaction, {
      userId: user.id,
      method: "password",
      now: context.now(),
    }),
    user,
  }));
}

/** Sets the caller's password, and revokes their other tokens and their unused codes. */
export async function setPassword(
  context: ServerContext,
  principal: UserPrincipal,
  { password, currentPassword }: SetPasswordBody,
): Promise<void> {
  const { database } = context;
  const { email } = await getUserById(database, principal.id);
  const passwordHash = await hashPassword(password);
  const replacePassword = async (transaction: Transaction): Promise<User> => {
    await deleteUserTokens(transaction, principal.id, principal.tokenId);
    await deleteAttempts(transaction, email);
    return updateUser(transaction, principal.id, { passwordHash });
  };

  if (currentPassword !== undefined) {
    await withVerifiedPassword(context, { email, password: currentPassword }, replacePassword);
  } else if (
    await isCodeTokenIssuedAfter(database, principal.tokenId, getWindowStart(context.now()))
  ) {
    await withEmailLock(database, email, replacePassword);
  } else {
    throw createValidationError({
      path: "currentPassword",
      message: "is required unless the token came from a code in the last 15 minutes",
    });
  }
  await context.realtime.revalidateUser(principal.id);
}

/**
 * Runs `callback` under the address's lock if `credentials` are right, and counts a failure if not.
 * The hash is computed before the lock is taken, so it holds no database connection; its result is
 * revealed only if the limit still allows an attempt and the password has not changed meanwhile.
 */
async function withVerifiedPassword<Result extends object>(
  context: ServerContext,
  credentials: PasswordCredentials,
  callback: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  const email = normalizeEmail(credentials.email);
  const verifiedHash = await findPasswordHash(context.database, email);
  const isPasswordValid = await verifyPassword(verifiedHash, credentials.password);

  const result = await withEmailLock(context.database, email, async (transaction) => {
    await assertAttemptAllowed(transaction, "password_failures", email, context.now());
    if (isPasswordValid && (await findPasswordHash(transaction, email)) === verifiedHash) {
      const user = await findUserByEmail(transaction, email);
      if (user) return callback(transaction, user);
    }
    await insertPasswordFailure(transaction, email, context.now());
    return null;
  });
  // Thrown after the commit, which stores the failure.
  if (!result) throw new DomainError("invalid_credentials", "email or password is incorrect");
  return result;
}
