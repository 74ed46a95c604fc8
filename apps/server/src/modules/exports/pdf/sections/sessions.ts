import type { Session } from "@hazroom/domain/schemas/session";
import { describeComments } from "../../recordDescriptions";
import type { ReportData } from "../../reportData";
import { capitalizeWord } from "../../wording";
import { formatCalendarDate } from "../../ZonedDates";
import type { Paginator } from "../Paginator";
import { addTable, type CellText } from "../table";
import { STYLES } from "../theme";

function formatHours({ dates }: ReportData, { date, startedAt, endedAt }: Session): string {
  const start = dates.formatTimeOn(startedAt, date);
  return endedAt ? `${start} to ${dates.formatTimeOn(endedAt, date)}` : `From ${start}`;
}

function listNotes(data: ReportData, session: Session): string[] {
  const attendances = data.attendancesBySession.get(session.id) ?? [];
  return [
    ...(session.cancelReason ? [`Canceled: ${session.cancelReason}`] : []),
    ...attendances
      .filter(({ note }) => note)
      .map(({ displayName, note }) => `${displayName}: ${note}`),
    ...describeComments(data, session.id).map((comment) => `Addendum, ${comment}`),
  ];
}

export function addSessions(paginator: Paginator, data: ReportData): void {
  paginator.addSection("Sessions");
  addTable(paginator, data.sessions, "No session has been held.", [
    { title: "Session", width: 66, getCell: (row) => [[data.getLabel(row.id), STYLES.strong]] },
    {
      title: "Date",
      width: 84,
      getCell: (row) => [formatCalendarDate(row.date), [formatHours(data, row), STYLES.note]],
    },
    {
      title: "Nodes covered and notes",
      getCell: (row) => [
        row.nodes.join("; "),
        ...listNotes(data, row).map((note): CellText => [note, STYLES.note]),
      ],
    },
    {
      title: "Status",
      width: 100,
      getCell: (row) => [
        [capitalizeWord(row.state), row.state === "open" ? STYLES.active : STYLES.finished],
        [row.closedByName, STYLES.note],
      ],
    },
  ]);
}
