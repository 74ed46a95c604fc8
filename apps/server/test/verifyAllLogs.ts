import type { ServerContext } from "../src/context";
import { listLogs } from "../src/modules/audit/verificationRepository";
import { verifyStoredLog } from "../src/modules/audit/verifyStoredLog";

/** Checks every log against its tables and files, and returns the failures. */
export async function verifyAllLogs(context: ServerContext): Promise<object[]> {
  const failures = [];
  for (const log of await listLogs(context.database)) {
    failures.push(...(await verifyStoredLog(context, log)).failures);
  }
  return failures;
}
