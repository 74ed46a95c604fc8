import { getPrincipal, type Principal } from "@hazroom/domain/permissions";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useMemo } from "react";
import { useWorkspace } from "./useWorkspace";

/** The signed-in member's roles in the study of `snapshot`, for `hasPermission`. */
export function usePrincipal({ study, sessions, attendances }: StudySnapshot): Principal {
  const { membership } = useWorkspace();
  return useMemo(
    () => getPrincipal(membership, { study, sessions, attendances }),
    [membership, study, sessions, attendances],
  );
}
