type RealtimeHandlers = {
  /** Events may have been missed before each call. */
  onConnect: () => void;
  /** `isRefused` means that the server ended the connection, usually over the token. */
  onDisconnect: (isRefused: boolean) => void;
  onStudyChanged: (event: { studyId: string; sequence: number }) => void;
  onWorkspaceChanged: (event: { workspaceId: string }) => void;
};

export type RealtimeClient = {
  /** Connects, and reconnects until the returned function is called. */
  connect: (token: string, handlers: RealtimeHandlers) => () => void;
};
