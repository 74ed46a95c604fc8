import type { SyncDependencies } from "../domain/SyncDependencies";

/** Serialises, across tabs, everything that changes a study's checkpoint or its stored copy. */
export function runWithStudyLock<Result>(
  { lockManager }: Pick<SyncDependencies, "lockManager">,
  studyId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  return lockManager.runExclusive(`study/${studyId}`, task);
}
