import { getAttendanceId } from "@hazroom/domain/register";
import type { Attendance } from "@hazroom/domain/schemas/session";
import { groupBy } from "@hazroom/domain/groupBy";
import type { ReportData } from "../../reportData";
import { capitalizeWord } from "../../wording";
import type { Paginator } from "../Paginator";
import { addTable, type CellText, type Column } from "../table";
import { STYLES } from "../theme";

const MAX_SESSIONS_PER_MATRIX = 18;
const MATRIX_LEGEND =
  "Columns are sessions. C chair · S scribe · O observer · P present with no role · – absent";

/** Lists each distinct value, since a person's name or company may differ between sessions. */
function joinValues(rows: Attendance[], getValue: (row: Attendance) => string | null): string {
  return [...new Set(rows.map(getValue).filter(Boolean))].join(", ");
}

function getMatrixCell(attendance: Attendance | undefined): CellText {
  if (!attendance?.present) return ["–", STYLES.note];
  const initial = (attendance.role ?? "present").charAt(0).toUpperCase();
  return attendance.role === "chair" || attendance.role === "scribe"
    ? [initial, STYLES.active]
    : initial;
}

export function addTeam(paginator: Paginator, data: ReportData): void {
  const sessions = data.sessions.filter(({ state }) => state !== "canceled");
  const attendances = sessions.flatMap(({ id }) => data.attendancesBySession.get(id) ?? []);
  // Within one namespace, an attendance id identifies the same member or guest in every session.
  const people = [...groupBy(attendances, (row) => getAttendanceId(data.study.id, row)).values()];
  const nameColumn: Column<Attendance[]> = {
    title: "Name",
    width: 130,
    getCell: (rows) => [[joinValues(rows, (row) => row.displayName), STYLES.strong]],
  };

  paginator.addSection("Team and attendance");
  addTable(paginator, people, "Nobody has been recorded in a register.", [
    {
      ...nameColumn,
      getCell: (rows) => [
        ...nameColumn.getCell(rows),
        [rows[0]?.userId ? null : "Guest", STYLES.note],
      ],
    },
    { title: "Company", getCell: (rows) => [joinValues(rows, (row) => row.company)] },
    {
      title: "Discipline",
      width: 110,
      getCell: (rows) => [joinValues(rows, (row) => row.discipline)],
    },
    {
      title: "Role",
      width: 66,
      getCell: (rows) => [
        joinValues(rows, (row) => (row.present && row.role ? capitalizeWord(row.role) : null)),
      ],
    },
    {
      title: "Attended",
      width: 62,
      align: "right",
      getCell: (rows) => [`${rows.filter((row) => row.present).length} of ${sessions.length}`],
    },
  ]);
  if (people.length === 0) return;

  paginator.addSubheading("Attendance matrix");
  paginator.addHeadingSlices(
    paginator.wrapText(`${MATRIX_LEGEND}\n`, { ...STYLES.note, lineHeight: 8 }),
  );
  for (let start = 0; start < sessions.length; start += MAX_SESSIONS_PER_MATRIX) {
    const sessionColumns = sessions
      .slice(start, start + MAX_SESSIONS_PER_MATRIX)
      .map((session): Column<Attendance[]> => ({
        title: String(session.number),
        align: "center",
        getCell: (rows) => [getMatrixCell(rows.find((row) => row.sessionId === session.id))],
      }));
    if (start > 0) paginator.addSpace(14);
    addTable(paginator, people, "", [nameColumn, ...sessionColumns]);
  }
}
