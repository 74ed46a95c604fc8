import type { Command } from "commander";
import type { ServerContext } from "../context";
import { listLogs, type LogReference } from "../modules/audit/verificationRepository";
import { verifyStoredLog } from "../modules/audit/verifyStoredLog";
import { describeFailure, sanitizeTerminalText } from "./describeFailure";
import { withServerContext } from "./withServerContext";

/** A log that cannot be read counts as failed, and does not stop the others. */
async function inspectLog(
  context: ServerContext,
  log: LogReference,
): Promise<{ eventCount: number; messages: string[] }> {
  try {
    const { eventCount, failures } = await verifyStoredLog(context, log);
    return { eventCount, messages: failures.map(describeFailure) };
  } catch (error) {
    return { eventCount: 0, messages: [sanitizeTerminalText(`not checked: ${String(error)}`)] };
  }
}

async function verifyAllLogs(context: ServerContext): Promise<void> {
  const logs = await listLogs(context.database);
  let totalEventCount = 0;
  let failedLogCount = 0;
  for (const log of logs) {
    const { eventCount, messages } = await inspectLog(context, log);
    totalEventCount += eventCount;
    if (messages.length > 0) failedLogCount += 1;
    const status = messages.length > 0 ? "FAILED" : "ok";
    console.log(`${status.padEnd(6)} ${log.kind} ${log.id} (${eventCount} events)`);
    for (const message of messages) console.log(`       ${message}`);
  }
  console.log(`${logs.length} logs, ${totalEventCount} events, ${failedLogCount} failed`);
  if (failedLogCount > 0) process.exitCode = 1;
}

export function registerVerifyLogsCommand(program: Command): void {
  program
    .command("verify-logs")
    .description("check every log, record and stored file; exit with 1 if any does not verify")
    .action(() => withServerContext(verifyAllLogs));
}
