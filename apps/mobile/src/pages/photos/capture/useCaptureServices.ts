import { useEffect, useMemo } from "react";
import { useStore } from "react-redux";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useDependencies } from "../../../hooks/useDependencies";
import { useDraftStore } from "../../../hooks/useDraftStore";
import { useOutbox } from "../../../hooks/useOutbox";
import type { RootState } from "../../../redux/store";
import type { CaptureServices } from "./CaptureServices";
import { recoverPhotos } from "./recoverPhotos";

/** The user whose photos each store has recovered. A store lasts for one run of the app. */
const recoveredUserIds = new WeakMap<object, string>();

/** The first use in a run of the app also recovers what the previous run left unsaved. */
export function useCaptureServices(): CaptureServices {
  const dependencies = useDependencies();
  const store = useStore<RootState>();
  const userId = useCurrentUser().id;
  const { saveDraft, removeDraft } = useDraftStore();
  const { enqueuePhoto } = useOutbox();

  const services = useMemo<CaptureServices>(
    () => ({
      ...dependencies,
      userId,
      saveDraft,
      removeDraft,
      enqueuePhoto,
      getDrafts: () => store.getState().drafts,
      isQueued: (photoId) => store.getState().outbox.items.some(({ id }) => id === photoId),
    }),
    [dependencies, userId, saveDraft, removeDraft, enqueuePhoto, store],
  );

  useEffect(() => {
    if (recoveredUserIds.get(store) === services.userId) return;
    recoveredUserIds.set(store, services.userId);
    recoverPhotos(services).catch(services.reportError);
  }, [services, store]);

  return services;
}
