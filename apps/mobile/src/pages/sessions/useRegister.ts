import { listLatestAttendances } from "@hazroom/domain/attendees";
import { groupBy } from "@hazroom/domain/groupBy";
import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import type { Attendance, Session } from "@hazroom/domain/schemas/session";
import { useMemo, useState } from "react";
import type { StudyView } from "../../domain/StudyView";
import { useMembers } from "../../hooks/useMembers";
import {
  listCopiedMarks,
  listEditableRows,
  listOfferedRows,
  sortByRole,
  type RegisterRow,
} from "./registerRows";

export type Register = {
  attendances: Attendance[];
  /** While the session is open, these include the people who are not marked yet. */
  rows: RegisterRow[];
  /** What "Same as last session" would mark, or null if nobody. */
  copy: { lastSession: Session; marks: MutationInput[] } | null;
};

/** Keeps the identity of `items` for as long as its elements are the same. */
function useStableArray<Item>(items: Item[]): Item[] {
  const [stableItems, setStableItems] = useState(items);
  const isUnchanged =
    items.length === stableItems.length &&
    items.every((item, index) => item === stableItems[index]);
  if (isUnchanged) return stableItems;
  setStableItems(items);
  return items;
}

/** A mark changes only its own session, so it recomputes nothing that derives from the others. */
export function useRegister({ sessions, attendances }: StudyView, session: Session): Register {
  const { activeMembers } = useMembers();
  const { id, state } = session;
  const isOpen = state === "open";

  const partition = useMemo(
    () => groupBy(attendances, ({ sessionId }) => (sessionId === id ? "own" : "other")),
    [attendances, id],
  );
  const otherAttendances = useStableArray((isOpen && partition.get("other")) || []);
  const { offeredRows, lastSession } = useMemo(() => {
    const latestAttendances = listLatestAttendances(sessions, otherAttendances);
    return {
      offeredRows: isOpen ? listOfferedRows(id, activeMembers, latestAttendances) : [],
      lastSession: sessions.find((other) => other.id === latestAttendances[0]?.sessionId),
    };
  }, [id, isOpen, sessions, otherAttendances, activeMembers]);

  return useMemo(() => {
    const register = partition.get("own") ?? [];
    const marks = listCopiedMarks(register, offeredRows, lastSession?.id);
    return {
      attendances: register,
      rows: isOpen ? listEditableRows(register, offeredRows) : sortByRole(register),
      copy: lastSession && marks.length > 0 ? { lastSession, marks } : null,
    };
  }, [isOpen, partition, offeredRows, lastSession]);
}
