import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, it, onTestFinished } from "vitest";
import { createApiClient, type RequestOutcome } from "./apiClient";

async function createConnectedClient(listener: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const apiClient = createApiClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
  const outcomes: RequestOutcome[] = [];
  apiClient.subscribe((outcome) => outcomes.push(outcome));
  return { apiClient, outcomes };
}

it("sends the session's token unless a request names another or none", async () => {
  const { apiClient, outcomes } = await createConnectedClient(({ headers }, response) =>
    response.end(JSON.stringify([headers.authorization])),
  );
  apiClient.setToken("session");

  expect(await apiClient.get("/me")).toEqual(["Bearer session"]);
  expect(await apiClient.get("/me", { token: "other" })).toEqual(["Bearer other"]);
  expect(await apiClient.get("/me", { token: null })).toEqual([null]);
  expect(outcomes.map(({ token }) => token)).toEqual(["session", "other", null]);
});

it("times out a response whose body never ends", async () => {
  const { apiClient } = await createConnectedClient((_request, response) => response.write("{"));

  await expect(apiClient.get("/me", { timeoutMs: 50 })).rejects.toMatchObject({
    code: "timeout",
    status: null,
  });
});

it("reports no failure for a request that its caller aborted", async () => {
  const controller = new AbortController();
  const { apiClient, outcomes } = await createConnectedClient(() => controller.abort());

  await expect(apiClient.get("/me", { signal: controller.signal })).rejects.toThrow("canceled");
  expect(outcomes).toEqual([]);
});

it.each([
  [
    409,
    {},
    '{"error":{"code":"already_decided","message":"","details":{"state":"accepted"}}}',
    { code: "already_decided", details: { state: "accepted" } },
  ],
  [
    409,
    {},
    '{"error":{"code":"added_in_a_later_release","message":"","details":null}}',
    { code: "added_in_a_later_release" },
  ],
  [429, { "retry-after": "7" }, '{"error":{"code":"rate_limited"}}', { retryAfterMs: 7_000 }],
  [
    503,
    { date: "Mon, 04 Jan 2027 09:00:00 GMT", "retry-after": "Mon, 04 Jan 2027 09:01:00 GMT" },
    "",
    { retryAfterMs: 60_000 },
  ],
  [401, {}, '{"error":{"code":"proxy_login"}}', { code: "unexpected_response" }],
  [200, {}, "<h1>Guest Wi-Fi</h1>", { code: "unexpected_response" }],
  [200, {}, '{"portal":true}', { code: "unexpected_response" }],
  [204, {}, "", { code: "unexpected_response" }],
])("maps status %i with headers %j and body %s", async (status, headers, body, expectedError) => {
  const { apiClient } = await createConnectedClient((_request, response) =>
    response.writeHead(status, headers).end(body),
  );

  await expect(apiClient.get("/me", { expectedField: "user" })).rejects.toMatchObject({
    status,
    ...expectedError,
  });
});
