import { once } from "node:events";
import http, { type IncomingHttpHeaders, type IncomingMessage } from "node:http";
import net, { type AddressInfo } from "node:net";
import { type Duplex, pipeline } from "node:stream";
import { buffer } from "node:stream/consumers";

type Message = { headers: IncomingHttpHeaders; body: Buffer };
type ProxyRequest = Message & { method: string; url: string };
type ProxyResponse = Message & { status: number };

/** Returns the response for the client, or null to reset its connection. */
export type Interceptor = (
  request: ProxyRequest,
  forward: (request: ProxyRequest) => Promise<ProxyResponse>,
) => Promise<ProxyResponse | null> | ProxyResponse | null;

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;

export const MUTATIONS_URL = /\/mutations$/;
export const PHOTOS_URL = /\/photos$/;
export const CHANGES_URL = /\/changes\?/;

export const forwardRequest: Interceptor = (request, forward) => forward(request);

export const dropRequest: Interceptor = () => null;

export const loseResponse: Interceptor = (request, forward) => forward(request).then(() => null);

/** Answers in the server's place: a string as HTML, anything else as JSON. */
export function respondWith(status: number, body: unknown, headers = {}): Interceptor {
  const isHtml = typeof body === "string";
  return () => ({
    status,
    headers: { "content-type": isHtml ? "text/html" : "application/json", ...headers },
    body: Buffer.from(isHtml ? body : JSON.stringify(body)),
  });
}

/** Applies `interceptor` to the first `limit` requests whose URL matches, and forwards the rest. */
export function restrictTo(
  pattern: RegExp,
  interceptor: Interceptor,
  limit = Infinity,
): Interceptor {
  let matchCount = 0;
  return (request, forward) =>
    pattern.test(request.url) && (matchCount += 1) <= limit
      ? interceptor(request, forward)
      : forward(request);
}

/** Starts a reverse proxy on loopback for `serverUrl`, which is the only address it connects to. */
export async function startFaultProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const agent = new http.Agent({ keepAlive: true });
  const requests: ProxyRequest[] = [];
  const webSockets = new Set<Duplex>();
  let interceptor = forwardRequest;
  let areWebSocketsBlocked = false;

  function createHeaders({ headers, body }: Message) {
    const { "transfer-encoding": _encoding, ...otherHeaders } = headers;
    return { ...otherHeaders, "content-length": body.length };
  }

  async function forward(request: ProxyRequest): Promise<ProxyResponse> {
    const { method, url: path, body } = request;
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      // Interceptors read the bodies, so they are not compressed.
      const headers = { ...createHeaders(request), "accept-encoding": "identity" };
      http
        .request({ agent, hostname, port, method, path, headers }, resolve)
        .on("error", reject)
        .end(body);
    });
    return {
      status: response.statusCode!,
      headers: response.headers,
      body: await buffer(response),
    };
  }

  async function handleRequest(incoming: IncomingMessage) {
    const { method = "", url = "", headers } = incoming;
    const request = { method, url, headers, body: await buffer(incoming) };
    requests.push(request);
    return interceptor(request, forward);
  }

  const server = http.createServer(async (incoming, outgoing) => {
    const response = await handleRequest(incoming).catch(() => null);
    if (response) outgoing.writeHead(response.status, createHeaders(response)).end(response.body);
    else outgoing.destroy();
  });
  // Closing an idle connection as a client reuses it would be a fault that no test asked for.
  server.keepAliveTimeout = 0;

  server.on("upgrade", ({ url, headers }, socket) => {
    if (areWebSocketsBlocked) return void socket.destroy();
    const upstream = net.connect(Number(port), hostname);
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
    webSockets.add(socket);
    pipeline(socket, upstream, socket, () => webSockets.delete(socket));
  });

  await once(server.listen(0, "127.0.0.1"), "listening");

  /** Without arguments, the proxy forwards everything again. */
  function intercept(nextInterceptor = forwardRequest, { blocksWebSockets = false } = {}) {
    interceptor = nextInterceptor;
    areWebSocketsBlocked = blocksWebSockets;
    if (blocksWebSockets) webSockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    intercept,
    listRequests: (pattern: RegExp) => requests.filter(({ url }) => pattern.test(url)),
    clearRequests: () => void requests.splice(0),
    close() {
      intercept(dropRequest, { blocksWebSockets: true });
      server.close();
      server.closeAllConnections();
      agent.destroy();
    },
  };
}
