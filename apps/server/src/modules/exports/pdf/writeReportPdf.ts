import type { Writable } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import PDFDocument from "pdfkit";
import type { FileStorage } from "../../../infrastructure/storage/FileStorage";
import type { ReportData } from "../reportData";
import { paintPageFrame } from "./pageFrame";
import { Paginator } from "./Paginator";
import { addCheckpoint } from "./sections/checkpoint";
import { addContents } from "./sections/contents";
import { addCover } from "./sections/cover";
import { addDrawings, addPhotos } from "./sections/images";
import { addQuestions } from "./sections/questions";
import { addLopaReferrals, addRecommendations } from "./sections/recommendations";
import { addSessions } from "./sections/sessions";
import { addSignOffs } from "./sections/signOffs";
import { addAcceptedItems, addRejectedItems } from "./sections/suggestions";
import { addSummary } from "./sections/summary";
import { addTeam } from "./sections/team";
import { paintSlices } from "./slices";
import { PAGE } from "./theme";

const SECTIONS = [
  addCover,
  addContents,
  addSummary,
  addTeam,
  addSessions,
  addDrawings,
  addQuestions,
  addRecommendations,
  addLopaReferrals,
  addAcceptedItems,
  addPhotos,
  addSignOffs,
  addCheckpoint,
  addRejectedItems,
];

/** Lays out the whole report, then paints it one page at a time and ends `output`. */
export async function writeReportPdf(
  data: ReportData,
  fileStorage: FileStorage,
  output: Writable,
): Promise<void> {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    autoFirstPage: false,
    pdfVersion: "1.7",
    lang: "en-GB",
    displayTitle: true,
    info: {
      Title: `${data.study.title}: HAZOP study report`,
      Author: data.workspaceName,
      Creator: "Hazroom",
    },
  });
  document.pipe(output);

  const paginator = new Paginator(document);
  for (const addSection of SECTIONS) addSection(paginator, data, fileStorage);

  for (const [pageIndex, page] of paginator.pages.entries()) {
    document.addPage();
    for (const title of page.sectionTitles) {
      document.outline.addItem(title);
      document.addNamedDestination(title, "XYZ", 0, 0, null);
    }
    await paintSlices(page.slices, PAGE.margin, PAGE.top);
    await paintPageFrame(paginator, data, pageIndex);
    // PDFKit buffers its output until the stream gets a turn to drain.
    await yieldToEventLoop();
  }
  document.end();
}
