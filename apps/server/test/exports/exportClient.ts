import { getDocument, OPS } from "pdfjs-dist/legacy/build/pdf.mjs";
import { getBody, type ApiClient } from "../apiClient";
import { waitUntil } from "../waitUntil";

export async function waitForExport(user: ApiClient, exportId: string) {
  const getExport = () => getBody(user.get(`/exports/${exportId}`));
  await waitUntil(async () => (await getExport()).state !== "requested");
  return getExport();
}

export async function createExport(user: ApiClient, studyId: string, request = {}) {
  return waitForExport(user, (await getBody(user.post(`/studies/${studyId}/exports`, request))).id);
}

export async function downloadExport(
  user: ApiClient,
  studyId: string,
  request = {},
): Promise<Buffer> {
  return getBody(user.get((await createExport(user, studyId, request)).downloadUrl));
}

/** Returns each page's text items and image count, and the bookmarks. */
export async function readPdf(content: Buffer) {
  const document = await getDocument({ data: new Uint8Array(content), verbosity: 0 }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const items = (await page.getTextContent({ disableNormalization: true })).items
      .filter((item) => item.str.trim() !== "")
      .map(({ str, transform, width }) => ({ text: str, x: transform[4], y: transform[5], width }));
    const { fnArray } = await page.getOperatorList();
    pages.push({
      items,
      text: items.map((item) => item.text).join(" "),
      imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
    });
  }
  const bookmarks = [];
  for (const { title, dest } of await document.getOutline()) {
    bookmarks.push({ title, pageIndex: await document.getPageIndex(dest[0]) });
  }
  await document.destroy();
  return { pages, bookmarks, text: pages.map((page) => page.text).join(" ") };
}
