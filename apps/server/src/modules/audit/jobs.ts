import type { AnyJob, Job } from "../../infrastructure/jobs/job";
import { completeVerification } from "./verificationRepository";
import { verifyStoredLog } from "./verifyStoredLog";

/** Someone is waiting for the result, so an outage ends in `failed` within seconds. */
const MAX_VERIFICATION_ATTEMPTS = 2;

export const VERIFY_STUDY_JOB: Job<{ verificationId: string; studyId: string }> = {
  name: "verify_study",
  async run(context, { verificationId, studyId }, { attemptCount, signal }) {
    try {
      const result = await verifyStoredLog(context, { kind: "study", id: studyId }, signal);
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
