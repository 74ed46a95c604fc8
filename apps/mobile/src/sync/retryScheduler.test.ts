import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { computeBackoffDelayMs, createRetryScheduler, type TaskResult } from "./retryScheduler";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createScheduledTask(result: TaskResult) {
  const controller = new AbortController();
  const task = vi.fn(async () => result);
  const reportError = vi.fn();
  const requestRun = createRetryScheduler({ signal: controller.signal, reportError }, task);
  return { task, requestRun, controller, reportError };
}

it("backs off from 1 s to 30 s", () => {
  const getRange = (failureCount: number) =>
    [0, 1].map((fraction) => computeBackoffDelayMs(failureCount, fraction));

  expect([1, 2, 5, 2_000].map(getRange)).toEqual([
    [1_000, 2_000],
    [2_000, 4_000],
    [15_000, 30_000],
    [15_000, 30_000],
  ]);
});

it("coalesces the requests made during a run into one further run", async () => {
  const { task, requestRun } = createScheduledTask({ isComplete: true });

  for (let count = 0; count < 5; count += 1) requestRun();
  await vi.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

it("ignores requests until Retry-After has passed", async () => {
  const { task, requestRun } = createScheduledTask({ isComplete: false, retryAfterMs: 45_000 });
  requestRun();
  await vi.advanceTimersByTimeAsync(44_999);

  requestRun();
  expect(task).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(task).toHaveBeenCalledTimes(2);
});

it("reports a task that throws, and repeats it until the signal aborts", async () => {
  const { task, requestRun, controller, reportError } = createScheduledTask({ isComplete: false });
  const error = new Error("storage read failed");
  task.mockRejectedValueOnce(error);

  requestRun();
  await vi.advanceTimersByTimeAsync(2_000);
  controller.abort();
  await vi.runAllTimersAsync();

  expect(reportError.mock.calls).toEqual([[error]]);
  expect(task).toHaveBeenCalledTimes(2);
});
