import { useState } from "react";

type DetailRecordOptions<Item> = {
  records: readonly Item[];
  selectedId: string | undefined;
  firstListed: Item | undefined;
  /** A change of this value lets the default move to the record that is then listed first. */
  listKey: unknown;
};

/**
 * The record of a detail pane: the selected one, or by default the first in the list. The default
 * stays put when a live update reorders the list, so that nobody acts on a record they did not see.
 */
export function useDetailRecord<Item extends { id: string }>({
  records,
  selectedId,
  firstListed,
  listKey,
}: DetailRecordOptions<Item>): Item | undefined {
  const [pinned, setPinned] = useState({ listKey, id: firstListed?.id });
  const findRecord = (recordId: string | undefined): Item | undefined =>
    recordId === undefined ? undefined : records.find(({ id }) => id === recordId);

  const defaultRecord = (pinned.listKey === listKey && findRecord(pinned.id)) || firstListed;
  if (pinned.listKey !== listKey || pinned.id !== defaultRecord?.id) {
    setPinned({ listKey, id: defaultRecord?.id });
  }
  return findRecord(selectedId) ?? defaultRecord;
}
