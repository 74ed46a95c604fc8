import { base64, hex } from "@scure/base";

export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function areBytesEqual(left: Uint8Array, right: Uint8Array): boolean {
  return left.length === right.length && left.every((byte, index) => byte === right[index]);
}

/** Returns null unless `text` is canonical, padded base64. */
export function decodeBase64(text: string): Uint8Array | null {
  try {
    return base64.decode(text);
  } catch {
    return null;
  }
}

/** Formats `bytes` as hex in groups of four digits, for comparison by eye. */
export function formatFingerprint(bytes: Uint8Array): string {
  return hex.encode(bytes).replace(/.{4}(?!$)/g, "$& ");
}
