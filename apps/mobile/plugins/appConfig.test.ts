import { execFileSync } from "node:child_process";
import path from "node:path";
import sharp from "sharp";
import { expect, it } from "vitest";

const projectRoot = path.resolve(import.meta.dirname, "..");
const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
);
const { android, ios } = config._internal.modResults;

it("generates native settings with a larger AsyncStorage, no backup and no microphone", () => {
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

it("allows split screen and every orientation", () => {
  const [activity] = android.manifest.manifest.application[0].activity;

  expect(ios.infoPlist.UIRequiresFullScreen).toBe(false);
  expect(ios.infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
  expect(activity.$["android:screenOrientation"]).toBe("unspecified");
  expect(activity.$["android:configChanges"]).toMatch(/orientation.*screenSize/);
});

it("has a splash screen in both themes, and an opaque icon of the App Store's size", async () => {
  const getSplashColor = ({ resources }) =>
    resources.color.find(({ $ }) => $.name === "splashscreen_background")._;
  const icon = sharp(path.join(projectRoot, config.icon));

  expect([android.colors, android.colorsNight].map(getSplashColor)).toEqual(["#F2F2F7", "#141210"]);
  expect(ios.infoPlist.UILaunchStoryboardName).toBe("SplashScreen");
  expect(await icon.metadata()).toMatchObject({ width: 1_024, height: 1_024 });
  expect((await icon.stats()).isOpaque).toBe(true);
});
