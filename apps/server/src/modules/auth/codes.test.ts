import { describe, expect, it, vi } from "vitest";
import { createUser } from "../../../test/fixtures";
import {
  advanceClock,
  countConcurrentStatuses,
  generateEmail,
  requestSignInMail,
} from "../../../test/signIn";
import { useTestServer } from "../../../test/testServer";
import { DELETE_EXPIRED_CREDENTIALS_JOB } from "./jobs";

const WRONG_CODE = "0000-0000";

const server = useTestServer({
  environment: { SIGN_UP_EMAIL_DOMAINS: "Example.com, plant.example" },
});

function verifyCode(email: string, code: string) {
  return server.anonymous.post("/auth/magic/verify", { email, code });
}

describe("a mailed code", () => {
  it("creates an account without a name, and later signs in to the same account", async () => {
    const email = generateEmail();

    const first = await verifyCode(email, (await requestSignInMail(server, email)).code);
    const second = await verifyCode(email, (await requestSignInMail(server, email)).code);

    expect(first.body.user).toMatchObject({ email, displayName: "", hasPassword: false });
    const account = await server.createClient(second.body.token).get("/me");
    expect(account.body).toEqual({
      user: first.body.user,
      workspaces: [],
      memberships: [],
      invitations: [],
      worksheetUrl: null,
    });
  });

  it("is accepted in any case and spacing, as is the address", async () => {
    const email = generateEmail();
    const { code } = await requestSignInMail(server, email);

    const response = await verifyCode(
      ` ${email.toUpperCase()} `,
      code.toLowerCase().replace("-", " "),
    );

    expect(response.body.user.email).toBe(email);
  });

  it("signs in once when 10 requests send it together", async () => {
    const email = generateEmail();
    const { code } = await requestSignInMail(server, email);

    expect(await countConcurrentStatuses(10, () => verifyCode(email, code))).toEqual({
      200: 1,
      401: 9,
    });
  });

  it("does not sign in to another address", async () => {
    const otherEmail = generateEmail();
    await requestSignInMail(server, otherEmail);
    const { code } = await requestSignInMail(server, generateEmail());

    expect((await verifyCode(otherEmail, code)).body.error.code).toBe("invalid_code");
  });

  it.each([
    [14.99, 200],
    [15, 401],
  ])("after %d minutes gives %i", async (minutes, expectedStatus) => {
    const email = generateEmail();
    advanceClock(server, 0);
    const { code } = await requestSignInMail(server, email);

    advanceClock(server, minutes);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])("after %i concurrent wrong attempts gives %i", async (attemptCount, expectedStatus) => {
    const email = generateEmail();
    const { code } = await requestSignInMail(server, email);

    await countConcurrentStatuses(attemptCount, () => verifyCode(email, WRONG_CODE));

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it("stays valid after a newer one is sent, since mail can arrive late", async () => {
    const email = generateEmail();
    const { code } = await requestSignInMail(server, email);
    await requestSignInMail(server, email);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it("is delivered by a retry after an SMTP failure", async () => {
    const email = generateEmail();
    const sendMail = vi
      .spyOn(server.context.mailer, "sendMail")
      .mockRejectedValueOnce(new Error("ECONNREFUSED"));

    const { code } = await requestSignInMail(server, email);

    expect(sendMail).toHaveBeenCalledTimes(2);
    expect((await verifyCode(email, code)).status).toBe(200);
    sendMail.mockRestore();
  });
});

describe("the mailed link", () => {
  it("starts with PUBLIC_URL, whatever the request's headers say", async () => {
    const headers = { "x-forwarded-host": "other.example", origin: "https://other.example" };

    const { link, html } = await requestSignInMail(server, generateEmail(), headers);

    expect(link.split("?")[0]).toBe(`${server.url}/app/magic-link`);
    expect(html).not.toContain("other.example");
  });

  it("neither uses up nor logs the code when it is fetched", async () => {
    const email = generateEmail();
    const { link, code } = await requestSignInMail(server, email);
    const { pathname, search, searchParams } = new URL(link);

    await server.anonymous.get(pathname + search);

    expect(Object.fromEntries(searchParams)).toEqual({ email, code });
    expect((await verifyCode(email, code)).status).toBe(200);
    expect(server.logLines.join("")).not.toContain(code);
  });
});

describe("POST /auth/magic", () => {
  it("gives one response for an account, a new address and a refused domain", async () => {
    const emails = [
      (await createUser(server)).email,
      generateEmail(),
      generateEmail("other.example"),
    ];

    for (const email of emails) {
      const { status, body } = await server.anonymous.post("/auth/magic", { email });
      expect({ status, body }).toEqual({ status: 202, body: {} });
    }
  });

  it("sends 5 of 20 concurrently requested codes, and more after 15 minutes", async () => {
    const email = generateEmail();
    const requestCode = () => server.anonymous.post("/auth/magic", { email });
    advanceClock(server, 0);

    expect(await countConcurrentStatuses(20, requestCode)).toEqual({ 202: 5, 429: 15 });
    await server.waitForJobs();
    expect(server.inbox.listMessages(email)).toHaveLength(5);

    advanceClock(server, 10);
    expect((await requestCode()).headers.get("retry-after")).toBe("300");
    advanceClock(server, 5);
    expect((await requestCode()).status).toBe(202);
  });

  it.each([
    "a@example.com,b@example.com",
    "a@example.com\r\nBcc: b@example.com",
    "a\0@example.com",
    7,
  ])("refuses the address %j", async (email) => {
    const response = await server.anonymous.post("/auth/magic", { email });

    expect(response.body.error).toMatchObject({
      code: "validation_failed",
      details: { issues: [{ path: "email" }] },
    });
  });
});

describe("SIGN_UP_EMAIL_DOMAINS", () => {
  it.each(["other.example", "notplant.example", "sub.plant.example"])(
    "mails an explanation and no code to %s",
    async (domain) => {
      const mail = await requestSignInMail(server, generateEmail(domain));

      expect(mail).toMatchObject({
        subject: "This address can’t sign up to Hazroom",
        code: "",
        link: "",
      });
    },
  );

  it("still signs in an existing account of another domain", async () => {
    const { email, id } = await createUser(server, { email: generateEmail("other.example") });

    const response = await verifyCode(email, (await requestSignInMail(server, email)).code);

    expect(response.body.user.id).toBe(id);
  });
});

it("deletes expired codes with their addresses, and keeps live ones", async () => {
  const { database } = server.context;
  await requestSignInMail(server, generateEmail());
  advanceClock(server, 60);
  const email = generateEmail();
  await requestSignInMail(server, email);

  await DELETE_EXPIRED_CREDENTIALS_JOB.run(
    server.context,
    {},
    { attemptCount: 1, isLastAttempt: false, signal: new AbortController().signal },
  );

  expect(await database.selectFrom("sign_in_codes").select("email").execute()).toEqual([{ email }]);
});
