import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/App";
import { createDependencies } from "./src/infrastructure/createDependencies";
import { registerServiceWorker } from "./src/infrastructure/registerServiceWorker";

const dependencies = createDependencies({
  reportError: process.env.EXPO_PUBLIC_SENTRY_DSN
    ? (error) => void crashReporter?.then((reportError) => reportError(error))
    : undefined,
});

registerServiceWorker();
registerRootComponent(() => createElement(App, { dependencies }));

// The condition is a build-time constant, so a build without a DSN does not load Sentry.
// This must follow the first use of `expo`, which installs the loader that `import()` needs.
const crashReporter = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? import("./src/infrastructure/crashReporting").then(({ startCrashReporting }) =>
      startCrashReporting(String(process.env.EXPO_PUBLIC_SENTRY_DSN)),
    )
  : undefined;
