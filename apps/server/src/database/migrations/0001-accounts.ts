import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Records refer to users forever, so deleting an account clears its row and keeps it.
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      email text UNIQUE,
      "displayName" text NOT NULL DEFAULT '',
      "passwordHash" text,
      "isAssignmentMailEnabled" boolean NOT NULL DEFAULT true,
      "isWeeklyMailEnabled" boolean NOT NULL DEFAULT true,
      "createdAt" timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE auth_tokens (
      id uuid PRIMARY KEY,
      "userId" uuid NOT NULL REFERENCES users,
      "tokenHash" text NOT NULL UNIQUE,
      method text NOT NULL CHECK (method IN ('password', 'code')),
      "createdAt" timestamptz NOT NULL,
      "lastUsedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON auth_tokens ("userId");

    CREATE TABLE sign_in_codes (
      id uuid PRIMARY KEY,
      email text NOT NULL,
      "codeHash" text,
      "attemptCount" integer NOT NULL DEFAULT 0,
      "isUsed" boolean NOT NULL DEFAULT false,
      "createdAt" timestamptz NOT NULL
    );
    CREATE INDEX ON sign_in_codes (email, "createdAt");

    CREATE TABLE password_failures (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      email text NOT NULL,
      "createdAt" timestamptz NOT NULL
    );
    CREATE INDEX ON password_failures (email, "createdAt");

    CREATE TABLE workspaces (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      plan text NOT NULL CHECK (plan IN ('basic', 'professional', 'team')),
      "studyLimit" integer,
      "subscriptionStatus" text NOT NULL
        CHECK ("subscriptionStatus" IN ('none', 'active', 'past_due', 'canceled')),
      "statusChangedAt" timestamptz NOT NULL,
      "billingCustomerId" text
    );

    CREATE TABLE memberships (
      id uuid PRIMARY KEY,
      "workspaceId" uuid NOT NULL REFERENCES workspaces,
      "userId" uuid NOT NULL REFERENCES users,
      role text NOT NULL CHECK (role IN ('admin', 'member')),
      "isEngineer" boolean NOT NULL,
      active boolean NOT NULL,
      company text,
      discipline text,
      UNIQUE ("workspaceId", "userId")
    );
    CREATE INDEX ON memberships ("userId");

    CREATE TABLE invitations (
      id uuid PRIMARY KEY,
      "workspaceId" uuid NOT NULL REFERENCES workspaces,
      email text,
      role text NOT NULL CHECK (role IN ('admin', 'member')),
      "isEngineer" boolean NOT NULL,
      state text NOT NULL CHECK (state IN ('pending', 'accepted', 'revoked')),
      "invitedBy" uuid NOT NULL REFERENCES users,
      "invitedByName" text NOT NULL,
      "invitedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON invitations ("workspaceId");
    CREATE INDEX ON invitations (email);

    CREATE TABLE api_keys (
      id uuid PRIMARY KEY,
      "workspaceId" uuid NOT NULL REFERENCES workspaces,
      name text NOT NULL,
      "secretHash" text UNIQUE,
      "createdBy" uuid NOT NULL REFERENCES users,
      "createdByName" text NOT NULL,
      "createdAt" timestamptz NOT NULL,
      "revokedAt" timestamptz
    );
    CREATE INDEX ON api_keys ("workspaceId");
  `.execute(database);
}
