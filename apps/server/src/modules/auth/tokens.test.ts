import { sql } from "kysely";
import { io } from "socket.io-client";
import { expect, it, onTestFinished, vi } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createApiKey, createUser, createWorkspace } from "../../../test/fixtures";
import {
  advanceClock,
  createUserWithPassword,
  PASSWORD,
  requestSignInMail,
} from "../../../test/signIn";
import { useTestServer } from "../../../test/testServer";
import { waitUntil } from "../../../test/waitUntil";

const MINUTES_PER_DAY = 24 * 60;

const server = useTestServer();

async function signInDevice(email: string) {
  const { token } = await getBody(
    server.anonymous.post("/auth/login", { email, password: PASSWORD }),
  );
  const socket = io(server.url, { transports: ["websocket"], auth: { token }, forceNew: true });
  onTestFinished(() => void socket.close());
  await waitUntil(() => socket.connected);
  return { ...server.createClient(token), socket };
}

/** Returns every row of every table, the job queue's included, as text. */
async function dumpDatabase(): Promise<string> {
  const { rows } = await sql`
    SELECT query_to_xml(format('SELECT * FROM %I.%I', schemaname, tablename), false, false, '')
    FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`.execute(
    server.context.database,
  );
  return JSON.stringify(rows);
}

it("revokes only the device that signs out, and closes its socket", async () => {
  const { email } = await createUserWithPassword(server);
  const [tablet, phone] = [await signInDevice(email), await signInDevice(email)];

  expect((await tablet.post("/auth/logout")).status).toBe(204);

  expect((await tablet.get("/me")).body.error.code).toBe("unauthenticated");
  await waitUntil(() => tablet.socket.disconnected);
  expect([(await phone.get("/me")).status, phone.socket.connected]).toEqual([200, true]);
});

it("revokes other devices and unused codes when the password changes", async () => {
  const { email } = await createUserWithPassword(server);
  const [tablet, phone] = [await signInDevice(email), await signInDevice(email)];
  const { code } = await requestSignInMail(server, email);

  await getBody(
    phone.put("/me/password", { password: "relief valve staple", currentPassword: PASSWORD }),
  );

  expect((await tablet.get("/me")).status).toBe(401);
  await waitUntil(() => tablet.socket.disconnected);
  expect([(await phone.get("/me")).status, phone.socket.connected]).toEqual([200, true]);
  expect((await server.anonymous.post("/auth/magic/verify", { email, code })).status).toBe(401);
});

it("revokes every device when the account is deleted", async () => {
  const user = await createUserWithPassword(server);
  const tablet = await signInDevice(user.email);

  await getBody(user.delete("/me"));

  await waitUntil(() => tablet.socket.disconnected);
  expect([(await tablet.get("/me")).status, (await user.get("/me")).status]).toEqual([401, 401]);
});

it("expires a token 60 days after its last use", async () => {
  const user = await createUser(server);
  const statuses = [];

  for (const idleDays of [59, 59, 60]) {
    advanceClock(server, idleDays * MINUTES_PER_DAY);
    statuses.push((await user.get("/me")).status);
  }

  expect(statuses).toEqual([200, 200, 401]);
});

it("stores and logs no password, token, API key or code, even while the code's mail is queued", async () => {
  const user = await createUserWithPassword(server);
  const apiKey = await createApiKey(server, user, await createWorkspace(server, user));
  const { mailer } = server.context;
  const { sendMail } = mailer;
  let dump = "";
  vi.spyOn(mailer, "sendMail").mockImplementationOnce(async (mail) => {
    dump = await dumpDatabase();
    await sendMail(mail);
  });

  const { code } = await requestSignInMail(server, user.email);

  expect(dump).toContain("codeId");
  expect(dump).toContain("$argon2id$");
  for (const secret of [PASSWORD, user.token, apiKey.token, code, code.replace("-", "")]) {
    expect(dump + server.logLines.join("")).not.toContain(secret);
  }
});
