import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE sign_offs (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      statement text NOT NULL,
      "signedSequence" integer NOT NULL,
      "openItems" jsonb NOT NULL,
      "signedBy" uuid NOT NULL,
      "signedByName" text NOT NULL,
      "signedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON sign_offs ("studyId", "lastSequence");
    CALL forbid_deletion('sign_offs');

    CREATE TABLE discrepancies (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      checkpoint text NOT NULL,
      "reportedBy" uuid NOT NULL,
      "reportedByName" text NOT NULL,
      "reportedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON discrepancies ("studyId", "lastSequence");
    CALL forbid_deletion('discrepancies');

    CREATE TABLE audit_verifications (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      state text NOT NULL CHECK (state IN ('requested', 'ready', 'failed')),
      "isValid" boolean,
      "eventCount" integer,
      failures jsonb NOT NULL DEFAULT '[]',
      "requestedBy" uuid NOT NULL,
      "requestedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON audit_verifications ("studyId");
  `.execute(database);
}
