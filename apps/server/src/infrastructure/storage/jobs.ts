import type { AnyJob } from "../jobs/job";

/** A write that has made no progress for this long belongs to a process that was killed. */
const PARTIAL_FILE_TIMEOUT_MS = 60 * 60_000;

export const STORAGE_JOBS: readonly AnyJob[] = [
  {
    name: "delete_partial_files",
    cron: "40 2 * * *",
    run: ({ fileStorage, now }) =>
      fileStorage.deletePartialFiles(new Date(now().getTime() - PARTIAL_FILE_TIMEOUT_MS)),
  },
];
