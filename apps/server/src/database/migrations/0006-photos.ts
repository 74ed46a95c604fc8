import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE photos (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      number integer NOT NULL,
      "storageKey" text NOT NULL,
      "uploadState" text NOT NULL CHECK ("uploadState" = 'uploaded'),
      sha256 text NOT NULL,
      "thumbnailSha256" text NOT NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      "byteCount" integer NOT NULL,
      caption text,
      node text,
      "equipmentTag" text,
      "captureSource" text NOT NULL CHECK ("captureSource" IN ('camera', 'library')),
      "isCaptureTimeKnown" boolean NOT NULL,
      "takenBy" uuid NOT NULL,
      "takenByName" text NOT NULL,
      "takenAt" timestamptz NOT NULL,
      "withdrawReason" text,
      "redactReason" text,
      UNIQUE ("studyId", number)
    );
    CREATE INDEX ON photos ("studyId", "lastSequence");
    CALL forbid_deletion('photos');
  `.execute(database);
}
