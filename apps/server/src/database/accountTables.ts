import type {
  ApiKey,
  InvitationRecord,
  MembershipRecord,
  Workspace,
} from "@hazroom/domain/schemas/workspace";
import type { Generated } from "kysely";

export type SignInMethod = "password" | "code";

export type AccountTables = {
  users: {
    id: string;
    /** Normalized; null after the account has been deleted. */
    email: string | null;
    displayName: Generated<string>;
    passwordHash: string | null;
    isAssignmentMailEnabled: Generated<boolean>;
    isWeeklyMailEnabled: Generated<boolean>;
    createdAt: Generated<string>;
  };
  auth_tokens: {
    id: string;
    userId: string;
    tokenHash: string;
    method: SignInMethod;
    createdAt: string;
    lastUsedAt: string;
  };
  sign_in_codes: {
    id: string;
    email: string;
    /** Null until the mail job has generated the code. */
    codeHash: string | null;
    attemptCount: Generated<number>;
    isUsed: Generated<boolean>;
    createdAt: string;
  };
  password_failures: { id: Generated<number>; email: string; createdAt: string };
  workspaces: Workspace;
  memberships: MembershipRecord;
  invitations: InvitationRecord & { email: string | null };
  api_keys: ApiKey & { secretHash: string | null };
};
