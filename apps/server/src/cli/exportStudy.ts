import { existsSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { ExportRequest } from "@hazroom/domain/schemas/export";
import type { Command } from "commander";
import { ConfigurationError } from "../configurationError";
import { IdParams } from "../http/schemas";
import { parseInput } from "../http/validation";
import { OPERATOR_ACTOR } from "../modules/access/actor";
import { renderExport } from "../modules/exports/renderExport";
import { withServerContext } from "./withServerContext";

export function registerExportStudyCommand(program: Command): void {
  program
    .command("export-study")
    .description("write a study to a new file, whatever its workspace's plan")
    .argument("<studyId>")
    .argument("<outputPath>")
    .option("--format <format>", "bundle (the default), pdf or xlsx")
    .option("--time-zone <timeZone>", "IANA time zone of a pdf or xlsx (default: UTC)")
    .action(async (id: string, outputPath: string, options: unknown) => {
      const { id: studyId } = parseInput(IdParams, { id });
      const { format = "bundle", timeZone = "UTC" } = parseInput(ExportRequest, options);
      if (existsSync(outputPath))
        throw new ConfigurationError(`outputPath ${outputPath} already exists`);

      await withServerContext(async (context) => {
        const request = {
          studyId,
          format,
          timeZone,
          requestedByName: OPERATOR_ACTOR.name,
          requestedAt: context.now().toISOString(),
        };
        try {
          const file = await renderExport(context, request, (content) =>
            writeFile(outputPath, content, { flag: "wx", mode: 0o600 }),
          );
          console.log(
            `Wrote ${outputPath}: ${file.snapshotSequence} events, SHA-256 ${file.sha256}`,
          );
        } catch (error) {
          await rm(outputPath, { force: true });
          throw error;
        }
      });
    });
}
