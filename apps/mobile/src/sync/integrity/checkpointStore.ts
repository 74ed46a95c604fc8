import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { parseJsonObject } from "../../api/parseJsonObject";
import type { RetainedCopy, SigningKeys, StudyCheckpoint } from "../../domain/integrity";
import type { SyncDependencies } from "../../domain/SyncDependencies";
import type { CacheEvictor } from "../cache/cacheEvictor";
import type { ChunkedStorage } from "../cache/chunkedStorage";
import {
  CHECKPOINT_PREFIX,
  readEntries,
  RETAINED_COPY_PREFIX,
  RETAINED_SNAPSHOT_PREFIX,
  SIGNING_KEYS_KEY,
} from "../storageKeys";

const NO_KEYS: SigningKeys = { pinnedKeys: [], newKeys: [], declinedKeys: [] };

export type IntegrityState = {
  checkpointByStudyId: Readonly<Record<string, StudyCheckpoint>>;
  signingKeys: SigningKeys;
  retainedCopies: readonly RetainedCopy[];
};

/** The device's evidence. It belongs to no user, and neither sign-out nor eviction touches it. */
export type CheckpointStore = {
  load: () => Promise<void>;
  getState: () => IntegrityState;
  subscribe: (listener: () => void) => () => void;
  /** Reads from storage, where another tab may have advanced it. */
  readCheckpoint: (studyId: string) => Promise<StudyCheckpoint | undefined>;
  /** Returns false if storage is full, in which case the checkpoint is kept in memory. */
  saveCheckpoint: (checkpoint: StudyCheckpoint) => Promise<boolean>;
  updateSigningKeys: (update: (keys: SigningKeys) => SigningKeys) => Promise<void>;
  saveRetainedCopy: (copy: RetainedCopy, snapshot: StudySnapshot | undefined) => Promise<void>;
  updateRetainedCopy: (copyId: string, changes: Partial<RetainedCopy>) => Promise<void>;
  readRetainedSnapshot: (copyId: string) => Promise<StudySnapshot | null>;
};

export function createCheckpointStore(
  { storage, lockManager, tabChannel }: SyncDependencies,
  chunkedStorage: ChunkedStorage,
  { writeWithEviction }: CacheEvictor,
): CheckpointStore {
  const listeners = new Set<() => void>();
  const unstoredStudyIds = new Set<string>();
  let state: IntegrityState = { checkpointByStudyId: {}, signingKeys: NO_KEYS, retainedCopies: [] };

  function setState(changes: Partial<IntegrityState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function setCheckpoints(checkpoints: readonly StudyCheckpoint[]): void {
    const entries = checkpoints.map((checkpoint) => [checkpoint.studyId, checkpoint] as const);
    setState({
      checkpointByStudyId: { ...state.checkpointByStudyId, ...Object.fromEntries(entries) },
    });
  }

  async function readValue<Value>(key: string): Promise<Value | null> {
    return parseJsonObject<Value>((await storage.getItems([key]))[0]);
  }

  async function readValues<Value>(prefix: string): Promise<Value[]> {
    const entries = await readEntries(storage, prefix);
    return entries.flatMap(({ text }) => parseJsonObject<Value>(text) ?? []);
  }

  function writeValue(key: string, value: unknown, keptStudyId?: string): Promise<void> {
    return writeWithEviction(() => storage.setItems([[key, JSON.stringify(value)]]), keptStudyId);
  }

  async function readState(): Promise<void> {
    const checkpoints = await readValues<StudyCheckpoint>(CHECKPOINT_PREFIX);
    setCheckpoints(checkpoints.filter(({ studyId }) => !unstoredStudyIds.has(studyId)));
    setState({
      signingKeys: (await readValue<SigningKeys>(SIGNING_KEYS_KEY)) ?? NO_KEYS,
      retainedCopies: await readValues<RetainedCopy>(RETAINED_COPY_PREFIX),
    });
  }

  function updateValue<Value>(
    key: string,
    update: (value: Value | null) => unknown,
  ): Promise<void> {
    return lockManager.runExclusive("integrity", async () => {
      await writeValue(key, update(await readValue<Value>(key)));
      await readState();
      tabChannel.publish("integrity");
    });
  }

  return {
    load: () => lockManager.runExclusive("integrity", readState),
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async readCheckpoint(studyId) {
      if (unstoredStudyIds.has(studyId)) return state.checkpointByStudyId[studyId];
      return (await readValue<StudyCheckpoint>(CHECKPOINT_PREFIX + studyId)) ?? undefined;
    },

    async saveCheckpoint(checkpoint) {
      const { studyId } = checkpoint;
      await writeValue(CHECKPOINT_PREFIX + studyId, checkpoint, studyId).then(
        () => unstoredStudyIds.delete(studyId),
        () => unstoredStudyIds.add(studyId),
      );
      setCheckpoints([checkpoint]);
      return !unstoredStudyIds.has(studyId);
    },

    updateSigningKeys: (update) =>
      updateValue<SigningKeys>(SIGNING_KEYS_KEY, (keys) => update(keys ?? NO_KEYS)),

    async saveRetainedCopy(copy, snapshot) {
      if (snapshot) {
        const text = JSON.stringify(snapshot);
        const key = RETAINED_SNAPSHOT_PREFIX + copy.id;
        await writeWithEviction(() => chunkedStorage.setItem(key, text), copy.studyId);
      }
      await updateValue(RETAINED_COPY_PREFIX + copy.id, (storedCopy) => storedCopy ?? copy);
    },

    updateRetainedCopy: (copyId, changes) =>
      updateValue<RetainedCopy>(
        RETAINED_COPY_PREFIX + copyId,
        (copy) => copy && { ...copy, ...changes },
      ),

    readRetainedSnapshot: async (copyId) =>
      parseJsonObject<StudySnapshot>(
        await chunkedStorage.getItem(RETAINED_SNAPSHOT_PREFIX + copyId),
      ),
  };
}
