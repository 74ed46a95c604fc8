import { DomainError } from "@hazroom/domain/errors";
import { MAX_JSON_VALUES } from "@hazroom/domain/limits";
import type { ApiServer } from "./apiServer";

/** Counts the commas and opening brackets outside strings, which is about one for each value. */
function hasTooManyValues(json: string): boolean {
  if (json.length <= MAX_JSON_VALUES) return false;
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length && valueCount <= MAX_JSON_VALUES; index += 1) {
    const character = json[index];
    if (character === '"') isInString = !isInString;
    else if (character === "\\") index += 1;
    else if (!isInString && (character === "," || character === "[" || character === "{")) {
      valueCount += 1;
    }
  }
  return valueCount > MAX_JSON_VALUES;
}

/**
 * Wraps Fastify's JSON parser. An empty body counts as none. A body of very many values is refused
 * unparsed, since 20 MB of `{},` would become hundreds of megabytes of objects.
 */
export function registerJsonParser(server: ApiServer): void {
  const parseJson = server.getDefaultJsonParser("error", "error");
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body === "") return done(null, undefined);
      if (!hasTooManyValues(body)) return parseJson(request, body, done);
      done(new DomainError("payload_too_large", `body exceeds MAX_JSON_VALUES ${MAX_JSON_VALUES}`));
    },
  );
}
