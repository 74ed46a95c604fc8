import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { SuggestionSource } from "@hazroom/domain/schemas/suggestionRequests";
import { sql } from "kysely";
import type { Database } from "../../database/connection";

/**
 * Makes one index lookup per text. Just after a large import the table's statistics are stale, and
 * a plain filter on "studyId" would make the planner scan the whole study for each text.
 */
export async function listSuggestionsWithTexts(
  database: Database,
  studyId: string,
  { modelName, modelVersion }: SuggestionSource,
  texts: readonly string[],
): Promise<Suggestion[]> {
  const { rows } = await sql<Suggestion>`
    SELECT stored.* FROM unnest(${texts}::text[]) AS candidate (text),
    LATERAL (
      SELECT * FROM suggestions
      WHERE md5("studyId"::text || text) = md5(${studyId} || candidate.text) OFFSET 0
    ) AS stored
    WHERE "studyId" = ${studyId} AND "modelName" = ${modelName} AND "modelVersion" = ${modelVersion}
  `.execute(database);
  return rows;
}

export function findSuccessor(
  database: Database,
  suggestionId: string,
): Promise<Suggestion | undefined> {
  return database
    .selectFrom("suggestions")
    .selectAll()
    .where("supersedesId", "=", suggestionId)
    .executeTakeFirst();
}

/** Returns the recommendation that `suggestionId` or one of its predecessors created. */
export async function findChainRecommendation(
  database: Database,
  suggestionId: string,
): Promise<Recommendation | null> {
  const recommendation = await database
    .withRecursive("chain", (builder) =>
      builder
        .selectFrom("suggestions")
        .select(["id", "supersedesId"])
        .where("id", "=", suggestionId)
        .union(
          builder
            .selectFrom("suggestions")
            .innerJoin("chain", "chain.supersedesId", "suggestions.id")
            .select(["suggestions.id", "suggestions.supersedesId"]),
        ),
    )
    .selectFrom("recommendations")
    .selectAll()
    .where(sql<boolean>`"sourceSuggestionId" = ANY(ARRAY(SELECT id FROM chain))`)
    .executeTakeFirst();
  return recommendation ?? null;
}

/** Returns the accepted suggestions and all successors: those that decide what the feed holds. */
export function listFeedCandidates(database: Database, studyId: string): Promise<Suggestion[]> {
  return database
    .selectFrom("suggestions")
    .selectAll()
    .where("studyId", "=", studyId)
    .where((filter) => filter("state", "=", "accepted").or("supersedesId", "is not", null))
    .execute();
}
