import path from "node:path";

export const FIXTURES_DIRECTORY = path.join(import.meta.dirname, "fixtures");

/** The signing key is not kept: a later release opens the logs with `verifierKey` retired. */
export type FixtureManifest = {
  verifierKey: string;
  userId: string;
  workspaceId: string;
  studyId: string;
  /** The ids of the mutations and the photo that wait in the device's outbox. */
  queuedIds: string[];
};

/** A device's key-value storage, and its files in base64 by path. */
export type DeviceImage = { storage: Record<string, string>; files: Record<string, string> };

export function getFixturePaths(version: string) {
  const directory = path.join(FIXTURES_DIRECTORY, version);
  return {
    directory,
    manifest: path.join(directory, "manifest.json"),
    dump: path.join(directory, "database.dump"),
    files: path.join(directory, "files"),
    device: path.join(directory, "device.json"),
    bundle: path.join(directory, "bundle.zip"),
  };
}
