import { parseArgs } from "node:util";
import { exitWithError } from "@hazroom/server/configurationError";
import { ensureDatabase } from "@hazroom/server/database/provisioning";
import { closeOnSignal, startServer } from "@hazroom/server/startServer";
import { linkExpoApp, registerDevRoutes } from "./devRoutes";
import { loadDevSettings } from "./devSettings";
import { startExpo } from "./expoProcess";
import { findFreePort } from "./freePort";
import { startMailInbox } from "./mailInbox";
import { loadSampleWorkspace } from "./sample/loadSampleWorkspace";
import { TEST_LOGINS, TEST_PASSWORD } from "./testLogins";

const DEFAULT_EXPO_PORT = 8081;

function printBanner(address: string, serverPort: number): void {
  const logins = TEST_LOGINS.map(({ email, description }) => `  ${email.padEnd(38)}${description}`);
  const lines = [
    `Hazroom is running: ${address}`,
    "",
    `Test logins (password ${TEST_PASSWORD}):`,
    ...logins,
    "",
    `Mail goes to the development inbox, at /dev/inbox on port ${serverPort}.`,
  ];
  console.log(`\n${lines.join("\n")}\n`);
}

async function startDevelopment(): Promise<void> {
  const booleanOption = { type: "boolean", default: false } as const;
  const { values: options } = parseArgs({
    options: { lan: booleanOption, "no-app": booleanOption, "no-sample": booleanOption },
  });
  const inbox = await startMailInbox();
  const settings = await loadDevSettings(inbox.smtpUrl, options.lan);
  await ensureDatabase(settings.databaseUrl);

  const expoPort = options["no-app"] ? null : await findFreePort(DEFAULT_EXPO_PORT);
  const { context, close } = await startServer(settings, {
    extendServer(server, serverContext): void {
      registerDevRoutes(server, serverContext, inbox);
      if (expoPort) linkExpoApp(server, `http://localhost:${expoPort}`);
    },
  });
  const [expo] = await Promise.all([
    expoPort ? startExpo({ port: expoPort, apiUrl: settings.publicUrl, isLan: options.lan }) : null,
    options["no-sample"] ? null : loadSampleWorkspace(context),
  ]);
  closeOnSignal(async () => {
    expo?.kill();
    await close();
    await inbox.close();
  });

  printBanner(expoPort ? `http://localhost:${expoPort}` : settings.publicUrl, settings.port);
  process.send?.("ready");
}

await startDevelopment().catch(exitWithError);
