import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import { connect } from "node:net";
import { pipeline } from "node:stream/promises";
import {
  MAX_DRAWING_BYTES,
  MAX_IMPORT_BYTES,
  MAX_JSON_BYTES,
  MAX_JSON_VALUES,
  MAX_PHOTO_BYTES,
} from "@hazroom/domain/limits";
import { beforeAll, expect, it } from "vitest";
import { MAX_DISCARDED_BYTES } from "../../src/http/requestBody";
import { formatPartHeader, MULTIPART_HEADERS, openRequest } from "../rawRequest";
import { MODEL } from "../suggestions/reviewFixtures";
import { createAccessFixture, type AccessFixture } from "./accessFixture";
import { callOperation, getOutcome } from "./operations";
import { useContractServer } from "./registeredRoutes";
import { ROUTE_CASES } from "./routeCases";

const MULTIPART_OVERHEAD_BYTES = 512_000;
const PHOTO_OPERATION = "POST /studies/{id}/photos";
const LIMIT_BY_OPERATION: Record<string, number> = {
  "POST /studies/{id}/suggestions": MAX_IMPORT_BYTES,
  "POST /studies/{id}/suggestion-imports": MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES,
  "POST /studies/{id}/drawings": MAX_DRAWING_BYTES + MULTIPART_OVERHEAD_BYTES,
  [PHOTO_OPERATION]: MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
};

const { server, routes } = useContractServer();
let fixture: AccessFixture;
beforeAll(async () => void (fixture = await createAccessFixture(server)));

/** Declares one byte more than the limit or, given a `prefix`, sends it. The body never ends. */
async function exceedLimit(name: string, prefix?: string): Promise<number | undefined> {
  const [method = "", path = ""] = name.split(" ");
  const { id = "" } = await ROUTE_CASES[name]!.createRequest!(fixture);
  const byteCount = (LIMIT_BY_OPERATION[name] ?? MAX_JSON_BYTES) + 1;
  const request = openRequest(
    method,
    server.url + path.replace("{id}", id),
    fixture.founder.token,
    {
      ...(routes[name]?.form ? MULTIPART_HEADERS : { "content-type": "application/json" }),
      ...(prefix === undefined && { "content-length": byteCount }),
    },
  );
  if (prefix === undefined) request.flushHeaders();
  else request.write(prefix.padEnd(byteCount, "x"));

  const [response] = (await once(request, "response")) as [IncomingMessage];
  request.destroy();
  return response.statusCode;
}

it.each([
  ["declared size before any of it is sent", undefined],
  ["chunked size at the first byte too many", formatPartHeader("file")],
])("refuses, on every route, a body's %s", async (_description, prefix) => {
  const names = Object.keys(routes).filter((name) => routes[name]?.body ?? routes[name]?.form);

  expect(names).toEqual(expect.arrayContaining(Object.keys(LIMIT_BY_OPERATION)));
  for (const name of names) expect(await exceedLimit(name, prefix), name).toBe(413);
});

it.each([
  ["preamble", ""],
  ["part header", "--test-boundary\r\nX-Note: "],
  ["field", formatPartHeader("caption")],
  ["epilogue", `${formatPartHeader("file")}content\r\n--test-boundary--\r\n`],
])("counts an endless %s towards an upload's limit", async (_description, prefix) => {
  expect(await exceedLimit(PHOTO_OPERATION, prefix)).toBe(413);
});

it("discards a bounded amount of a refused body, and then closes the connection", async () => {
  const socket = connect(Number(new URL(server.url).port), "127.0.0.1");
  const chunk = Buffer.alloc(1_000_000);
  const declaredByteCount = 4 * MAX_DISCARDED_BYTES;
  let [response, sentByteCount] = ["", 0];
  socket.on("data", (data) => (response += data));
  function* generateRequest() {
    yield "POST /auth/login HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n";
    yield `Content-Length: ${declaredByteCount}\r\n\r\n`;
    for (; sentByteCount < declaredByteCount; sentByteCount += chunk.length) yield chunk;
  }

  await expect(pipeline(generateRequest, socket)).rejects.toThrow();

  expect(response).toContain("payload_too_large");
  expect(sentByteCount).toBeGreaterThanOrEqual(MAX_DISCARDED_BYTES);
  expect(sentByteCount).toBeLessThan(2 * MAX_DISCARDED_BYTES);
});

it.each([
  ["suggestions", (content: unknown[]) => ({ body: content })],
  [
    "suggestion-imports",
    (content: unknown[]) => ({ form: { ...MODEL, file: Buffer.from(JSON.stringify(content)) } }),
  ],
])("refuses JSON of very many small values in %s", async (collection, createRequest) => {
  const request = { id: fixture.studyId, ...createRequest(Array(2 * MAX_JSON_VALUES).fill({})) };

  const response = await callOperation(
    fixture.founder,
    `POST /studies/{id}/${collection}`,
    request,
  );

  expect(getOutcome(response)).toBe("payload_too_large");
});
