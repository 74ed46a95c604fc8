const MAX_BLOCKING_MS = 30;

export function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, timeoutMs));
}

/** Returns a function to await between the steps of long work, so that the screen responds. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime < MAX_BLOCKING_MS) return;
    await waitForTimeout(0);
    sliceStartTime = performance.now();
  };
}
