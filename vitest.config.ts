import { defineConfig } from "vitest/config";

const REFERENCE_TESTS = "**/*.reference.test.ts";
const BUNDLE_TESTS = "**/*.bundle.test.ts";

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    retry: process.env.CI ? 2 : 0,
    projects: [
      {
        extends: true,
        test: {
          name: "node",
          include: ["**/*.test.ts"],
          exclude: ["**/node_modules/**", REFERENCE_TESTS, BUNDLE_TESTS],
        },
      },
      {
        extends: true,
        test: {
          name: "bundles",
          include: [BUNDLE_TESTS],
          testTimeout: 20 * 60_000,
          fileParallelism: false,
        },
      },
      { extends: true, test: { name: "reference", include: [REFERENCE_TESTS] } },
    ],
  },
});
