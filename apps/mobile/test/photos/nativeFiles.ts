import { File, Paths } from "expo-file-system";

export function createCacheFile(name: string, content: string | Uint8Array): File {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

export function listCacheUris(): string[] {
  return Paths.cache.list().map(({ uri }) => uri);
}

export function clearCacheDirectory(): void {
  for (const entry of Paths.cache.list()) entry.delete();
}
