import { createRequire } from "node:module";
import path from "node:path";
import { expect, it } from "vitest";

const require = createRequire(import.meta.url);
const { getConfig } = require("expo/config");
const { compileModsAsync } = require("expo/config-plugins");

const projectRoot = path.resolve(import.meta.dirname, "..");

it("generates native settings with a larger AsyncStorage, no backup and no microphone", async () => {
  const { exp } = getConfig(projectRoot, { isModdedConfig: true });

  const config = await compileModsAsync(exp, {
    projectRoot,
    introspect: true,
    assertMissingModProviders: false,
  });

  const { android, ios } = config._internal.modResults;
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "1024",
  });
  expect(config.android.allowBackup).toBe(false);
  expect(android.manifest.manifest["uses-permission"]).toContainEqual({
    $: { "android:name": "android.permission.RECORD_AUDIO", "tools:node": "remove" },
  });
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
  ).toEqual([
    "NSCameraUsageDescription",
    "NSLocalNetworkUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  expect(ios.infoPlist.NSCameraUsageDescription).toContain("walkdown");
});
