export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

/** Returns null unless `text` is a JSON object. The caller vouches for its `Shape`. */
export function parseJsonObject<Shape = Record<string, unknown>>(
  text: string | null | undefined,
): Shape | null {
  try {
    const value: unknown = JSON.parse(text ?? "null");
    return isObject(value) ? (value as Shape) : null;
  } catch {
    return null;
  }
}
