import { captureException, init, type ErrorEvent, type StackFrame } from "@sentry/react-native";

/** Starts Sentry and returns the function that reports a handled error. */
export function startCrashReporting(dsn: string): (error: unknown) => void {
  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs hold console text, URLs and control labels. `beforeSend` does not see a native
    // crash, so they must never be recorded.
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => name !== "Breadcrumbs"),
    beforeSend: redactEvent,
  });
  return (error) => void captureException(error);
}

/**
 * Keeps only the fields that cannot hold a user's data. An error's message is dropped because it
 * can quote any value, as the `SyntaxError` of `JSON.parse` does.
 */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    contexts: { os, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        mechanism: exception.mechanism && {
          type: exception.mechanism.type,
          handled: exception.mechanism.handled,
        },
        stacktrace: { frames: exception.stacktrace?.frames?.flatMap(redactFrame) },
      })),
    },
  };
}

/** The stack parser can mistake a line of the message, or the page's URL, for a frame. */
function redactFrame({
  filename,
  function: functionName,
  lineno,
  colno,
  in_app,
}: StackFrame): StackFrame[] {
  const isSourceFrame = lineno !== undefined && /\.([jt]sx?|(js)?bundle)$/.test(filename ?? "");
  return isSourceFrame ? [{ filename, function: functionName, lineno, colno, in_app }] : [];
}
