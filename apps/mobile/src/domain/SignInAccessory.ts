import type { PasswordCredentials } from "@hazroom/domain/schemas/account";

/** Props of a component that an entry point may add below the sign-in form. */
export type SignInAccessoryProps = {
  signIn: (credentials: PasswordCredentials) => Promise<void>;
};
