import type { ServerContext } from "@hazroom/server/context";
import { createServer } from "@hazroom/server/createServer";
import { findUserByEmail, insertUser } from "@hazroom/server/modules/accounts/repository";
import { hashPassword } from "@hazroom/server/modules/auth/secrets";
import { insertToken } from "@hazroom/server/modules/auth/tokenRepository";
import { setSubscription } from "@hazroom/server/modules/entitlements/service";
import { createScriptClient } from "../scriptClient";
import { SAMPLE_ACCOUNTS, TEST_PASSWORD } from "../testLogins";
import { loadMainStudy } from "./loadMainStudy";
import { loadOtherStudies } from "./loadOtherStudies";
import { SampleClock } from "./SampleClock";
import type { SampleTeam } from "./SampleStudyWriter";

type CreatedRecord = { id: string };

const CONSULTANCY = "Northmere Process Safety";
const PLANT_OPERATOR = "Kestrel Point Gas Terminal";

const MEMBERS = [
  { key: "amara", isEngineer: true, company: CONSULTANCY, discipline: "Process safety" },
  { key: "tomas", isEngineer: true, company: CONSULTANCY, discipline: "Process safety" },
  { key: "priya", isEngineer: true, company: CONSULTANCY, discipline: "Process" },
  { key: "diego", isEngineer: true, company: PLANT_OPERATOR, discipline: "Instrumentation" },
  { key: "hannah", isEngineer: false, company: PLANT_OPERATOR, discipline: "Operations" },
  { key: "kenji", isEngineer: false, company: PLANT_OPERATOR, discipline: "Maintenance" },
] as const;

async function createUsers(
  { database, now }: ServerContext,
  serverUrl: string,
): Promise<SampleTeam["users"]> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const entries = Object.entries(SAMPLE_ACCOUNTS).map(async ([key, account]) => {
    const { id } = await insertUser(database, { ...account, passwordHash });
    const token = await insertToken(database, { userId: id, method: "password", now: now() });
    return [key, { id, ...createScriptClient(serverUrl, token) }] as const;
  });
  return Object.fromEntries(await Promise.all(entries)) as SampleTeam["users"];
}

async function createWorkspace(
  context: ServerContext,
  users: SampleTeam["users"],
): Promise<string> {
  const { id } = await users.amara.request<CreatedRecord>("POST", "/workspaces", {
    name: CONSULTANCY,
    isEngineer: true,
  });
  await setSubscription(context, id, { plan: "professional", subscriptionStatus: "active" });

  for (const { key, isEngineer, ...profile } of MEMBERS) {
    if (key !== "amara") {
      const invitation = await users.amara.request<CreatedRecord>(
        "POST",
        `/workspaces/${id}/invitations`,
        { email: SAMPLE_ACCOUNTS[key].email, role: "member", isEngineer },
      );
      await users[key].request("POST", `/invitations/${invitation.id}/accept`);
    }
    const { memberships } = await users[key].request<{ memberships: CreatedRecord[] }>(
      "GET",
      "/me",
    );
    await users[key].request("PATCH", `/memberships/${memberships[0]?.id}`, profile);
  }
  return id;
}

/** Creates the sample workspace, unless it exists, through the real routes, so its logs are real. */
export async function loadSampleWorkspace(serverContext: ServerContext): Promise<void> {
  if (await findUserByEmail(serverContext.database, SAMPLE_ACCOUNTS.amara.email)) return;

  // A second server instance has the sample's clock, so other requests keep the real time.
  const clock = new SampleClock();
  clock.setTime(-46, "09:00");
  const settings = { ...serverContext.settings, rateLimitPerMinute: Number.MAX_SAFE_INTEGER };
  // Sockets stay attached to the first instance.
  const realtime = { ...serverContext.realtime, acceptSockets: () => () => undefined };
  const context = { ...serverContext, settings, realtime, now: clock.getTime };
  const server = await createServer(context);
  try {
    const serverUrl = await server.listen({ host: "127.0.0.1", port: 0 });
    const users = await createUsers(context, serverUrl);
    await users.noor.request("POST", "/workspaces", { name: "Haddad Safety", isEngineer: true });
    const team = { clock, users, workspaceId: await createWorkspace(context, users) };
    const { secret } = await users.amara.request<{ secret: string }>(
      "POST",
      `/workspaces/${team.workspaceId}/api-keys`,
      { name: "Sample Drawing Reader" },
    );
    await loadOtherStudies(team);
    await loadMainStudy(team, createScriptClient(serverUrl, secret));
  } finally {
    await server.close();
  }
}
