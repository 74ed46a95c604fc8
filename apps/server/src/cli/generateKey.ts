import type { Command } from "commander";
import { generateAuditKeyPair } from "../infrastructure/auditCrypto";

export function registerGenerateKeyCommand(program: Command): void {
  program
    .command("generate-key")
    .description("print a new audit signing key as lines for .env")
    .action(() => {
      const { signerKey, verifierKey, fingerprint } = generateAuditKeyPair();
      console.log(`# Verifier key (public): ${verifierKey}`);
      console.log(`# Fingerprint: ${fingerprint}`);
      console.log(`AUDIT_SIGNING_KEY=${signerKey}`);
    });
}
