import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE job_runner_heartbeats (
      "runnerId" text PRIMARY KEY,
      "seenAt" timestamptz NOT NULL
    );

    -- @socket.io/postgres-adapter requires this table, in this shape.
    CREATE TABLE socket_io_attachments (
      id bigserial UNIQUE,
      created_at timestamptz DEFAULT now(),
      payload bytea
    );
  `.execute(database);
}
