import { randomUUID } from "node:crypto";
import { type ApiResponse, getBody } from "./apiClient";
import { createUser, type TestUser } from "./fixtures";
import type { TestServer } from "./startTestServer";
import { waitUntil } from "./waitUntil";

export const PASSWORD = "correct horse battery";

export function generateEmail(domain = "example.com"): string {
  return `${randomUUID()}@${domain}`;
}

/** Requests a sign-in code and returns the mail that arrives over SMTP, with its code and link. */
export async function requestSignInMail(
  server: TestServer,
  email: string,
  headers?: Record<string, string>,
) {
  const previousCount = server.inbox.listMessages(email).length;
  await getBody(server.anonymous.post("/auth/magic", { email }, headers));
  const mail = await waitUntil(() => server.inbox.listMessages(email).at(-previousCount - 1));
  return {
    ...mail,
    code: /^ +([A-Z0-9]{4}-[A-Z0-9]{4})$/m.exec(mail.text)?.[1] ?? "",
    link: /^http\S+$/m.exec(mail.text)?.[0] ?? "",
  };
}

export async function createUserWithPassword(server: TestServer): Promise<TestUser> {
  const user = await createUser(server);
  await getBody(user.put("/me/password", { password: PASSWORD }));
  return user;
}

/** Sends `requestCount` requests at once, and counts their responses by status. */
export async function countConcurrentStatuses(
  requestCount: number,
  send: (index: number) => Promise<ApiResponse>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => send(index)),
  );
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function advanceClock(server: TestServer, minutes: number): void {
  server.setTime(new Date(server.context.now().getTime() + minutes * 60_000));
}
