import { randomUUID } from "node:crypto";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import sharp from "sharp";
import { listRecords } from "../../src/modules/records/repository";
import { type ApiClient, type ApiResponse, getBody } from "../apiClient";
import { addMember, createStudyFixture, listEvents } from "../fixtures";
import type { TestServer } from "../startTestServer";
import { SAMPLE_SUGGESTIONS } from "./importSamples";

export const MODEL = { modelName: "Drawing Reader", modelVersion: "2.4.1" };

/** Each item overrides fields of a valid recommendation. */
export function postSuggestions(
  client: ApiClient,
  studyId: string,
  items: object[],
  model = MODEL,
) {
  const suggestions = items.map((fields) => ({ ...SAMPLE_SUGGESTIONS[0], ...fields }));
  return client.post(`/studies/${studyId}/suggestions`, { ...model, suggestions });
}

export async function addSuggestion(
  client: ApiClient,
  studyId: string,
  fields = {},
): Promise<Suggestion> {
  return (await getBody(postSuggestions(client, studyId, [fields]))).suggestions[0];
}

export function acceptSuggestion(client: ApiClient, { id }: { id: string }, fields = {}) {
  return client.post(`/suggestions/${id}/decide`, {
    id: randomUUID(),
    decision: "accept",
    ...fields,
  });
}

export function rejectSuggestion(client: ApiClient, suggestion: { id: string }, fields = {}) {
  return acceptSuggestion(client, suggestion, {
    decision: "reject",
    reason: "Not credible",
    ...fields,
  });
}

export function raiseAgain(client: ApiClient, { id }: { id: string }, fields = {}) {
  return client.post(`/suggestions/${id}/supersede`, {
    reason: "The walkdown disagrees.",
    ...fields,
  });
}

export function postFile(
  client: ApiClient,
  path: string,
  content: string | Buffer,
  fields: Record<string, string>,
): Promise<ApiResponse> {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(Buffer.from(content))]), "upload");
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return client.post(path, form);
}

export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: "white" } });
}

/** Returns a PDF with one page for each content stream. pdf.js rebuilds the missing xref table. */
export function createPdf(mediaBox: string, ...contents: string[]): Buffer {
  const resources = "<< /Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>";
  const kids = contents.map((_, index) => `${3 + 2 * index} 0 R`).join(" ");
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Count ${contents.length} /Kids [${kids}] /MediaBox [${mediaBox}] >>`,
    ...contents.flatMap((content, index) => [
      `<< /Type /Page /Parent 2 0 R /Resources ${resources} /Contents ${4 + 2 * index} 0 R >>`,
      `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    ]),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join("");
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`);
}

export async function postDrawing(
  client: ApiClient,
  studyId: string,
  fields = {},
  content?: Buffer,
) {
  const bytes = content ?? (await createImage().png().toBuffer());
  const allFields = { reference: "KP-PID-1002", revision: "C", ...fields };
  return postFile(client, `/studies/${studyId}/drawings`, bytes, allFields);
}

/** A study with one pending recommendation, an admin who is an engineer, and a second engineer. */
export async function createReviewFixture(server: TestServer) {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const { database } = server.context;
  return {
    admin,
    workspaceId,
    study,
    engineer: await addMember(server, workspaceId, {
      displayName: "Priya Raman",
      isEngineer: true,
    }),
    suggestion: await addSuggestion(admin, study.id),
    listSuggestions: () => listRecords(database, "suggestion", study.id),
    listRecommendations: () => listRecords(database, "recommendation", study.id),
    listFeedIds: async (): Promise<string[]> => {
      const { items } = await getBody(admin.get(`/studies/${study.id}/accepted-items`));
      return items.map(({ id }: Suggestion) => id);
    },
    /** Returns the actions logged since this fixture was created. */
    listNewActions: async () =>
      (await listEvents(server, study.id)).slice(2).map(({ action }) => action),
  };
}
