import { createReadStream } from "node:fs";
import { createRequire } from "node:module";
import type { ServerContext } from "../../../context";
import type { ApiServer } from "../../../http/apiServer";
import { IdParams } from "../../../http/schemas";
import { getLinkedExport } from "../service";
import { SignedLinkQuery } from "../signedLinks";
import { VIEWER_HTML, VIEWER_SCRIPT } from "./page";

/** The legacy build also runs in the WebViews of older tablets. */
const LIBRARY_FILES = {
  "pdf.js": "pdfjs-dist/legacy/build/pdf.min.mjs",
  "pdf.worker.js": "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
  "pdf_viewer.js": "pdfjs-dist/legacy/web/pdf_viewer.mjs",
  "pdf_viewer.css": "pdfjs-dist/legacy/web/pdf_viewer.css",
};

const config = { access: "public" } as const;

export function registerViewerRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/exports/:id/viewer",
    { config, schema: { hide: true, params: IdParams, querystring: SignedLinkQuery } },
    async (request, reply) => {
      await getLinkedExport(context, request.params.id, request.query);
      return reply.type("text/html").send(VIEWER_HTML);
    },
  );

  server.get("/pdf-viewer/main.js", { config, schema: { hide: true } }, (_request, reply) =>
    reply.type("text/javascript").send(VIEWER_SCRIPT),
  );

  for (const [filename, specifier] of Object.entries(LIBRARY_FILES)) {
    server.get(`/pdf-viewer/${filename}`, { config, schema: { hide: true } }, (_request, reply) =>
      reply
        .type(filename.endsWith(".css") ? "text/css" : "text/javascript")
        .header("cache-control", "public, max-age=3600")
        .send(createReadStream(createRequire(import.meta.url).resolve(specifier))),
    );
  }
}
