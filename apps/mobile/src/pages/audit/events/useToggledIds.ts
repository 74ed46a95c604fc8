import { useCallback, useState } from "react";

/** Holds which rows are expanded. A recycled row cannot hold that itself. */
export function useToggledIds(): [ReadonlySet<string>, (id: string) => void] {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const toggleId = useCallback((id: string) => {
    setIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);
  return [ids, toggleId];
}
