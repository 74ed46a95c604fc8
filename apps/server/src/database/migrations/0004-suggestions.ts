import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE drawings (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      reference text NOT NULL,
      revision text NOT NULL,
      title text,
      "storageKey" text NOT NULL,
      "mediaType" text NOT NULL,
      sha256 text NOT NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      "createdAt" timestamptz NOT NULL
    );
    CREATE INDEX ON drawings ("studyId", "lastSequence");
    CALL forbid_deletion('drawings');

    CREATE TABLE suggestions (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      number integer NOT NULL,
      kind text NOT NULL CHECK (kind IN ('cause', 'consequence', 'safeguard', 'recommendation')),
      text text NOT NULL,
      node text,
      deviation text,
      "drawingRef" text NOT NULL,
      "drawingId" uuid REFERENCES drawings,
      region jsonb,
      basis text NOT NULL,
      confidence double precision NOT NULL CHECK (confidence BETWEEN 0 AND 1),
      "modelName" text NOT NULL,
      "modelVersion" text NOT NULL,
      "receivedAt" timestamptz NOT NULL,
      "supersedesId" uuid REFERENCES suggestions,
      "supersedeReason" text,
      state text NOT NULL CHECK (state IN ('pending', 'accepted', 'rejected')),
      "decidedBy" uuid,
      "decidedByName" text,
      "decidedAt" timestamptz,
      "rejectReason" text,
      "displayedDrawingId" uuid REFERENCES drawings,
      UNIQUE ("studyId", number)
    );
    CREATE UNIQUE INDEX ON suggestions ("supersedesId") WHERE "supersedesId" IS NOT NULL;
    CREATE INDEX ON suggestions (md5("studyId"::text || text));
    CREATE INDEX ON suggestions ("studyId", state, number);
    CREATE INDEX ON suggestions ("studyId", "lastSequence");
    CALL forbid_deletion('suggestions');

    CREATE TRIGGER protect_decision BEFORE UPDATE ON suggestions
      FOR EACH ROW WHEN (OLD.state <> 'pending')
      EXECUTE FUNCTION reject_change('a decision is final');
    ALTER TABLE suggestions ENABLE ALWAYS TRIGGER protect_decision;
  `.execute(database);
}
