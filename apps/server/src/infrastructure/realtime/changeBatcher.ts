import type { StudyChange } from "./socketSessions";

const BATCH_DELAY_MS = 15;
/** Keeps a batch under the 8,000 bytes that a PostgreSQL notification can hold. */
const MAX_BATCH_SIZE = 50;

type ChangeBatcher = { addChange(change: StudyChange): void; flushChanges(): void };

/** Collects changes briefly, so that a burst of writes costs one message and one fetch per device. */
export function createChangeBatcher(sendChanges: (changes: StudyChange[]) => void): ChangeBatcher {
  const changeByStudyId = new Map<string, StudyChange>();
  let timer: NodeJS.Timeout | undefined;

  function flushChanges(): void {
    clearTimeout(timer);
    timer = undefined;
    if (changeByStudyId.size > 0) sendChanges([...changeByStudyId.values()]);
    changeByStudyId.clear();
  }

  function addChange(change: StudyChange): void {
    const { studyId, sequence } = change.event;
    const pendingSequence = changeByStudyId.get(studyId)?.event.sequence ?? 0;
    if (sequence > pendingSequence) changeByStudyId.set(studyId, change);
    if (changeByStudyId.size >= MAX_BATCH_SIZE) flushChanges();
    else timer ??= setTimeout(flushChanges, BATCH_DELAY_MS);
  }

  return { addChange, flushChanges };
}
