import { parseJsonObject } from "../../api/parseJsonObject";
import type { SyncDependencies } from "../../domain/SyncDependencies";

/** A UTF-16 unit takes at most 3 bytes in UTF-8, and Android reads rows of at most 2 MB. */
const MAX_CHUNK_LENGTH = 500_000;
const INLINE_MARKER = "=";

type ChunkManifest = { generation: string; chunkCount: number };

/** Stores values of any size. `setItem` replaces a value atomically and resolves once it has. */
export type ChunkedStorage = {
  /** Returns null for a value that is absent or has lost a chunk to eviction. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** Never cuts a surrogate pair, whose halves would not survive the conversion to UTF-8. */
function splitValue(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = (value.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

export function createChunkedStorage({
  storage,
  lockManager,
  generateId,
}: Pick<SyncDependencies, "storage" | "lockManager" | "generateId">): ChunkedStorage {
  async function removeChunks(key: string, isObsolete: (key: string) => boolean): Promise<void> {
    const chunkKeys = (await storage.getKeys(`${key}#`)).filter(isObsolete);
    if (chunkKeys.length > 0) await storage.removeItems(chunkKeys);
  }

  async function readValue(key: string): Promise<string | null> {
    const [head] = await storage.getItems([key]);
    if (head?.startsWith(INLINE_MARKER)) return head.slice(INLINE_MARKER.length);
    const manifest = parseJsonObject<ChunkManifest>(head);
    if (!manifest) return null;
    const chunks = await storage.getItems(
      Array.from(
        { length: manifest.chunkCount },
        (_, index) => `${key}#${manifest.generation}#${index}`,
      ),
    );
    return chunks.includes(null) ? null : chunks.join("");
  }

  /** The write of `key` itself is the commit: until then, readers find the previous generation. */
  async function writeValue(key: string, value: string): Promise<void> {
    const generation = generateId();
    const chunkPrefix = `${key}#${generation}#`;
    const chunks = value.length > MAX_CHUNK_LENGTH ? splitValue(value) : [];
    const manifest: ChunkManifest = { generation, chunkCount: chunks.length };
    try {
      for (const [index, chunk] of chunks.entries()) {
        await storage.setItems([[`${chunkPrefix}${index}`, chunk]]);
      }
      const head = chunks.length > 0 ? JSON.stringify(manifest) : INLINE_MARKER + value;
      await storage.setItems([[key, head]]);
    } catch (error) {
      await removeChunks(key, (chunkKey) => chunkKey.startsWith(chunkPrefix));
      throw error;
    }
    await removeChunks(key, (chunkKey) => !chunkKey.startsWith(chunkPrefix));
  }

  return {
    getItem: (key) => lockManager.runExclusive(key, () => readValue(key)),
    setItem: (key, value) => lockManager.runExclusive(key, () => writeValue(key, value)),
    removeItem: (key) =>
      lockManager.runExclusive(key, async () => {
        await storage.removeItems([key]);
        await removeChunks(key, () => true);
      }),
  };
}
