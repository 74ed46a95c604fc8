import Type, { type Static, type TString } from "typebox";
import { TEXT_LIMITS, type TextLimit } from "../limits";
import { validateText } from "../text";
import { CLOSED_OBJECT, NullableString, ShortText, Uuid } from "./primitives";
import { Email, Invitation, Membership, Workspace } from "./workspace";

export const User = Type.Object({
  id: Uuid,
  displayName: Type.String({ description: "Empty until a new account has given its name" }),
  email: Type.String(),
  hasPassword: Type.Boolean(),
  isAssignmentMailEnabled: Type.Boolean(),
  isWeeklyMailEnabled: Type.Boolean(),
});
export type User = Static<typeof User>;

export const SignInResult = Type.Object({ token: Type.String(), user: User });
export type SignInResult = Static<typeof SignInResult>;

/** The caller, their active memberships with those workspaces, and their pending invitations. */
export const Account = Type.Object({
  user: User,
  workspaces: Type.Array(Workspace),
  memberships: Type.Array(Membership),
  invitations: Type.Array(Invitation),
  worksheetUrl: NullableString,
});
export type Account = Static<typeof Account>;

/** Unlike other text, a password is hashed as typed, without trimming. */
function Password(limit: TextLimit): TString {
  const lengthRule = `must have ${limit.min} to ${limit.max} characters`;
  return Type.Refine(
    Type.String({ description: lengthRule }),
    (value) => validateText(value, limit) === null,
    () => `${lengthRule}, without NUL or a lone surrogate`,
  );
}

/** A password that is checked, not chosen: a short one is wrong rather than malformed. */
const SubmittedPassword = Password({ ...TEXT_LIMITS.password, min: 1 });

export const PasswordCredentials = Type.Object({ email: Email, password: SubmittedPassword });
export type PasswordCredentials = Static<typeof PasswordCredentials>;

export const CodeCredentials = Type.Object({ email: Email, code: ShortText });
export type CodeCredentials = Static<typeof CodeCredentials>;

export const UpdateUserBody = Type.Object(
  {
    displayName: Type.Optional(ShortText),
    isAssignmentMailEnabled: Type.Optional(Type.Boolean()),
    isWeeklyMailEnabled: Type.Optional(Type.Boolean()),
  },
  { ...CLOSED_OBJECT, minProperties: 1 },
);
export type UpdateUserBody = Static<typeof UpdateUserBody>;

export const SetPasswordBody = Type.Object({
  password: Password(TEXT_LIMITS.password),
  currentPassword: Type.Optional(SubmittedPassword),
});
export type SetPasswordBody = Static<typeof SetPasswordBody>;
