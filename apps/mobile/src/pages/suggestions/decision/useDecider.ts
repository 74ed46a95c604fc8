import { getPrincipal, hasPermission } from "@hazroom/domain/permissions";
import type { Membership } from "@hazroom/domain/schemas/workspace";
import { use, useEffect, useMemo, useRef, useState } from "react";
import type { ApiClient } from "../../../api/apiClient";
import { FormError } from "../../../components/form/FormError";
import { IsScreenVisibleContext } from "../../../components/screenContexts";
import { showToast } from "../../../components/toast";
import { useDependencies } from "../../../hooks/useDependencies";
import { useWorkspace } from "../../../hooks/useWorkspace";
import { i18n } from "../../../i18n/i18n";
import { fetchAccount } from "../../../services/account";
import { revokeToken } from "../../../services/auth";

/** Whoever a decision would be recorded against. */
export type Decider = {
  membership: Membership;
  canDecide: boolean;
  /** Set for an engineer who is signed in for decisions only. It exists nowhere but in memory. */
  temporaryToken: string | undefined;
  /** Rejects with a FormError, and revokes `token`, unless it is an engineer's. */
  startTemporarySession: (token: string) => Promise<void>;
  endTemporarySession: () => void;
  recordActivity: () => void;
};

const IDLE_TIMEOUT_MS = 10 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 1_000;

function canDecide(membership: Membership): boolean {
  return hasPermission(getPrincipal(membership), "suggestion.decide");
}

/** If the request fails, the token is still forgotten, and it expires unused. */
function discardToken(apiClient: ApiClient, token: string): void {
  revokeToken(apiClient, token).catch(() => undefined);
}

export function useDecider(): Decider {
  const { apiClient, getTime } = useDependencies();
  const { workspace, membership: ownMembership } = useWorkspace();
  const [session, setSession] = useState<{ membership: Membership; token: string } | null>(null);
  const lastActivityTimeRef = useRef(0);
  if (!use(IsScreenVisibleContext) && session !== null) setSession(null);

  useEffect(() => {
    if (session === null) return;
    // A timeout would not count the time for which the tablet sleeps.
    const timer = setInterval(() => {
      if (getTime() - lastActivityTimeRef.current < IDLE_TIMEOUT_MS) return;
      setSession(null);
      showToast({
        icon: "Logout",
        title: i18n.t("suggestions.signIn.expired", { name: session.membership.displayName }),
        message: i18n.t("suggestions.signIn.expiredMessage"),
      });
    }, IDLE_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      discardToken(apiClient, session.token);
    };
  }, [session, apiClient, getTime]);

  const membership = session?.membership ?? ownMembership;
  return useMemo(
    () => ({
      membership,
      canDecide: canDecide(membership),
      temporaryToken: session?.token,
      async startTemporarySession(token) {
        try {
          const { memberships } = await fetchAccount(apiClient, token);
          const candidate = memberships.find(({ workspaceId }) => workspaceId === workspace.id);
          if (!candidate || !canDecide(candidate))
            throw new FormError(i18n.t("suggestions.signIn.notEngineer"));
          lastActivityTimeRef.current = getTime();
          setSession({ membership: candidate, token });
        } catch (error) {
          discardToken(apiClient, token);
          throw error;
        }
      },
      endTemporarySession: () => setSession(null),
      recordActivity() {
        // A touch that wakes the tablet must not extend a session that has already expired.
        if (getTime() - lastActivityTimeRef.current < IDLE_TIMEOUT_MS)
          lastActivityTimeRef.current = getTime();
      },
    }),
    [membership, session, apiClient, workspace.id, getTime],
  );
}
