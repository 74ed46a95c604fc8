import { DomainError } from "@hazroom/domain/errors";
import { MAX_JSON_VALUES } from "@hazroom/domain/limits";
import { exceedsValueCount } from "../infrastructure/jsonValueCount";
import type { ApiServer } from "./apiServer";

/** Wraps Fastify's JSON parser. An empty body counts as none, and its values are limited. */
export function registerJsonParser(server: ApiServer): void {
  const parseJson = server.getDefaultJsonParser("error", "error");
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (body === "") return done(null, undefined);
      if (!exceedsValueCount(body, MAX_JSON_VALUES)) return parseJson(request, body, done);
      done(new DomainError("payload_too_large", `body exceeds MAX_JSON_VALUES ${MAX_JSON_VALUES}`));
    },
  );
}
