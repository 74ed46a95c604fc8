import { rm } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };

const projectDirectory = path.resolve(import.meta.dirname, "..");

/**
 * Bundles the server and its workspace packages. Other dependencies stay in node_modules, so
 * `outputDirectory` must lie inside the checkout.
 */
export async function buildServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: projectDirectory,
    entryPoints: ["src/main.ts", "src/**/*.worker.ts"],
    outdir: outputDirectory,
    // `resolveWorkerEntry` expects every output file in one directory.
    entryNames: "[name]",
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@hazroom/")),
    bundle: true,
    // Without splitting, the libraries behind each `import()` would load at start-up.
    splitting: true,
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
  });
}
