import { execFileSync } from "node:child_process";
import path from "node:path";
import { generateSW } from "workbox-build";

// Usage: tsx buildWeb.mts [outputDirectory] [expo export options]
const projectDirectory = path.resolve(import.meta.dirname, "..");
const [outputArgument = path.join(projectDirectory, "dist"), ...exportOptions] =
  process.argv.slice(2);
const outputDirectory = path.resolve(outputArgument);

execFileSync(
  "npx",
  ["expo", "export", "--platform", "web", "--output-dir", outputDirectory, ...exportOptions],
  {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  },
);

// The service worker precaches every file, so that the app starts without a network.
const { warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ["**/*"],
  // Metro writes the fonts under a directory named node_modules, which Workbox ignores by default.
  globIgnores: ["metadata.json"],
  swDest: path.join(outputDirectory, "service-worker.js"),
  navigateFallback: "index.html",
  maximumFileSizeToCacheInBytes: 20_000_000,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
});
if (warnings.length > 0) throw new Error(`Workbox reported warnings: ${warnings.join("; ")}`);
