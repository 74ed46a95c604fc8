import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";

/** Starts a local server that records the envelopes sent to its `dsn`. */
export async function startSentryServer() {
  const envelopes: string[] = [];
  const server = createServer(async (request, response) => {
    envelopes.push(await readText(request));
    response.writeHead(200, { connection: "close", "access-control-allow-origin": "*" }).end("{}");
  })
    .listen(0, "127.0.0.1")
    .unref();
  await once(server, "listening");
  const dsn = `http://key@127.0.0.1:${(server.address() as AddressInfo).port}/1`;
  return { dsn, envelopes, close: () => void server.close() };
}
