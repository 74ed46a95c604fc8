import pLimit, { type LimitFunction } from "p-limit";

/** One write holds the study's lock while the next waits for it. */
const MAX_CONNECTIONS_PER_STUDY = 2;

const queueByStudyId = new Map<string, { limit: LimitFunction; writeCount: number }>();

/**
 * Makes a study's further writes wait in memory. If they waited for its lock, a long import and a
 * room full of tablets would hold every connection of the pool and stall all other studies.
 */
export async function runInStudyQueue<Result>(
  studyId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const queue = queueByStudyId.get(studyId) ?? {
    limit: pLimit(MAX_CONNECTIONS_PER_STUDY),
    writeCount: 0,
  };
  queueByStudyId.set(studyId, queue);
  queue.writeCount += 1;
  try {
    return await queue.limit(write);
  } finally {
    queue.writeCount -= 1;
    if (queue.writeCount === 0) queueByStudyId.delete(studyId);
  }
}
