import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { type AnyJob, enqueueJob, type Job } from "../jobs/job";
import type { Mail } from "./mailLayout";

const SEND_MAIL_JOB: Job<Mail> = { name: "send_mail", run: deliverMail };

export const MAIL_JOBS: readonly AnyJob[] = [SEND_MAIL_JOB];

/** The queue stores `mail` in plain text, so it must hold no secret. */
export async function enqueueMail(database: Database, mail: Omit<Mail, "code">): Promise<void> {
  await enqueueJob(database, SEND_MAIL_JOB, mail);
}

/** Sends `mail` from a job. Throws, for the job to be retried, unless the recipient is refused. */
export async function deliverMail(context: ServerContext, mail: Mail): Promise<void> {
  try {
    await context.mailer.sendMail(mail);
  } catch (error) {
    const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
    // RFC 5321 makes a 5xx reply permanent. For other commands the operator can fix the cause.
    if (command !== "RCPT TO" || responseCode < 500) throw error;
    context.logger.warn({ responseCode }, "SMTP server refused a recipient permanently");
  }
}
