import type { Server as HttpServer } from "node:http";

export type StudyChangedEvent = { studyId: string; sequence: number };

/** Returns the user of a token and the workspaces they may hear from, or null if it is not valid. */
export type SocketAuthorizer = (
  token: string,
) => Promise<{ userId: string; workspaceIds: string[] } | null>;

/**
 * Notifies the devices connected to any server process. Events carry no content and may be lost, so
 * no call fails: a device that misses one still gets the change on its next fetch.
 */
export type Realtime = {
  emitStudyChanged(workspaceId: string, event: StudyChangedEvent): void;
  emitWorkspaceChanged(workspaceId: string): void;
  /** Checks the token and the memberships of each of the user's sockets again. */
  revalidateUser(userId: string): Promise<void>;
  /** Accepts sockets on `httpServer`, and returns a function that closes them. */
  acceptSockets(httpServer: HttpServer, authorize: SocketAuthorizer): () => void;
  close(): Promise<void>;
};
