import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      number integer NOT NULL,
      date date NOT NULL,
      state text NOT NULL CHECK (state IN ('open', 'closed', 'canceled')),
      "startedAt" timestamptz NOT NULL,
      "startedBy" uuid NOT NULL,
      "startedByName" text NOT NULL,
      "endedAt" timestamptz,
      "closedBy" uuid,
      "closedByName" text,
      nodes text[] NOT NULL,
      "cancelReason" text,
      UNIQUE ("studyId", number)
    );
    CREATE INDEX ON sessions ("studyId", "lastSequence");
    CALL forbid_deletion('sessions');

    CREATE TRIGGER protect_ended_session BEFORE UPDATE ON sessions
      FOR EACH ROW WHEN (OLD.state <> 'open')
      EXECUTE FUNCTION reject_change('the register is closed');
    ALTER TABLE sessions ENABLE ALWAYS TRIGGER protect_ended_session;

    CREATE TABLE attendances (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      "sessionId" uuid NOT NULL REFERENCES sessions,
      "userId" uuid,
      "guestName" text,
      "displayName" text NOT NULL,
      present boolean NOT NULL,
      role text CHECK (role IN ('chair', 'scribe', 'observer')),
      company text,
      discipline text,
      note text,
      "markedBy" uuid NOT NULL,
      "markedByName" text NOT NULL,
      "markedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON attendances ("sessionId");
    -- Finds a member's strongest role in a study without reading their other attendances.
    CREATE INDEX ON attendances ("studyId", "userId", (role = 'chair' AND "markedBy" <> "userId"))
      WHERE present AND role IN ('chair', 'scribe');
    CREATE INDEX ON attendances ("studyId", "lastSequence");
    CALL forbid_deletion('attendances');

    -- STABLE makes the function see the sessions as they were before the calling statement, which
    -- may mark a register and close it at once.
    CREATE FUNCTION reject_closed_register_change() RETURNS trigger LANGUAGE plpgsql STABLE AS $$
    BEGIN
      IF (SELECT state FROM sessions WHERE id = OLD."sessionId") <> 'open'
        OR (SELECT state FROM sessions WHERE id = NEW."sessionId") <> 'open'
      THEN
        RAISE EXCEPTION '% on attendances is not allowed: the register is closed', TG_OP
          USING ERRCODE = 'integrity_constraint_violation';
      END IF;
      RETURN NEW;
    END $$;
    CREATE TRIGGER protect_closed_register BEFORE INSERT OR UPDATE ON attendances
      FOR EACH ROW EXECUTE FUNCTION reject_closed_register_change();
    ALTER TABLE attendances ENABLE ALWAYS TRIGGER protect_closed_register;

    CREATE TABLE questions (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      number integer NOT NULL,
      "sessionId" uuid REFERENCES sessions,
      text text NOT NULL,
      node text,
      "raisedBy" uuid REFERENCES attendances,
      "raisedByName" text NOT NULL,
      "raisedAt" timestamptz NOT NULL,
      "createdBy" uuid NOT NULL,
      "createdByName" text NOT NULL,
      state text NOT NULL CHECK (state IN ('open', 'answered')),
      answer text,
      "answeredBy" uuid,
      "answeredByName" text,
      "answeredAt" timestamptz,
      UNIQUE ("studyId", number)
    );
    CREATE INDEX ON questions ("studyId", "lastSequence");
    CALL forbid_deletion('questions');

    CREATE TABLE recommendations (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      number integer NOT NULL,
      text text NOT NULL,
      node text,
      "ownerId" uuid,
      "ownerName" text,
      "dueDate" date,
      "originalDueDate" date,
      status text NOT NULL CHECK (status IN ('open', 'in_progress', 'closed')),
      outcome text CHECK (outcome IN ('implemented', 'alternative', 'declined')),
      "closedNote" text,
      "sourceSuggestionId" uuid UNIQUE REFERENCES suggestions,
      "sourceQuestionId" uuid REFERENCES questions,
      "isLopaReferral" boolean NOT NULL,
      "lopaReference" text,
      "photoIds" uuid[] NOT NULL,
      "createdBy" uuid NOT NULL,
      "createdByName" text NOT NULL,
      "createdAt" timestamptz NOT NULL,
      "updatedAt" timestamptz NOT NULL,
      UNIQUE ("studyId", number)
    );
    CREATE INDEX ON recommendations ("ownerId") WHERE status <> 'closed';
    CREATE INDEX ON recommendations ("studyId", "lastSequence");
    CALL forbid_deletion('recommendations');

    CREATE TABLE pending_assignments (
      "studyId" uuid NOT NULL,
      "ownerId" uuid NOT NULL,
      "recommendationId" uuid NOT NULL
    );
    CREATE INDEX ON pending_assignments ("studyId", "ownerId");

    CREATE TABLE comments (
      id uuid PRIMARY KEY,
      "studyId" uuid NOT NULL REFERENCES studies,
      "lastSequence" integer NOT NULL,
      "targetId" uuid NOT NULL,
      text text NOT NULL,
      "createdBy" uuid NOT NULL,
      "createdByName" text NOT NULL,
      "createdAt" timestamptz NOT NULL
    );
    CREATE INDEX ON comments ("studyId", "lastSequence");
    CALL forbid_deletion('comments');
  `.execute(database);
}
