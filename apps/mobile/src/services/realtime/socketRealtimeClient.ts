import { io } from "socket.io-client";
import type { RealtimeClient } from "../../domain/RealtimeClient";

const REFUSED_RETRY_DELAY_MS = 10_000;

export function createSocketRealtimeClient(baseUrl: string): RealtimeClient {
  // socket.io would read a path in the address as a namespace.
  const { origin, pathname } = new URL(`${baseUrl}/socket.io`);
  return {
    connect(token, handlers) {
      const socket = io(origin, {
        path: pathname,
        transports: ["websocket"],
        auth: { token },
        forceNew: true,
      });
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      // socket.io reconnects by itself, except after the server has refused or closed the socket.
      const handleDisconnect = (): void => {
        const isRefused = !socket.active;
        if (isRefused) retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
        handlers.onDisconnect(isRefused);
      };
      socket.on("connect", handlers.onConnect);
      socket.on("connect_error", handleDisconnect);
      socket.on("disconnect", handleDisconnect);
      socket.on("study.changed", handlers.onStudyChanged);
      socket.on("workspace.changed", handlers.onWorkspaceChanged);

      return () => {
        clearTimeout(retryTimer);
        socket.off();
        socket.disconnect();
      };
    },
  };
}
