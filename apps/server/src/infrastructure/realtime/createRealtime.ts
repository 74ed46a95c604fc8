import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyBaseLogger } from "fastify";
import { Server } from "socket.io";
import { createAdapterPool } from "./adapterPool";
import { createChangeBatcher } from "./changeBatcher";
import type { Realtime } from "./Realtime";
import { manageSocketSessions, type SocketServer, type StudyChange } from "./socketSessions";

/** Bounds how long a socket outlives a revocation whose message between processes was lost. */
const REVALIDATION_INTERVAL_MS = 60_000;
/** A client sends nothing but its token. */
const MAX_MESSAGE_BYTES = 4_096;

/** Resolves once this process receives the other processes' messages. */
export async function createRealtime(
  databaseUrl: string,
  logger: FastifyBaseLogger,
): Promise<Realtime> {
  const socketServer: SocketServer = new Server({
    cors: { origin: "*" },
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
  });
  const namespace = socketServer.sockets;

  let resolveListening = (): void => undefined;
  const pool = createAdapterPool(databaseUrl, () => {
    resolveListening();
    // Messages sent while the connection was down are lost. Reconnecting makes each device fetch.
    for (const socket of namespace.sockets.values()) socket.conn.close();
  });
  await new Promise<void>((resolve) => {
    resolveListening = resolve;
    const errorHandler = (error: Error): void =>
      logger.warn({ err: error }, "realtime message failed");
    socketServer.adapter(createAdapter(pool, { errorHandler }));
  });

  let revalidateLocalSockets: ReturnType<typeof manageSocketSessions> | undefined;
  socketServer.on("revalidate", (userId) => void revalidateLocalSockets?.(userId));

  function deliverChanges(changes: StudyChange[]): void {
    for (const { workspaceId, event } of changes) {
      namespace.local.to(workspaceId).emit("study.changed", event);
    }
  }
  socketServer.on("studiesChanged", deliverChanges);
  const changeBatcher = createChangeBatcher((changes) => {
    deliverChanges(changes);
    namespace.serverSideEmit("studiesChanged", changes);
  });

  return {
    emitStudyChanged(workspaceId, event) {
      changeBatcher.addChange({ workspaceId, event });
    },

    emitWorkspaceChanged(workspaceId) {
      namespace.to(workspaceId).emit("workspace.changed", { workspaceId });
    },

    async revalidateUser(userId) {
      namespace.serverSideEmit("revalidate", userId);
      await revalidateLocalSockets?.(userId);
    },

    acceptSockets(httpServer, authorize) {
      socketServer.attach(httpServer);
      revalidateLocalSockets = manageSocketSessions(socketServer, authorize);
      const timer = setInterval(() => void revalidateLocalSockets?.(), REVALIDATION_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        socketServer.engine.close();
      };
    },

    async close() {
      changeBatcher.flushChanges();
      await namespace.adapter.close();
      // The pool serves requests in order, so this query waits for the messages still queued.
      await pool.query("SELECT").catch(() => undefined);
      await pool.end();
    },
  };
}
