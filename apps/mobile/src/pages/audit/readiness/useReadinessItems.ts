import { listReadinessItems } from "@hazroom/domain/readiness";
import type { ReadinessItem } from "@hazroom/domain/schemas/audit";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useMemo } from "react";
import { useToday } from "../../../hooks/useToday";

export function useReadinessItems(snapshot: StudySnapshot | undefined): ReadinessItem[] {
  const today = useToday();
  return useMemo(() => (snapshot ? listReadinessItems(snapshot, today) : []), [snapshot, today]);
}
