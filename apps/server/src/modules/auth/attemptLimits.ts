import { DomainError } from "@hazroom/domain/errors";
import type { Transaction } from "../../database/connection";
import { type AttemptTable, getWindowStart, listAttemptTimes } from "./attemptRepository";

const MAX_ATTEMPTS_PER_WINDOW: Record<AttemptTable, number> = {
  sign_in_codes: 5,
  password_failures: 10,
};

/**
 * Throws `rate_limited` if `email` has reached its limit. An address without an account has the
 * same limits. `transaction` must hold the address's lock, or concurrent attempts would all pass.
 */
export async function assertAttemptAllowed(
  transaction: Transaction,
  table: AttemptTable,
  email: string,
  now: Date,
): Promise<void> {
  const maxAttemptCount = MAX_ATTEMPTS_PER_WINDOW[table];
  const attemptTimes = await listAttemptTimes(transaction, table, email, now);
  const blockingTime = attemptTimes.at(-maxAttemptCount);
  if (blockingTime === undefined) return;

  const retryAfterMs = Date.parse(blockingTime) - Date.parse(getWindowStart(now));
  throw new DomainError(
    "rate_limited",
    `email has reached its limit of ${maxAttemptCount} ${table}`,
    {
      scope: "email",
      retryAfterSeconds: Math.ceil(retryAfterMs / 1_000),
    },
  );
}
