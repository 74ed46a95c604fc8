import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE audit_logs (
      id uuid PRIMARY KEY,
      "workspaceId" uuid NOT NULL,
      "studyId" uuid,
      "treeSize" integer NOT NULL,
      "subtreeHashes" bytea NOT NULL,
      checkpoint text NOT NULL,
      "lastEventAt" timestamptz NOT NULL,
      "lastNumbers" jsonb NOT NULL,
      CHECK (id = coalesce("studyId", "workspaceId"))
    ) WITH (fillfactor = 50);

    CREATE TABLE audit_events (
      id uuid NOT NULL UNIQUE,
      "logId" uuid NOT NULL,
      sequence integer NOT NULL,
      action text NOT NULL,
      "actorId" uuid,
      "targetId" uuid NOT NULL,
      at timestamptz NOT NULL,
      envelope text NOT NULL,
      payload text NOT NULL,
      "subtreeHashes" bytea NOT NULL,
      PRIMARY KEY ("logId", sequence)
    );
    CREATE INDEX ON audit_events ("targetId", sequence);
    CREATE INDEX ON audit_events ("logId", action, sequence);

    CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      RAISE EXCEPTION '% on % is not allowed: %', TG_OP, TG_TABLE_NAME, TG_ARGV[0]
        USING ERRCODE = 'integrity_constraint_violation';
    END $$;

    -- ENABLE ALWAYS keeps a trigger in force when session_replication_role is replica.
    CREATE PROCEDURE protect_table(target regclass, operations text, reason text)
    LANGUAGE plpgsql AS $$
    BEGIN
      EXECUTE format(
        'CREATE TRIGGER protect_table BEFORE %s ON %s EXECUTE FUNCTION reject_change(%L)',
        operations, target, reason);
      EXECUTE format('ALTER TABLE %s ENABLE ALWAYS TRIGGER protect_table', target);
    END $$;

    CREATE PROCEDURE forbid_deletion(target regclass) LANGUAGE sql AS $$
      CALL protect_table(target, 'DELETE OR TRUNCATE', 'records are permanent');
    $$;

    CALL protect_table('audit_events', 'UPDATE OR DELETE OR TRUNCATE', 'the log is append-only');
    CALL forbid_deletion('audit_logs');
    CALL forbid_deletion('users');
    CALL forbid_deletion('workspaces');
    CALL forbid_deletion('memberships');
    CALL forbid_deletion('invitations');
    CALL forbid_deletion('api_keys');
  `.execute(database);
}
