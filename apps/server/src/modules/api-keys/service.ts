import { randomUUID } from "node:crypto";
import type { ApiKey, CreateApiKeyBody, CreatedApiKey } from "@hazroom/domain/schemas/workspace";
import type { ServerContext } from "../../context";
import type { MemberActor } from "../access/actor";
import { API_KEY_PREFIX, generateSecret, hashSecret } from "../auth/secrets";
import { assertAdmin } from "../memberships/assertAdmin";
import { type WorkspaceWrite, writeWorkspace } from "../write-path/writeWorkspace";
import { getApiKey, listActiveApiKeys } from "./repository";

export function listApiKeys(context: ServerContext, workspaceId: string): Promise<ApiKey[]> {
  return listActiveApiKeys(context.database, workspaceId);
}

export function createApiKey(
  context: ServerContext,
  actor: MemberActor,
  input: CreateApiKeyBody,
): Promise<{ record: CreatedApiKey; isReplay: boolean }> {
  const { workspaceId } = actor;
  return writeWorkspace(context, { workspaceId, actor }, async (write) => {
    const replay = await write.findReplay(input.id, ["api_key.created"]);
    if (replay) {
      const apiKey = await getApiKey(write.transaction, replay.targetId);
      return { isReplay: true, record: { ...apiKey, secret: null } };
    }

    assertAdmin(actor);
    const secret = generateSecret(API_KEY_PREFIX);
    const record: ApiKey = {
      id: input.id ?? randomUUID(),
      workspaceId,
      name: input.name,
      createdBy: actor.id,
      createdByName: actor.name,
      createdAt: write.at,
      revokedAt: null,
    };
    write.append(
      { recordType: "api_key", action: "api_key.created", record, previous: null },
      { eventId: record.id, unloggedColumns: { secretHash: hashSecret(secret) } },
    );
    return { isReplay: false, record: { ...record, secret } };
  });
}

export function revokeApiKey(
  context: ServerContext,
  actor: MemberActor,
  apiKeyId: string,
): Promise<void> {
  return writeWorkspace(context, { workspaceId: actor.workspaceId, actor }, async (write) => {
    const apiKey = await getApiKey(write.transaction, apiKeyId);
    if (apiKey.revokedAt === null) appendRevocation(write, apiKey);
  });
}

/** Returns the number of keys revoked. */
export async function revokeWorkspaceApiKeys(
  write: WorkspaceWrite,
  workspaceId: string,
): Promise<number> {
  const apiKeys = await listActiveApiKeys(write.transaction, workspaceId);
  for (const apiKey of apiKeys) appendRevocation(write, apiKey);
  return apiKeys.length;
}

function appendRevocation(write: WorkspaceWrite, previous: ApiKey): void {
  const record = { ...previous, revokedAt: write.at };
  write.append(
    { recordType: "api_key", action: "api_key.revoked", record, previous },
    { unloggedColumns: { secretHash: null } },
  );
}
