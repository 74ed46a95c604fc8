import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { sql } from "kysely";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import {
  createParkMutation,
  createStudyFixture,
  createUser,
  sendMutations,
} from "../../test/fixtures";
import { startDeploymentServer } from "../../test/startTestServer";
import { useTestServer } from "../../test/testServer";
import { waitUntil } from "../../test/waitUntil";

const parentDirectory = mkdtempSync(path.join(tmpdir(), "hazroom-web-"));
const webAppDirectory = path.join(parentDirectory, "web");
mkdirSync(path.join(webAppDirectory, "assets"), { recursive: true });
writeFileSync(path.join(webAppDirectory, "index.html"), "<title>Hazroom</title>");
writeFileSync(path.join(webAppDirectory, "assets/font.0123abcd.ttf"), "font");
writeFileSync(path.join(parentDirectory, "secret.txt"), "secret");
afterAll(() => rmSync(parentDirectory, { recursive: true }));

const server = useTestServer({ environment: { WEB_APP_DIRECTORY: webAppDirectory } });

async function startOtherServer(environment: Record<string, string>) {
  const otherServer = await startDeploymentServer(server.deployment, { environment });
  onTestFinished(otherServer.close);
  return otherServer;
}

describe("headers", () => {
  it("forbids inline and foreign scripts, sniffing and caching", async () => {
    const { headers, body } = await server.anonymous.get("/health");

    expect(body).toEqual({ service: "hazroom", status: "ok" });
    expect(headers.get("content-security-policy")).toContain(
      "default-src 'none';script-src 'self' 'wasm-unsafe-eval';",
    );
    expect(Object.fromEntries(headers)).toMatchObject({
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer",
      "cache-control": "no-store",
    });
  });

  it("requires HTTPS only when PUBLIC_URL uses it", async () => {
    const httpsServer = await startOtherServer({ PUBLIC_URL: "https://hazroom.example.com" });

    expect((await server.anonymous.get("/health")).headers.has("strict-transport-security")).toBe(
      false,
    );
    expect(
      (await httpsServer.anonymous.get("/health")).headers.has("strict-transport-security"),
    ).toBe(true);
  });

  it("lets the browser app reach the crash-report server, if there is one", async () => {
    const { anonymous } = await startOtherServer({
      EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.example.com/7",
    });

    expect((await anonymous.get("/app/")).headers.get("content-security-policy")).toContain(
      "connect-src 'self' blob: data: https://sentry.example.com;",
    );
  });

  it("answers a cross-origin preflight without a token, and lets the origin read a refusal", async () => {
    const origin = "https://worksheet.example.com";
    const preflight = await server.anonymous.request("OPTIONS", "/me", undefined, {
      origin,
      "access-control-request-method": "PATCH",
      "access-control-request-headers": "authorization",
    });
    const refusal = await server.anonymous.get("/me", { origin });

    expect(preflight.status).toBe(204);
    expect(preflight.headers.get("access-control-allow-methods")).toContain("PATCH");
    expect(refusal.headers.get("access-control-allow-origin")).toBe("*");
    expect(refusal.headers.has("access-control-allow-credentials")).toBe(false);
  });
});

describe("errors", () => {
  it.each([
    ["malformed JSON", "application/json", '{"name":', 400, "validation_failed"],
    ["a __proto__ key", "application/json", '{"__proto__":{}}', 400, "validation_failed"],
    ["no body", "application/json", "", 400, "validation_failed"],
    [
      "100,000 nested arrays",
      "application/json",
      "[".repeat(100_000) + "]".repeat(100_000),
      400,
      "validation_failed",
    ],
    [
      "a million values",
      "application/json",
      `[${"{},".repeat(1_000_000)}{}]`,
      413,
      "payload_too_large",
    ],
    ["plain text", "text/plain", "name", 415, "unsupported_media_type"],
  ])(
    "answers %s with the API's error body",
    async (_description, contentType, text, status, code) => {
      const user = await createUser(server);

      const response = await user.post("/workspaces", Buffer.from(text), {
        "content-type": contentType,
      });

      expect(response).toMatchObject({
        status,
        body: { error: { code, message: expect.any(String) } },
      });
    },
  );

  it("does not count commas inside strings as values", async () => {
    const { admin, study } = await createStudyFixture(server);
    const mutations = Array.from({ length: 300 }, () =>
      createParkMutation({ text: `\\"${",".repeat(990)}` }),
    );

    expect(await sendMutations(admin, study.id, mutations)).toMatchObject(
      mutations.map(() => ({ status: "applied" })),
    );
  });

  it.each([
    ["/unknown", 404, "not_found"],
    ["/studies/%E0%A4%A/changes", 400, "validation_failed"],
    ["/studies/not-a-uuid/changes", 400, "validation_failed"],
  ])("answers GET %s with %i", async (url, status, code) => {
    expect(await (await createUser(server)).get(url)).toMatchObject({
      status,
      body: { error: { code } },
    });
  });
});

