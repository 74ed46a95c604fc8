import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import type { Study } from "@hazroom/domain/schemas/study";
import type { DeliveryStatus, QueuedPhoto } from "@hazroom/mobile/src/domain/OutboxItem";
import { getQueuedPhotoPath } from "@hazroom/mobile/src/domain/photoPaths";
import { selectWorkspace } from "@hazroom/mobile/src/redux/authSlice";
import { getStudyQueryOptions } from "@hazroom/mobile/src/sync/cache/studyQueries";
import type { SyncEngine } from "@hazroom/mobile/src/sync/syncEngine";
import type { TestUser } from "@hazroom/server/test/fixtures";
import { waitUntil } from "@hazroom/server/test/waitUntil";
import { QueryObserver } from "@tanstack/react-query";
import sharp from "sharp";

const PHOTO_SIZE = { width: 32, height: 24 };

export const smallJpeg = sharp({ create: { ...PHOTO_SIZE, channels: 3, background: "grey" } })
  .jpeg()
  .toBuffer();

export type TestApp = ReturnType<typeof createTestApp>;

/** Drives `engine` as the screens do. `killSignal` aborts when its process is killed. */
export function createTestApp(engine: SyncEngine, killSignal: AbortSignal) {
  const { store, queryClient, session, studyViews } = engine;
  const killed = once(killSignal, "abort");

  function listItems(state?: DeliveryStatus["state"]) {
    return store
      .getState()
      .outbox.items.filter(({ status }) => status.state === (state ?? status.state));
  }

  /** Taps "Sync now" between checks, so that a test does not sit out a backoff. */
  async function syncUntil<Value>(getValue: () => Value | Promise<Value>) {
    // Each tap refetches every query, so on a slow machine unconditional taps would pile up.
    const timer = setInterval(
      () => queryClient.isFetching() || session.getScope().synchronize(),
      300,
    );
    return waitUntil(getValue).finally(() => clearInterval(timer));
  }

  /** Observes the study as its screen does. Returns a function that closes it. */
  function observeStudy(studyId: string) {
    const options = getStudyQueryOptions(studyId, (id) => session.getScope().fetchStudy(id));
    return new QueryObserver(queryClient, options).subscribe(() => {});
  }

  return {
    engine,
    listItems,
    syncUntil,
    observeStudy,
    getState: store.getState,
    getScope: session.getScope,
    getView: (studyId: string) => studyViews.getView(studyId)!,
    isKilled: () => killSignal.aborted,
    /** Resolves to whether `action` finished before the app was killed. */
    runUnlessKilled: (action: Promise<unknown>) =>
      Promise.race([action.then(() => true), killed.then(() => false)]),

    async signIn(user: TestUser, workspaceId: string) {
      await session.start({ token: user.token, user: (await user.get("/me")).body.user });
      store.dispatch(selectWorkspace(workspaceId));
      await waitUntil(
        () =>
          queryClient.getQueryData(["account"]) &&
          queryClient.getQueryData(["members", workspaceId]),
      );
    },

    async openStudy(studyId: string) {
      const closeStudy = observeStudy(studyId);
      await waitUntil(() => studyViews.getView(studyId));
      return closeStudy;
    },

    /** Fetches the study, and waits until it is verified and stored. */
    async storeStudy(studyId: string) {
      await session.getScope().refreshStudy(studyId);
      await engine.lockManager.runExclusive(`study/${studyId}`, async () => {});
    },

    enqueue: (studyId: string, ...inputs: MutationInput[]) =>
      session.getScope().enqueueMutations(studyId, inputs),

    async capturePhoto(
      { id: studyId, workspaceId }: Study,
      fields: Partial<QueuedPhoto> = {},
      jpeg?: Buffer,
    ) {
      const bytes = new Uint8Array(jpeg ?? (await smallJpeg));
      const { id = randomUUID() } = fields;
      const photo: QueuedPhoto = {
        ...PHOTO_SIZE,
        id,
        studyId,
        workspaceId,
        filePath: getQueuedPhotoPath({ id, studyId, takenBy: store.getState().auth.user!.id }),
        sha256: createHash("sha256").update(bytes).digest("hex"),
        byteCount: bytes.length,
        takenAt: new Date(engine.getTime()).toISOString(),
        captureSource: "camera",
        isCaptureTimeKnown: true,
        caption: "Corroded bolts",
        node: null,
        equipmentTag: "V-201",
        ...fields,
      };
      await engine.fileStore.writeFile(photo.filePath, bytes);
      await session.getScope().enqueuePhoto(photo);
      return photo;
    },

    /** Waits until the outbox holds only rejected items. */
    drainOutbox: () => syncUntil(() => listItems().length === listItems("rejected").length),
  };
}
