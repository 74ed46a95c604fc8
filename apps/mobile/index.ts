import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/App";
import { createDependencies } from "./src/infrastructure/createDependencies";
import { registerServiceWorker } from "./src/infrastructure/registerServiceWorker";

// The condition is a build-time constant, so a build without a DSN does not load Sentry.
const crashReporter = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? import("./src/infrastructure/crashReporting").then(({ startCrashReporting }) =>
      startCrashReporting(String(process.env.EXPO_PUBLIC_SENTRY_DSN)),
    )
  : undefined;

const dependencies = createDependencies({
  reportError:
    crashReporter && ((error) => void crashReporter.then((reportError) => reportError(error))),
});

registerServiceWorker();
registerRootComponent(() => createElement(App, { dependencies }));
