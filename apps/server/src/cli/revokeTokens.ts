import type { Command } from "commander";
import { revokeAllAccess } from "../modules/access/revocation";
import { withServerContext } from "./withServerContext";

export function registerRevokeTokensCommand(program: Command): void {
  program
    .command("revoke-tokens")
    .description("revoke every token, API key and pending invitation; run it after a restore")
    .option("--passwords", "also remove every password, so that users sign in by emailed code")
    .action(async ({ passwords = false }: { passwords?: boolean }) => {
      const { tokenCount, apiKeyCount } = await withServerContext((context) =>
        revokeAllAccess(context, { includePasswords: passwords }),
      );
      console.log(`Revoked ${tokenCount} token(s), ${apiKeyCount} API key(s) and all invitations.`);
    });
}
