const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
const MAX_RETRY_AFTER_MS = 15 * 60_000;

export type TaskResult = {
  isComplete: boolean;
  /** Restarts the backoff, because the failure that ended the run is a new one. */
  hasProgressed?: boolean;
  /** The server's `Retry-After`. Until it has passed, requests to run are ignored. */
  retryAfterMs?: number | null;
};

/** The ceiling doubles from 2 s. Jitter keeps a room full of tablets from retrying in step. */
export function computeBackoffDelayMs(failureCount: number, randomFraction: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** failureCount);
  return (ceilingMs * (1 + randomFraction)) / 2;
}

/**
 * Returns a function that requests a run of `task`. Runs never overlap, requests during a run
 * coalesce into one further run, and an incomplete run is repeated after a backoff.
 */
export function createRetryScheduler(
  { signal, reportError }: { signal: AbortSignal; reportError: (error: unknown) => void },
  task: () => Promise<TaskResult>,
): () => void {
  let state: "idle" | "running" | "requested" | "throttled" = "idle";
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener("abort", () => clearTimeout(timer));

  function finishRun({ isComplete, hasProgressed, retryAfterMs }: TaskResult): void {
    if (signal.aborted) return;
    if (isComplete || hasProgressed) failureCount = 0;
    if (!isComplete) failureCount += 1;

    if (retryAfterMs) {
      state = "throttled";
      timer = setTimeout(startRun, Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
    } else if (state === "requested") {
      startRun();
    } else {
      state = "idle";
      if (!isComplete) {
        timer = setTimeout(startRun, computeBackoffDelayMs(failureCount, Math.random()));
      }
    }
  }

  function startRun(): void {
    if (signal.aborted) return;
    clearTimeout(timer);
    state = "running";
    task().then(finishRun, (error: unknown) => {
      reportError(error);
      finishRun({ isComplete: false });
    });
  }

  return () => {
    if (state === "idle") startRun();
    else if (state === "running") state = "requested";
  };
}
