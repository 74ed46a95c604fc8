import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query } from "@tanstack/react-query";
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { StorageError } from "../../domain/KeyValueStorage";
import { createRetryScheduler } from "../retryScheduler";
import { getUserCachePrefix } from "../storageKeys";
import { addAbortListeners, type UserContext } from "../syncContext";

/** Changing it discards every stored cache, which the next sync rebuilds. */
export const CACHE_FORMAT_VERSION = "1";

/** Stores only the data: a failed refetch is not restored, and restored data is always stale. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Stores the matching queries under `key`. Resolves once they are written, or rejects. */
export async function saveQueries(
  { queryClient, chunkedStorage, signal }: UserContext,
  key: string,
  isIncluded: (query: Query) => boolean,
): Promise<void> {
  if (signal.aborted) return;
  const errors: Error[] = [];
  // Each save has its own persister, whose throttle would stall if the clock were set back.
  const persister = createAsyncStoragePersister({
    storage: chunkedStorage,
    key,
    serialize: serializeClient,
    retry: ({ error }) => void errors.push(error),
  });
  await persistQueryClientSave({
    queryClient,
    persister,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && isIncluded(query),
    },
  });
  if (errors[0]) throw errors[0];
}

/** An unreadable cache is reported and discarded. */
export function restoreQueries(
  { queryClient, chunkedStorage, reportError, signal }: UserContext,
  key: string,
  gcTime?: number,
): Promise<void> {
  const persister = createAsyncStoragePersister({ storage: chunkedStorage, key });
  const restoreClient = async (): Promise<PersistedClient | undefined> => {
    const client = await persister.restoreClient();
    return signal.aborted ? undefined : client;
  };
  return persistQueryClientRestore({
    queryClient,
    persister: { ...persister, restoreClient },
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime } } },
  }).catch(reportError);
}

function isPersisted(query: Pick<Query, "meta">): boolean {
  return query.meta?.isPersisted === true;
}

/** Restores the queries marked `isPersisted`, and stores them whenever their data changes. */
export async function startQueryPersistence(context: UserContext): Promise<void> {
  const key = `${getUserCachePrefix(context.userId)}queries`;
  await restoreQueries(context, key, Infinity);

  const requestSave = createRetryScheduler(context, async () => {
    try {
      await context.cacheEvictor.writeWithEviction(() => saveQueries(context, key, isPersisted));
      return { isComplete: true };
    } catch (error) {
      if (error instanceof StorageError) return { isComplete: false };
      throw error;
    }
  });
  const savedDataByQuery = new WeakMap<object, unknown>();
  const unsubscribe = context.queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (!isPersisted(query) || (type !== "updated" && type !== "removed")) return;
    // Structural sharing keeps the data's identity when a refetch returns the same content.
    if (type === "updated" && savedDataByQuery.get(query) === query.state.data) return;
    savedDataByQuery.set(query, query.state.data);
    requestSave();
  });
  addAbortListeners(context.signal, unsubscribe);
}
