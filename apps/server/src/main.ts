import { fileURLToPath } from "node:url";
import { exitWithError } from "./configurationError";
import { loadSettings, readEnvironment } from "./settings";
import { closeOnSignal, startServer } from "./startServer";

/** Where `npm run build` puts the browser app. */
const WEB_APP_DIRECTORY = fileURLToPath(new URL("../../mobile/dist", import.meta.url));

try {
  const { close } = await startServer(loadSettings({ WEB_APP_DIRECTORY, ...readEnvironment() }));
  closeOnSignal(close);
} catch (error) {
  exitWithError(error);
}
