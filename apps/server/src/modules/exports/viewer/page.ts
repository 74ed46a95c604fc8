// Android's WebView cannot show a PDF, so the server has its own viewer, built on pdf.js. The page
// is served at /exports/:id/viewer and its assets under /pdf-viewer/.

export const VIEWER_HTML = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Study report</title>
<link rel="stylesheet" href="../../pdf-viewer/pdf_viewer.css">
<style>
  body { margin: 0; background: #857e78; color: #fff; font: 600 15px system-ui, sans-serif }
  #container { position: absolute; inset: 0; overflow: auto }
  .pdfViewer { padding: 4px 0 72px }
  #container .page.loadingIcon::after { background: none }
  #container .linkAnnotation > a:hover { background: #ea7600; box-shadow: none }
  nav { position: fixed; z-index: 9; bottom: 14px; left: 50%; translate: -50%; display: flex;
        align-items: center; width: max-content; max-width: 92vw; border-radius: 24px; background: #1c1917ee }
  button { flex: none; width: 48px; height: 48px; border: 0; background: none; color: inherit; font-size: 22px; cursor: pointer }
</style>
<div id="container" role="document" aria-label="Report pages" tabindex="0"><div class="pdfViewer"></div></div>
<nav>
  <button id="zoom-out" aria-label="Zoom out">−</button>
  <span id="status" role="status">Loading the report…</span>
  <button id="zoom-in" aria-label="Zoom in">+</button>
</nav>
<script type="module" src="../../pdf-viewer/main.js"></script>
</html>`;

export const VIEWER_SCRIPT = `
import { getDocument, GlobalWorkerOptions } from "./pdf.js";
// The viewer components read a global that pdf.js sets when it loads.
const { EventBus, PDFLinkService, PDFViewer } = await import("./pdf_viewer.js");
GlobalWorkerOptions.workerSrc = new URL("pdf.worker.js", import.meta.url).href;

const status = document.getElementById("status");
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
const viewer = new PDFViewer({ container: document.getElementById("container"), eventBus, linkService });
linkService.setViewer(viewer);

const fitPages = () => { viewer.currentScaleValue = "auto"; };
const showPageNumber = () => { status.textContent = "Page " + viewer.currentPageNumber + " of " + viewer.pagesCount; };
eventBus.on("pagesinit", fitPages);
eventBus.on("pagerendered", showPageNumber);
eventBus.on("pagechanging", showPageNumber);
addEventListener("resize", fitPages);
document.getElementById("zoom-out").onclick = () => viewer.decreaseScale({ steps: 2 });
document.getElementById("zoom-in").onclick = () => viewer.increaseScale({ steps: 2 });

try {
  const pdfDocument = await getDocument({ url: "file" + location.search, isEvalSupported: false }).promise;
  viewer.setDocument(pdfDocument);
  linkService.setDocument(pdfDocument);
} catch {
  status.textContent = "The report could not be loaded. Go back and open it again.";
}`;
