import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { authenticateToken } from "../auth/authenticate";
import { listActiveWorkspaceIds } from "./repository";

/** Lets a signed-in user open a socket that hears from their workspaces. An API key may not. */
export function registerSockets(server: ApiServer, context: ServerContext): void {
  const closeSockets = context.realtime.acceptSockets(server.server, async (token) => {
    const principal = await authenticateToken(context, token);
    if (principal?.type !== "user") return null;
    const workspaceIds = await listActiveWorkspaceIds(context.database, principal.id);
    return { userId: principal.id, workspaceIds };
  });
  server.addHook("preClose", (done) => {
    closeSockets();
    done();
  });
}
