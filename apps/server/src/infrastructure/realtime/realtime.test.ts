import { io } from "socket.io-client";
import { afterAll, beforeAll, expect, it, onTestFinished } from "vitest";
import {
  addMember,
  createApiKey,
  createParkMutation,
  createStudy,
  createStudyFixture,
  createUser,
  createWorkspace,
  sendMutations,
} from "../../../test/fixtures";
import { startDeploymentServer, type TestServer } from "../../../test/startTestServer";
import { terminateConnections } from "../../../test/temporaryDatabase";
import { useTestServer } from "../../../test/testServer";
import { waitUntil } from "../../../test/waitUntil";

// Requests go to `server` and sockets to `otherServer`, so every event crosses PostgreSQL.
const server = useTestServer();
let otherServer: TestServer;
beforeAll(async () => void (otherServer = await startDeploymentServer(server.deployment)));
afterAll(() => otherServer.close());

async function connectSocket(token: unknown, options = {}) {
  const socket = io(otherServer.url, {
    transports: ["websocket"],
    auth: { token },
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const events: Record<string, unknown>[] = [];
  socket.onAny((name, event) => events.push({ name, ...event }));
  await new Promise<void>((resolve, reject) =>
    socket.on("connect", resolve).on("connect_error", reject),
  );
  const waitForStudyEvent = (studyId: string) =>
    waitUntil(() => events.find((event) => event.studyId === studyId));
  return { socket, events, waitForStudyEvent };
}

it("tells a member the study and its sequence, and an outsider nothing", async () => {
  const { admin, study } = await createStudyFixture(server);
  const outsider = await createStudyFixture(server);
  const memberSocket = await connectSocket(admin.token);
  const outsiderSocket = await connectSocket(outsider.admin.token);

  await sendMutations(admin, study.id, [createParkMutation(), createParkMutation()]);
  const laterStudy = await createStudy(outsider.admin, outsider.workspaceId);

  expect(await waitUntil(() => memberSocket.events.find(({ sequence }) => sequence === 3))).toEqual(
    {
      name: "study.changed",
      studyId: study.id,
      sequence: 3,
    },
  );
  await outsiderSocket.waitForStudyEvent(laterStudy.id);
  expect(JSON.stringify(outsiderSocket.events)).not.toContain(study.id);
});

it("refuses a socket without a user's token", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);
  const apiKey = await createApiKey(server, admin, workspaceId);

  for (const token of [undefined, { length: 1 }, "unknown\0", apiKey.token]) {
    await expect(connectSocket(token)).rejects.toThrow("unauthenticated");
  }
});

it("serves a long-polling client whose token is in the Authorization header", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);
  const { waitForStudyEvent } = await connectSocket(undefined, {
    transports: ["polling"],
    extraHeaders: { authorization: `Bearer ${admin.token}` },
  });

  const study = await createStudy(admin, workspaceId);

  expect(await waitForStudyEvent(study.id)).toMatchObject({ sequence: 1 });
});

it("adds a workspace to an open socket when its user joins it", async () => {
  const user = await createUser(server);
  const { events, waitForStudyEvent } = await connectSocket(user.token);

  const workspaceId = await createWorkspace(server, user);
  await waitUntil(() => events.some((event) => event.workspaceId === workspaceId));
  const study = await createStudy(user, workspaceId);

  expect(await waitForStudyEvent(study.id)).toMatchObject({ sequence: 1 });
});

it("removes a workspace from an open socket when its user is deactivated", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);
  const member = await addMember(server, workspaceId);
  const ownWorkspaceId = await createWorkspace(server, member);
  const { events, waitForStudyEvent } = await connectSocket(member.token);

  await otherServer
    .createClient(admin.token)
    .patch(`/memberships/${member.membershipId}`, { active: false });
  const hiddenStudy = await createStudy(admin, workspaceId);

  await waitForStudyEvent((await createStudy(member, ownWorkspaceId)).id);
  expect(JSON.stringify(events)).not.toContain(hiddenStudy.id);
});

it("disconnects a socket whose token is revoked through another process", async () => {
  const user = await createUser(server);
  const { socket } = await connectSocket(user.token);
  const disconnection = new Promise((resolve) => socket.on("disconnect", resolve));

  await user.post("/auth/logout");

  expect(await disconnection).toBe("io server disconnect");
});

it("closes sockets after each lost database connection, and delivers events again", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);

  // One loss for each connection of the adapter's pool.
  for (let lossCount = 0; lossCount < 4; lossCount += 1) {
    const { socket } = await connectSocket(admin.token);
    await terminateConnections(server.databaseUrl);
    await waitUntil(() => socket.disconnected);
  }

  const { waitForStudyEvent } = await connectSocket(admin.token);
  const study = await createStudy(admin, workspaceId);
  expect(await waitForStudyEvent(study.id)).toMatchObject({ sequence: 1 });
});
