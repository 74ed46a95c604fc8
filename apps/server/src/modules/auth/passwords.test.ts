import { hash, verify } from "@node-rs/argon2";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createUser } from "../../../test/fixtures";
import {
  advanceClock,
  countConcurrentStatuses,
  createUserWithPassword,
  generateEmail,
  PASSWORD,
  requestSignInMail,
} from "../../../test/signIn";
import { startDeploymentServer } from "../../../test/startTestServer";
import { useTestServer } from "../../../test/testServer";

vi.mock("@node-rs/argon2", { spy: true });

const NEW_PASSWORD = "relief valve staple";

const server = useTestServer();

function logIn(email: string, password: string) {
  return server.anonymous.post("/auth/login", { email, password });
}

describe("POST /auth/login", () => {
  it("returns a working token, comparing the address without case or surrounding spaces", async () => {
    const user = await createUserWithPassword(server);

    const { body } = await logIn(`  ${user.email.toUpperCase()} `, PASSWORD);

    expect(body.user).toMatchObject({ id: user.id, email: user.email, hasPassword: true });
    expect((await server.createClient(body.token).get("/me")).body.user).toEqual(body.user);
  });

  it("answers alike, after one argon2 computation, for a wrong password, no password and no account", async () => {
    const emails = [
      (await createUserWithPassword(server)).email,
      (await createUser(server)).email,
      generateEmail(),
    ];
    const outcomes = [];

    for (const email of emails) {
      vi.clearAllMocks();
      const { status, body } = await logIn(email, "wrong");
      const hashCount = vi.mocked(hash).mock.calls.length + vi.mocked(verify).mock.calls.length;
      outcomes.push({ status, body, hashCount });
    }

    expect(outcomes[0]).toMatchObject({
      status: 401,
      body: { error: { code: "invalid_credentials" } },
      hashCount: 1,
    });
    expect(outcomes).toEqual([outcomes[0], outcomes[0], outcomes[0]]);
  });

  it("answers 10 of 24 wrong passwords sent at once to two servers, with or without an account", async () => {
    const secondServer = await startDeploymentServer(server.deployment);
    onTestFinished(secondServer.close);

    for (const email of [(await createUserWithPassword(server)).email, generateEmail()]) {
      const statusCounts = await countConcurrentStatuses(24, (index) =>
        (index % 2 ? server : secondServer).anonymous.post("/auth/login", {
          email,
          password: `wrong ${index}`,
        }),
      );
      expect(statusCounts).toEqual({ 401: 10, 429: 14 });
    }
  });

  it("counts no correct password against the limit", async () => {
    const { email } = await createUserWithPassword(server);

    expect(await countConcurrentStatuses(12, () => logIn(email, PASSWORD))).toEqual({ 200: 12 });
  });

  it("refuses the right password for 15 minutes after 10 wrong ones, while a code still works", async () => {
    const { email } = await createUserWithPassword(server);
    advanceClock(server, 0);
    await countConcurrentStatuses(10, () => logIn(email, "wrong"));

    const refusal = await logIn(email, PASSWORD);
    const { code } = await requestSignInMail(server, email);

    expect([refusal.body.error.code, refusal.headers.get("retry-after")]).toEqual([
      "rate_limited",
      "900",
    ]);
    expect((await server.anonymous.post("/auth/magic/verify", { email, code })).status).toBe(200);
    advanceClock(server, 15);
    expect((await logIn(email, PASSWORD)).status).toBe(200);
  });
});

describe("PUT /me/password", () => {
  it("needs currentPassword once a code's token is 15 minutes old", async () => {
    const user = await createUserWithPassword(server);
    advanceClock(server, 15);

    const omitted = await user.put("/me/password", { password: NEW_PASSWORD });
    const wrong = await user.put("/me/password", {
      password: NEW_PASSWORD,
      currentPassword: "wrong",
    });
    const right = await user.put("/me/password", {
      password: NEW_PASSWORD,
      currentPassword: PASSWORD,
    });

    expect(omitted.body.error.details.issues).toMatchObject([{ path: "currentPassword" }]);
    expect([wrong.body.error.code, right.status]).toEqual(["invalid_credentials", 204]);
    expect((await logIn(user.email, PASSWORD)).status).toBe(401);
    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it("needs currentPassword with a new token that came from a password", async () => {
    const { email } = await createUserWithPassword(server);
    const client = server.createClient((await logIn(email, PASSWORD)).body.token);

    expect((await client.put("/me/password", { password: NEW_PASSWORD })).status).toBe(400);
  });

  it("limits wrong values of currentPassword, and lifts the limit on a reset", async () => {
    const user = await createUserWithPassword(server);

    const statusCounts = await countConcurrentStatuses(11, () =>
      user.put("/me/password", { password: NEW_PASSWORD, currentPassword: "wrong" }),
    );
    await user.put("/me/password", { password: NEW_PASSWORD });

    expect(statusCounts).toEqual({ 401: 10, 429: 1 });
    expect((await logIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it.each([
    [9, 400],
    [10, 204],
    [200, 204],
    [201, 400],
  ])("answers a password of %i code points with %i", async (length, expectedStatus) => {
    const user = await createUser(server);

    expect((await user.put("/me/password", { password: "🔧".repeat(length) })).status).toBe(
      expectedStatus,
    );
  });

  it("keeps surrounding spaces, and ignores how accents are composed", async () => {
    const user = await createUser(server);
    const password = " débit inversé ";
    await user.put("/me/password", { password: password.normalize("NFC") });

    expect((await logIn(user.email, password.normalize("NFD"))).status).toBe(200);
    expect((await logIn(user.email, password.trim())).status).toBe(401);
  });
});
