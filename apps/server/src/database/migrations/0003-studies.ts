import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE studies (
      id uuid PRIMARY KEY,
      "workspaceId" uuid NOT NULL REFERENCES workspaces,
      "lastSequence" integer NOT NULL,
      title text NOT NULL,
      facility text,
      nodes text[] NOT NULL,
      scope text,
      status text NOT NULL CHECK (status IN ('active', 'archived')),
      "chairId" uuid NOT NULL,
      "chairName" text NOT NULL,
      "createdBy" uuid NOT NULL,
      "createdByName" text NOT NULL,
      "createdAt" timestamptz NOT NULL
    );
    CREATE INDEX ON studies ("workspaceId");
    CALL forbid_deletion('studies');
  `.execute(database);
}
