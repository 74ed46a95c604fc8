/** Returns the index of the quote that closes the string at `startIndex`, or the text's length. */
function findStringEnd(json: string, startIndex: number): number {
  let index = json.indexOf('"', startIndex + 1);
  while (index !== -1) {
    let backslashCount = 0;
    while (json[index - 1 - backslashCount] === "\\") backslashCount += 1;
    if (backslashCount % 2 === 0) return index;
    index = json.indexOf('"', index + 1);
  }
  return json.length;
}

/**
 * Counts the commas and opening brackets outside strings, which is about one for each value. Call
 * it before parsing, since 20 MB of `{},` would become hundreds of megabytes of objects.
 */
export function exceedsValueCount(json: string, maxValueCount: number): boolean {
  if (json.length <= maxValueCount) return false;
  let valueCount = 0;
  for (let index = 0; index < json.length && valueCount <= maxValueCount; index += 1) {
    const character = json[index];
    if (character === '"') index = findStringEnd(json, index);
    else if (character === "," || character === "[" || character === "{") valueCount += 1;
  }
  return valueCount > maxValueCount;
}