describe("rate limits", () => {
  it("limits each token by itself, with Retry-After", async () => {
    const limitedServer = await startOtherServer({ RATE_LIMIT_PER_MINUTE: "3" });
    const [user, otherUser] = [await createUser(limitedServer), await createUser(limitedServer)];

    const responses = await Promise.all([1, 2, 3, 4].map(() => user.get("/me")));

    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals).toMatchObject([{ status: 429, body: { error: { code: "rate_limited" } } }]);
    expect(Number(refusals[0]?.headers.get("retry-after"))).toBeGreaterThan(0);
    expect((await otherUser.get("/me")).status).toBe(200);
  });

  it.each([
    ["false", [400, 400, 429]],
    ["loopback", [400, 400, 400]],
  ])("limits /auth per address, with TRUST_PROXY=%s", async (trustProxy, expectedStatuses) => {
    const { anonymous } = await startOtherServer({
      RATE_LIMIT_PER_MINUTE: "20",
      TRUST_PROXY: trustProxy,
    });

    const responses = await Promise.all(
      [1, 2, 3].map((index) =>
        anonymous.post("/auth/login", {}, { "x-forwarded-for": `192.0.2.${index}` }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual(expectedStatuses);
  });
});

describe("logs", () => {
  it("has one JSON line per request, without its token, query or text", async () => {
    const { admin, study } = await createStudyFixture(server);
    await sendMutations(admin, study.id, [createParkMutation({ text: "Confidential hazard" })]);
    const { headers } = await admin.get("/app/magic-link?code=ABCD-EFGH");
    const requestId = headers.get("x-request-id")!;

    const line = await waitUntil(() =>
      server.logLines.find((logLine) => logLine.includes(requestId)),
    );

    expect(JSON.parse(line)).toMatchObject({
      requestId,
      method: "GET",
      path: "/app/magic-link",
      status: 200,
    });
    for (const secret of [admin.token, admin.email, study.title, "Confidential", "ABCD-EFGH"]) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });

  it.each([
    ["a failing row", sql`INSERT INTO studies (title) VALUES (${"Confidential"})`, "23502"],
    ["an invalid value", sql`SELECT ${"Confidential"}::integer`, "22P02"],
  ])("logs a database error's code without %s", async (_description, statement, code) => {
    const { database, logger } = server.context;

    await statement.execute(database).catch((error) => logger.warn({ err: error }, code));

    expect(server.logLines.join()).toContain(`"code":"${code}"`);
    expect(server.logLines.join()).not.toContain("Confidential");
  });
});

describe("the browser app", () => {
  it.each(["/app/", "/app/studies/7/parked"])(
    "serves index.html at %s, to be revalidated",
    async (url) => {
      const { body, headers } = await server.anonymous.get(url);

      expect(String(body)).toBe("<title>Hazroom</title>");
      expect(headers.get("cache-control")).toBe("public, max-age=0");
    },
  );

  it("lets a hashed file be cached for good", async () => {
    const { headers } = await server.anonymous.get("/app/assets/font.0123abcd.ttf");

    expect(headers.get("cache-control")).toContain("immutable");
  });

  it("redirects the root to the app", async () => {
    expect((await server.anonymous.get("/")).headers.get("location")).toBe("/app/");
  });

  it.each(["/app/missing.js", "/app/..%2Fsecret.txt", "/app/%00.txt"])(
    "serves no file at %s",
    async (url) => {
      expect([400, 404]).toContain((await server.anonymous.get(url)).status);
    },
  );
});
