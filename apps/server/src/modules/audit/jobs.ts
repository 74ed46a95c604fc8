import type { ServerContext } from "../../context";
import type { AnyJob, Job } from "../../infrastructure/jobs/job";
import { resolveWorkerEntry } from "../../infrastructure/workerEntry";
import { runWorkerTask } from "../../infrastructure/workerTask";
import { completeVerification, findLogHead } from "./verificationRepository";
import { verifyStoredLog, type VerificationResult } from "./verifyStoredLog";

/** Someone is waiting for the result, so an outage ends in `failed` within seconds. */
const MAX_VERIFICATION_ATTEMPTS = 2;
/** A log of this size verifies in less time than a child process takes to start. */
const MAX_INLINE_EVENTS = 1_000;

async function verifyStudy(
  context: ServerContext,
  studyId: string,
  signal: AbortSignal,
): Promise<VerificationResult> {
  const log = { kind: "study", id: studyId } as const;
  const head = await findLogHead(context.database, studyId);
  if (head && head.treeSize <= MAX_INLINE_EVENTS) return verifyStoredLog(context, log, signal);
  return runWorkerTask({
    entry: resolveWorkerEntry(import.meta.url, "verifyStoredLog.worker"),
    profile: "job",
    input: { settings: context.settings, log },
    signal,
  });
}

export const VERIFY_STUDY_JOB: Job<{ verificationId: string; studyId: string }> = {
  name: "verify_study",
  async run(context, { verificationId, studyId }, { attemptCount, signal }) {
    try {
      const result = await verifyStudy(context, studyId, signal);
      const isValid = result.failures.length === 0;
      if (!isValid) context.logger.error({ studyId, verificationId }, "Study does not verify");
      await completeVerification(context.database, verificationId, {
        ...result,
        state: "ready",
        isValid,
      });
    } catch (error) {
      if (attemptCount < MAX_VERIFICATION_ATTEMPTS) throw error;
      context.logger.error({ err: error, verificationId }, "Verification could not be completed");
      await completeVerification(context.database, verificationId, {
        state: "failed",
        isValid: null,
        eventCount: null,
        failures: [],
      });
    }
  },
};

export const AUDIT_JOBS: readonly AnyJob[] = [VERIFY_STUDY_JOB];
