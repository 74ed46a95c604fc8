import type { ServerContext } from "../../context";
import type { UserPrincipal } from "../access/actor";
import { deleteToken } from "./tokenRepository";

export async function signOut(context: ServerContext, principal: UserPrincipal): Promise<void> {
  await deleteToken(context.database, principal.tokenId);
  await context.realtime.revalidateUser(principal.id);
}
