import { useMemo } from "react";
import { useOpenRecord } from "../../../hooks/useOpenRecord";
import { useStudy } from "../../../hooks/useStudy";
import type { EventContext } from "./EventContext";
import { createLabelLookup, findTypedRecord, TAB_BY_RECORD_TYPE } from "./recordLookup";

export function useStudyEventContext(studyId: string): Required<EventContext> {
  const { data: snapshot } = useStudy(studyId);
  const openRecord = useOpenRecord();

  return useMemo(() => {
    const findLabel = createLabelLookup(snapshot);
    return {
      findLabel,
      log: { kind: "study", id: studyId },
      isPhotoVisible: (photoId) => findTypedRecord(snapshot, photoId)?.record.redactReason === null,
      findRecordLink: ({ payload: { recordType, record } }) => {
        // A register entry opens its session, and a comment the record that it is on.
        const id = recordType === "attendance" ? record.sessionId : (record.targetId ?? record.id);
        const found = findTypedRecord(snapshot, id);
        const tab = found && TAB_BY_RECORD_TYPE[found.recordType];
        const label = found && findLabel(found.record.id);
        if (!tab || !label) return null;
        return { label, openRecord: () => openRecord(studyId, tab, found.record.id) };
      },
    };
  }, [studyId, snapshot, openRecord]);
}
