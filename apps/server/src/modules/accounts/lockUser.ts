import type { User } from "@hazroom/domain/schemas/account";
import type { Transaction } from "../../database/connection";
import { lockEmail } from "../auth/attemptRepository";
import { getUserById } from "./repository";

/**
 * Serialises joining a workspace with deleting the account, so that a deleted account never gains
 * an active membership. Take this lock before that of any workspace log.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const { email } = await getUserById(transaction, userId);
  await lockEmail(transaction, email);
  // Throws if the account was deleted while this transaction waited.
  return getUserById(transaction, userId);
}
