import type { StudySummary } from "@hazroom/domain/schemas/study";
import { sql } from "kysely";
import type { Database } from "../../database/connection";

/** Lists a workspace's studies, the most recently changed first. */
export async function listStudySummaries(
  database: Database,
  workspaceId: string,
): Promise<StudySummary[]> {
  const { rows } = await sql<StudySummary>`
    SELECT studies.*, recommendation_counts.*,
      audit_logs."treeSize" AS sequence,
      audit_logs."lastEventAt" AS "changedAt",
      (SELECT count(*) FROM questions WHERE "studyId" = studies.id AND state = 'open')
        AS "openQuestionCount",
      (SELECT count(*) FROM suggestions WHERE "studyId" = studies.id AND state = 'pending')
        AS "pendingSuggestionCount",
      (
        SELECT json_build_object(
          'id', id,
          'number', number,
          'startedAt', "startedAt",
          'presentCount',
          (SELECT count(*) FROM attendances WHERE "sessionId" = sessions.id AND present)
        )
        FROM sessions WHERE "studyId" = studies.id AND state = 'open'
        ORDER BY number DESC LIMIT 1
      ) AS "openSession"
    FROM studies
    JOIN audit_logs ON audit_logs.id = studies.id
    CROSS JOIN LATERAL (
      SELECT count(*) AS "recommendationCount",
        count(*) FILTER (WHERE status = 'closed') AS "closedRecommendationCount",
        coalesce(
          json_agg("dueDate" ORDER BY "dueDate")
            FILTER (WHERE status <> 'closed' AND "dueDate" IS NOT NULL),
          '[]'
        ) AS "openDueDates"
      FROM recommendations WHERE "studyId" = studies.id
    ) AS recommendation_counts
    WHERE studies."workspaceId" = ${workspaceId}
    ORDER BY "changedAt" DESC, studies.id
  `.execute(database);

  // Inside JSON, PostgreSQL writes a time with the offset of its own time zone.
  return rows.map(({ openSession, ...summary }) => ({
    ...summary,
    openSession: openSession && {
      ...openSession,
      startedAt: new Date(openSession.startedAt).toISOString(),
    },
  }));
}
