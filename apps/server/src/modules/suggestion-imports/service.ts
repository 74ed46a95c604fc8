import type { FileHandle } from "node:fs/promises";
import { DomainError } from "@hazroom/domain/errors";
import type { ImportResult, SuggestionSource } from "@hazroom/domain/schemas/suggestionRequests";
import type { ServerContext } from "../../context";
import { readTemporaryFile } from "../../infrastructure/temporaryFile";
import { resolveWorkerEntry } from "../../infrastructure/workerEntry";
import { runWorkerTask } from "../../infrastructure/workerTask";
import type { ApiKeyActor, MemberActor } from "../access/actor";
import { assertStudyPermission } from "../access/studyPermissions";
import { getRecord } from "../records/repository";
import { ingestSuggestions } from "../suggestions/ingestionService";
import { createImportError, createIssue } from "./parser/issues";
import { isZipArchive, type ParsedImport, parseImportFile } from "./parser/parseImportFile";

type ImportRequest = SuggestionSource & { file: FileHandle; isDryRun: boolean };

/** Text of this size parses in less time than a child process takes to start. */
const MAX_INLINE_BYTES = 32_000;

export async function importSuggestions(
  context: ServerContext,
  actor: MemberActor | ApiKeyActor,
  studyId: string,
  { modelName, modelVersion, file, isDryRun }: ImportRequest,
): Promise<ImportResult> {
  if (actor.type === "user") {
    const study = await getRecord(context.database, "study", studyId, studyId);
    await assertStudyPermission(context.database, actor, study, "suggestion.import");
  }
  const { suggestions, rowNumbers, ignoredColumns } = await parseUpload(file);

  const createDrawingError = (indexes: number[]): DomainError =>
    createImportError(
      indexes.map((index) =>
        createIssue("drawing_unknown", {
          row: rowNumbers[index],
          column: "drawingId",
          value: suggestions[index]?.drawingId ?? "",
        }),
      ),
    );
  const ingestion = { actor, studyId, batch: { modelName, modelVersion, suggestions }, isDryRun };
  return { ...(await ingestSuggestions(context, ingestion, createDrawingError)), ignoredColumns };
}

async function parseUpload(file: FileHandle): Promise<ParsedImport> {
  if ((await file.stat()).size <= MAX_INLINE_BYTES) {
    const bytes = await readTemporaryFile(file);
    if (!isZipArchive(bytes)) return parseImportFile(bytes);
  }
  return runWorkerTask({
    entry: resolveWorkerEntry(import.meta.url, "parseImport.worker"),
    profile: "parser",
    input: {},
    file,
    limitError: new DomainError("payload_too_large", "file needs too much memory or time to parse"),
  });
}
