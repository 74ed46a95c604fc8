import { describeComments } from "../../recordDescriptions";
import type { ReportData } from "../../reportData";
import { joinParts } from "../../wording";
import type { Paginator } from "../Paginator";
import { addTable, type CellText } from "../table";
import { STYLES } from "../theme";

export function addQuestions(paginator: Paginator, data: ReportData): void {
  const { dates } = data;
  paginator.addSection("Parked questions");
  addTable(paginator, data.questions, "No question has been parked.", [
    { title: "No.", width: 48, getCell: (row) => [[data.getLabel(row.id), STYLES.strong]] },
    {
      title: "Question",
      getCell: (row) => [
        [row.text, STYLES.strong],
        [joinParts(row.node, data.getLabel(row.sessionId)), STYLES.note],
        [`Raised by ${row.raisedByName} on ${dates.formatDateTime(row.raisedAt)}`, STYLES.note],
      ],
    },
    {
      title: "Answer",
      getCell: (row) => [
        row.answer ?? ["Open", STYLES.active],
        [
          row.answeredAt &&
            `Answered by ${row.answeredByName} on ${dates.formatDateTime(row.answeredAt)}`,
          STYLES.note,
        ],
        ...describeComments(data, row.id).map((comment): CellText => [
          `Follow-up, ${comment}`,
          STYLES.note,
        ]),
      ],
    },
  ]);
}
