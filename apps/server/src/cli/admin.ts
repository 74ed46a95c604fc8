import { DomainError } from "@hazroom/domain/errors";
import { Command } from "commander";
import { exitWithError } from "../configurationError";
import { registerExportStudyCommand } from "./exportStudy";
import { registerGenerateKeyCommand } from "./generateKey";
import { registerMigrateCommand } from "./migrate";
import { registerRevokeTokensCommand } from "./revokeTokens";
import { registerSetPlanCommand } from "./setPlan";
import { registerVerifyLogsCommand } from "./verifyLogs";

const program = new Command("npm run admin --").description("Hazroom operator commands");
registerGenerateKeyCommand(program);
registerMigrateCommand(program);
registerSetPlanCommand(program);
registerVerifyLogsCommand(program);
registerExportStudyCommand(program);
registerRevokeTokensCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof DomainError) program.error(`${error.code}: ${error.message}`);
  exitWithError(error);
}
