import type { User } from "@hazroom/domain/schemas/account";
import { useAppSelector } from "../redux/hooks";
import { useSessionValue } from "./useSessionValue";

export function useCurrentUser(): User {
  const user = useAppSelector((state) => state.auth.user);
  return useSessionValue(user, "user");
}
