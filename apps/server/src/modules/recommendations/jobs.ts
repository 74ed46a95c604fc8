import { getCalendarDate } from "@hazroom/domain/lateness";
import type { RecordChange } from "@hazroom/domain/recordChange";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import type { PendingAssignment } from "../../database/tables";
import { enqueueJob, type AnyJob, type Job } from "../../infrastructure/jobs/job";
import { enqueueMail } from "../../infrastructure/mail/jobs";
import { buildAssignmentMail, buildDueListMail } from "./mails";
import {
  insertPendingAssignments,
  listDueOwnerIds,
  listDueRecommendations,
  takePendingAssignments,
  type MailedRecommendation,
} from "./repository";

/** A run of assignments ends when its owner has had no further one for this long. */
const ASSIGNMENT_DEBOUNCE_MS = 5 * 60_000;
/** Two weeks, so that a weekly list gives at least a week's notice. */
const DUE_LIST_HORIZON_MS = 14 * 86_400_000;
/** An owner's zone is unknown, so a mail calls late only what is late in the last zone, UTC−12. */
const LAST_TIME_ZONE = "Etc/GMT+12";

async function enqueueOwnerMail(
  context: ServerContext,
  database: Database,
  [first, ...others]: MailedRecommendation[],
  buildMail: typeof buildAssignmentMail,
): Promise<void> {
  if (first === undefined) return;
  const today = getCalendarDate(context.now(), LAST_TIME_ZONE);
  const { publicUrl } = context.settings;
  await enqueueMail(database, buildMail([first, ...others], { publicUrl, today }));
}

const SEND_ASSIGNMENT_MAIL_JOB: Job<{ studyId: string; ownerId: string }> = {
  name: "send_assignment_mail",
  run: (context, payload) =>
    context.database.transaction().execute(async (transaction) => {
      const recommendations = await takePendingAssignments(transaction, payload);
      await enqueueOwnerMail(context, transaction, recommendations, buildAssignmentMail);
    }),
};

const SEND_DUE_LIST_JOB: Job<{ ownerId: string; lastDueDate: string }> = {
  name: "send_due_list",
  async run(context, { ownerId, lastDueDate }) {
    const recommendations = await listDueRecommendations(context.database, ownerId, lastDueDate);
    await enqueueOwnerMail(context, context.database, recommendations, buildDueListMail);
  },
};

export const ENQUEUE_DUE_LISTS_JOB: Job<null> = {
  name: "enqueue_due_lists",
  cron: "0 6 * * 1",
  run: (context) =>
    context.database.transaction().execute(async (transaction) => {
      const horizon = new Date(context.now().getTime() + DUE_LIST_HORIZON_MS);
      const lastDueDate = getCalendarDate(horizon, "UTC");
      for (const ownerId of await listDueOwnerIds(transaction, lastDueDate)) {
        await enqueueJob(transaction, SEND_DUE_LIST_JOB, { ownerId, lastDueDate });
      }
    }),
};

export const RECOMMENDATION_JOBS: readonly AnyJob[] = [
  SEND_ASSIGNMENT_MAIL_JOB,
  SEND_DUE_LIST_JOB,
  ENQUEUE_DUE_LISTS_JOB,
];

/** Schedules a mail for each member, other than the actor, whom `changes` make an owner. */
export async function enqueueAssignmentMails(
  transaction: Database,
  changes: readonly RecordChange[],
  actorId: string,
): Promise<void> {
  const assignments = changes.flatMap(({ recordType, record, previous }): PendingAssignment[] => {
    if (recordType !== "recommendation") return [];
    const { id: recommendationId, studyId, ownerId } = record;
    const isNewOwner = ownerId !== null && ownerId !== previous?.ownerId && ownerId !== actorId;
    return isNewOwner ? [{ studyId, ownerId, recommendationId }] : [];
  });
  if (assignments.length === 0) return;

  await insertPendingAssignments(transaction, assignments);
  // The queue compares `runAt` with the system's time, not with the context's clock.
  const runAt = new Date(Date.now() + ASSIGNMENT_DEBOUNCE_MS);
  const payloadByJobKey = new Map(
    assignments.map(({ studyId, ownerId }) => [
      `assignment:${studyId}:${ownerId}`,
      { studyId, ownerId },
    ]),
  );
  for (const [jobKey, payload] of payloadByJobKey) {
    await enqueueJob(transaction, SEND_ASSIGNMENT_MAIL_JOB, payload, { jobKey, runAt });
  }
}
