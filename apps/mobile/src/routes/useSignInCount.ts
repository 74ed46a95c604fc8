import { useState } from "react";
import { useAppSelector } from "../redux/hooks";

/** Counts the sessions that have started since mount. Signing out does not change the count. */
export function useSignInCount(): number {
  const userId = useAppSelector(({ auth }) => (auth.isTokenExpired ? undefined : auth.user?.id));
  const [previous, setPrevious] = useState({ userId, count: 0 });
  const count = previous.count + (userId !== undefined && userId !== previous.userId ? 1 : 0);
  if (userId !== previous.userId) setPrevious({ userId, count });
  return count;
}
