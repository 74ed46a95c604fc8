import type { AnyJob, Job } from "../../infrastructure/jobs/job";
import { deleteExpiredAttempts } from "./attemptRepository";
import { SEND_SIGN_IN_CODE_JOB } from "./codeService";
import { deleteExpiredTokens } from "./tokenRepository";

/** Expiry does not depend on this job: every query on these tables compares times itself. */
export const DELETE_EXPIRED_CREDENTIALS_JOB: Job<object> = {
  name: "delete_expired_credentials",
  cron: "20 * * * *",
  async run(context) {
    await deleteExpiredAttempts(context.database, context.now());
    await deleteExpiredTokens(context.database, context.now());
  },
};

export const AUTH_JOBS: readonly AnyJob[] = [SEND_SIGN_IN_CODE_JOB, DELETE_EXPIRED_CREDENTIALS_JOB];
