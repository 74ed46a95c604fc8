import { isDeepStrictEqual } from "node:util";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Study } from "@hazroom/domain/schemas/study";
import { getCachedStudy } from "@hazroom/mobile/src/sync/cache/studyQueries";
import { getItemError } from "@hazroom/mobile/src/sync/outbox/itemRelations";
import { readSnapshot } from "@hazroom/server/database/connection";
import { verifyStoredLog } from "@hazroom/server/modules/audit/verifyStoredLog";
import { loadStudySnapshot } from "@hazroom/server/modules/records/repository";
import { listEvents } from "@hazroom/server/test/fixtures";
import type { TestServer } from "@hazroom/server/test/startTestServer";
import { EXPECTED_CONFLICTS } from "./randomWork";
import type { Client } from "./simulation";

export type Tally = ReturnType<typeof createTally>;

export function createTally() {
  return {
    activity: { items: 0, conflicts: 0, appliedAfterRejection: 0, faults: 0, restarts: 0 },
    violations: {
      lost: 0,
      duplicated: 0,
      outOfOrder: 0,
      wronglyRejected: 0,
      hidden: 0,
      staleCaches: 0,
      logFailures: 0,
      falseAlarms: 0,
    },
    reportedErrors: [] as unknown[],
  };
}

function indexRecords({ study, ...fields }: StudySnapshot) {
  const records = [study, ...Object.values(fields).filter(Array.isArray).flat()];
  return new Map(records.map((record) => [record.id, record]));
}

/** Parking is never rejected, so each saved question must be on screen once, at every moment. */
export function checkVisibility(client: Client, view: StudySnapshot, { violations }: Tally) {
  for (const item of client.savedItemById.values()) {
    if (item.studyId !== view.study.id || item.kind === "photo") continue;
    const { type, data } = item.mutation;
    if (type !== "question.park") continue;
    if (view.questions.filter(({ id }) => id === data.questionId).length !== 1)
      violations.hidden += 1;
  }
}

/** Checks that the log verifies and has no event but the creation and one for each item. */
export async function checkLog(
  server: TestServer,
  study: Study,
  clients: Client[],
  { violations }: Tally,
) {
  const { id } = study;
  const events = (await listEvents(server, id)).slice(1);
  const sequenceByItemId = new Map(
    events
      .filter((event) => clients.some(({ savedItemById }) => savedItemById.has(event.id)))
      .map((event) => [event.id, event.sequence]),
  );
  violations.duplicated += events.length - sequenceByItemId.size;
  const { failures } = await verifyStoredLog(server.context, { kind: "study", id });
  violations.logFailures += failures.length;
  const snapshot = await readSnapshot(server.context.database, (transaction) =>
    loadStudySnapshot(transaction, id),
  );
  return { snapshot, sequenceByItemId };
}

export async function checkClient(
  { app, device, savedItemById, onceRejectedIds }: Client,
  { snapshot, sequenceByItemId }: Awaited<ReturnType<typeof checkLog>>,
  { activity, violations, reportedErrors }: Tally,
) {
  const studyId = snapshot.study.id;
  const causeById = new Map(app.listItems().map((item) => [item.id, getItemError(item)?.code]));
  const lastSequenceByKind = { mutation: 0, photo: 0 };

  // The map iterates in the order in which the app showed the items.
  for (const { id, kind, studyId: itemStudyId } of savedItemById.values()) {
    if (itemStudyId !== studyId) continue;
    activity.items += 1;
    const [sequence, cause] = [sequenceByItemId.get(id), causeById.get(id)];
    if (cause && !EXPECTED_CONFLICTS.includes(cause)) violations.wronglyRejected += 1;
    if (sequence === undefined) {
      if (cause) activity.conflicts += 1;
      else violations.lost += 1;
    } else if (onceRejectedIds.has(id)) {
      activity.appliedAfterRejection += 1;
    } else {
      if (sequence < lastSequenceByKind[kind]) violations.outOfOrder += 1;
      lastSequenceByKind[kind] = sequence;
    }
  }

  const getStudy = () => getCachedStudy(app.engine.queryClient, studyId);
  const getIntegrity = app.engine.checkpointStore.getState;
  await app.syncUntil(() => getStudy()?.sequence === snapshot.sequence);
  await app.storeStudy(studyId);
  if (!isDeepStrictEqual(indexRecords(getStudy()!), indexRecords(snapshot)))
    violations.staleCaches += 1;
  const { checkpointByStudyId, retainedCopies, signingKeys } = getIntegrity();
  const isVerified = checkpointByStudyId[studyId]?.verifiedCheckpoint === getStudy()?.checkpoint;
  if (!isVerified || retainedCopies.length + signingKeys.newKeys.length > 0)
    violations.falseAlarms += 1;
  reportedErrors.push(...device.reportedErrors.splice(0));
}
