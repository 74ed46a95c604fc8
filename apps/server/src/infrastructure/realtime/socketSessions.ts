import type { Server, Socket } from "socket.io";
import { getBearerToken } from "../../http/bearerToken";
import type { SocketAuthorizer, StudyChangedEvent } from "./Realtime";

type ClientEvents = Record<string, never>;
type ServerEvents = {
  "study.changed": (event: StudyChangedEvent) => void;
  "workspace.changed": (event: { workspaceId: string }) => void;
};
export type StudyChange = { workspaceId: string; event: StudyChangedEvent };
type ProcessEvents = {
  revalidate: (userId: string) => void;
  studiesChanged: (changes: StudyChange[]) => void;
};

type SocketSession = {
  token: string;
  userId: string;
  workspaceIds: string[];
  /** The number of the latest revalidation that had started when `workspaceIds` was requested. */
  revalidationNumber: number;
};

/** Each socket is in one room per workspace, named by the workspace's id. */
export type SocketServer = Server<ClientEvents, ServerEvents, ProcessEvents, SocketSession>;
type SessionSocket = Socket<ClientEvents, ServerEvents, ProcessEvents, SocketSession>;

async function updateRooms(socket: SessionSocket, workspaceIds: string[]): Promise<void> {
  const previousIds = socket.data.workspaceIds;
  socket.data.workspaceIds = workspaceIds;
  const lostIds = previousIds.filter((id) => !workspaceIds.includes(id));
  const gainedIds = workspaceIds.filter((id) => !previousIds.includes(id));
  for (const workspaceId of lostIds) await socket.leave(workspaceId);
  await socket.join(gainedIds);
  for (const workspaceId of [...lostIds, ...gainedIds]) {
    socket.emit("workspace.changed", { workspaceId });
  }
}

/**
 * Admits sockets by their token. Returns a function that checks this process's sockets again: those
 * of one user, or all of them.
 */
export function manageSocketSessions(
  socketServer: SocketServer,
  authorize: SocketAuthorizer,
): (userId?: string) => Promise<void> {
  let revalidationCount = 0;

  async function revalidateSocket(socket: SessionSocket): Promise<void> {
    const revalidationNumber = revalidationCount;
    socket.data.revalidationNumber = revalidationNumber;
    try {
      const access = await authorize(socket.data.token);
      if (!access) socket.disconnect(true);
      else if (socket.data.revalidationNumber === revalidationNumber) {
        await updateRooms(socket, access.workspaceIds);
      }
    } catch {
      // A client reconnects, and so is authorised again, when only its transport is closed.
      socket.conn.close();
    }
  }

  socketServer.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token ?? getBearerToken(socket.handshake.headers);
    if (typeof token !== "string") return next(new Error("unauthenticated"));
    const revalidationNumber = revalidationCount;
    authorize(token).then(
      (access) => {
        if (!access) return next(new Error("unauthenticated"));
        socket.data = { ...access, token, revalidationNumber };
        next();
      },
      () => next(new Error("unavailable")),
    );
  });

  socketServer.on("connection", async (socket) => {
    await socket.join(socket.data.workspaceIds);
    // A revalidation during the handshake did not find this socket.
    if (socket.data.revalidationNumber !== revalidationCount) await revalidateSocket(socket);
  });

  return async (userId) => {
    revalidationCount += 1;
    for (const socket of [...socketServer.sockets.sockets.values()]) {
      if (userId === undefined || socket.data.userId === userId) await revalidateSocket(socket);
    }
  };
}
