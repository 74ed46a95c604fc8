import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Records refer to users forever, so deleting an account clears its row and keeps it.
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      email text UNIQUE,
      display_name text NOT NULL DEFAULT '',
      password_hash text,
      is_assignment_mail_enabled boolean NOT NULL DEFAULT true,
      is_weekly_mail_enabled boolean NOT NULL DEFAULT true,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE auth_tokens (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users,
      token_hash text NOT NULL UNIQUE,
      method text NOT NULL CHECK (method IN ('password', 'code')),
      created_at timestamptz NOT NULL,
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX ON auth_tokens (user_id);

    CREATE TABLE sign_in_codes (
      id uuid PRIMARY KEY,
      email text NOT NULL,
      code_hash text,
      attempt_count integer NOT NULL DEFAULT 0,
      is_used boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sign_in_codes (email, created_at);

    CREATE TABLE password_failures (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      email text NOT NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON password_failures (email, created_at);

    CREATE TABLE workspaces (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      plan text NOT NULL CHECK (plan IN ('basic', 'professional', 'team')),
      study_limit integer,
      subscription_status text NOT NULL
        CHECK (subscription_status IN ('none', 'active', 'past_due', 'canceled')),
      status_changed_at timestamptz NOT NULL,
      billing_customer_id text
    );

    CREATE TABLE memberships (
      id uuid PRIMARY KEY,
      workspace_id uuid NOT NULL REFERENCES workspaces,
      user_id uuid NOT NULL REFERENCES users,
      role text NOT NULL CHECK (role IN ('admin', 'member')),
      is_engineer boolean NOT NULL,
      active boolean NOT NULL,
      company text,
      discipline text,
      UNIQUE (workspace_id, user_id)
    );
    CREATE INDEX ON memberships (user_id);

    CREATE TABLE invitations (
      id uuid PRIMARY KEY,
      workspace_id uuid NOT NULL REFERENCES workspaces,
      email text,
      role text NOT NULL CHECK (role IN ('admin', 'member')),
      is_engineer boolean NOT NULL,
      state text NOT NULL CHECK (state IN ('pending', 'accepted', 'revoked')),
      invited_by uuid NOT NULL REFERENCES users,
      invited_by_name text NOT NULL,
      invited_at timestamptz NOT NULL
    );
    CREATE INDEX ON invitations (workspace_id);
    CREATE UNIQUE INDEX ON invitations (email, workspace_id) WHERE state = 'pending';

    CREATE TABLE api_keys (
      id uuid PRIMARY KEY,
      workspace_id uuid NOT NULL REFERENCES workspaces,
      name text NOT NULL,
      secret_hash text UNIQUE,
      created_by uuid NOT NULL REFERENCES users,
      created_by_name text NOT NULL,
      created_at timestamptz NOT NULL,
      revoked_at timestamptz
    );
    CREATE INDEX ON api_keys (workspace_id);
  `.execute(database);
}
