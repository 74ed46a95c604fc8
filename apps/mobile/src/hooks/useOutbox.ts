import { useMemo } from "react";
import type { OutboxActions } from "../sync/outbox/outboxActions";
import { useSyncEngine } from "./useSyncEngine";

export function useOutbox(): Omit<OutboxActions, "enqueueMutations"> {
  const { session } = useSyncEngine();
  return useMemo(
    () => ({
      enqueuePhoto: async (photo) => session.getScope().enqueuePhoto(photo),
      retryItem: async (id, replacement) => session.getScope().retryItem(id, replacement),
      discardItem: async (id) => session.getScope().discardItem(id),
    }),
    [session],
  );
}
