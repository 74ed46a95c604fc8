import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import type { SuggestionSource } from "@hazroom/domain/schemas/suggestionRequests";
import { sql } from "kysely";
import type { Database } from "../../database/connection";

export function listSuggestionsWithTexts(
  database: Database,
  studyId: string,
  { modelName, modelVersion }: SuggestionSource,
  texts: readonly string[],
): Promise<Suggestion[]> {
  return database
    .selectFrom("suggestions")
    .selectAll()
    .where("studyId", "=", studyId)
    .where("modelName", "=", modelName)
    .where("modelVersion", "=", modelVersion)
    .where(sql<boolean>`md5(text) = ANY(ARRAY(SELECT md5(unnest(${texts}::text[]))))`)
    .execute();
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
