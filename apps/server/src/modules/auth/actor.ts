export type UserActor = { type: "user"; id: string; name: string; tokenId: string };
export type ApiKeyActor = { type: "api_key"; id: string; name: string; workspaceId: string };

/** The holder of a request's bearer token. */
export type RequestActor = UserActor | ApiKeyActor;
