import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "../../components/Divider";
import { Hint } from "../../components/Hint";
import { RecordList, type RecordSection } from "../../components/RecordList";
import { SearchField } from "../../components/SearchField";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useMembers } from "../../hooks/useMembers";
import { useSearch } from "../../hooks/useSearch";
import { i18n } from "../../i18n/i18n";
import { AttendeeDetailsSheet } from "./AttendeeDetailsSheet";
import { EditableAttendeeRow } from "./EditableAttendeeRow";
import { ReadOnlyAttendeeRow } from "./ReadOnlyAttendeeRow";
import { getAttendeeSearchFields, type RegisterRow } from "./registerRows";
import { useMarkAttendance } from "./useMarkAttendance";

type RegisterListProps = {
  studyId: string;
  rows: readonly RegisterRow[];
  isEditable: boolean;
  header: ReactNode;
  footer: ReactNode;
};

function groupByPresence(rows: readonly RegisterRow[]): RecordSection<RegisterRow>[] {
  return (["present", "absent"] as const).flatMap((key) => {
    const items = rows.filter(({ present }) => present === (key === "present"));
    const title = `${i18n.t(`sessions.register.${key}`)} · ${items.length}`;
    return items.length > 0 ? { key, title, items } : [];
  });
}

export function RegisterList({
  studyId,
  rows,
  isEditable,
  header,
  footer,
}: RegisterListProps): ReactNode {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { members } = useMembers();
  const markAttendance = useMarkAttendance(studyId);
  const [query, setQuery] = useState("");
  const [editedId, setEditedId] = useState<string>();
  const editedRow = rows.find(({ id }) => id === editedId);
  const matches = useSearch(rows, query, getAttendeeSearchFields);
  const sections = useMemo(
    () => (isEditable ? undefined : groupByPresence(matches)),
    [isEditable, matches],
  );

  function renderRow(row: RegisterRow): ReactNode {
    const labelProps = { studyId, row, isCurrentUser: row.userId === currentUser.id };
    return (
      <>
        {isEditable ? (
          <EditableAttendeeRow
            {...labelProps}
            isEngineer={members.find(({ userId }) => userId === row.userId)?.isEngineer}
            onMark={markAttendance}
            onEdit={setEditedId}
          />
        ) : (
          <ReadOnlyAttendeeRow {...labelProps} />
        )}
        <Divider />
      </>
    );
  }

  return (
    <>
      <RecordList
        label={t("sessions.register.label")}
        items={matches}
        sections={sections}
        renderItem={renderRow}
        gap={4}
        isNested
        header={
          <>
            {header}
            {(rows.length > 1 || query !== "") && (
              <SearchField
                label={t("sessions.register.search")}
                variant="inset"
                value={query}
                onChangeText={setQuery}
              />
            )}
          </>
        }
        empty={
          <Hint message={t(rows.length > 0 ? "common.noResults" : "sessions.register.empty")} />
        }
        footer={footer}
      />
      {editedRow && (
        <AttendeeDetailsSheet
          studyId={studyId}
          row={editedRow}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
