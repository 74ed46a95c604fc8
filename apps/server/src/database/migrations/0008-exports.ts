import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE exports (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      format text NOT NULL CHECK (format IN ('pdf', 'xlsx', 'bundle')),
      "timeZone" text NOT NULL,
      state text NOT NULL CHECK (state IN ('requested', 'ready', 'failed')),
      "fileKey" text,
      sha256 text,
      "byteCount" bigint,
      "snapshotSequence" integer,
      "errorCode" text,
      "requestedBy" uuid NOT NULL,
      "requestedByName" text NOT NULL,
      "requestedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON exports ("studyId", "lastSequence");
    CALL forbid_deletion('exports');
  `.execute(database);
}
