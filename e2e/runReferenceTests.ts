import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const [directory] = process.argv.slice(2);
if (!directory || !existsSync(directory)) {
  console.error(
    "Usage: npm run test:reference -- <directory with audit-log, photos and model-output>",
  );
  process.exit(2);
}

const env = { ...process.env, REFERENCE_DATA_DIRECTORY: path.resolve(directory) };
for (const command of [
  ["vitest", "run", "--project", "reference"],
  ["playwright", "test", "--config", "e2e", "--project", "reference"],
]) {
  if (spawnSync("npx", command, { env, stdio: "inherit" }).status !== 0) process.exitCode = 1;
}
