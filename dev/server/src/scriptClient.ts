import { createHash, randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { ErrorBody } from "@hazroom/domain/errors";
import type { MutationInput } from "@hazroom/domain/schemas/mutation";
import type { Photo } from "@hazroom/domain/schemas/photo";

/** An API client for the sample loader, browser tests and benchmarks. It throws on any failure. */
export type ScriptClient = {
  request: <Result>(method: string, path: string, body?: unknown) => Promise<Result>;
};

export function createScriptClient(serverUrl: string, token?: string): ScriptClient {
  return {
    async request<Result>(method: string, path: string, body?: unknown): Promise<Result> {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(`${serverUrl}${path}`, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { "content-type": "application/json" }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
      return JSON.parse(text || "null") as Result;
    },
  };
}

export async function sendMutations(
  client: ScriptClient,
  studyId: string,
  inputs: MutationInput[],
  occurredAt: Date = new Date(),
): Promise<void> {
  const mutations = inputs.map((input) => ({ id: randomUUID(), occurredAt, ...input }));
  const { results } = await client.request<{ results: { error?: ErrorBody | null }[] }>(
    "POST",
    `/studies/${studyId}/mutations`,
    { mutations },
  );
  for (const [index, { error }] of results.entries()) {
    if (error) throw new Error(`${inputs[index]?.type} was rejected: ${JSON.stringify(error)}`);
  }
}

export function createUploadForm(
  fields: Record<string, string>,
  content: Uint8Array,
  filename: string,
): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set(
    "file",
    new Blob([content as Uint8Array<ArrayBuffer>], {
      type: filename.endsWith(".jpg") ? "image/jpeg" : "",
    }),
    filename,
  );
  return form;
}

export function uploadPhoto(
  client: ScriptClient,
  studyId: string,
  content: Uint8Array,
  fields: Record<string, string> = {},
): Promise<Photo> {
  const defaultFields = {
    id: randomUUID(),
    takenAt: new Date().toISOString(),
    sha256: createHash("sha256").update(content).digest("hex"),
    captureSource: "camera",
    isCaptureTimeKnown: "true",
  };
  return client.request(
    "POST",
    `/studies/${studyId}/photos`,
    createUploadForm({ ...defaultFields, ...fields }, content, "photo.jpg"),
  );
}

export function readSampleAsset(filename: string): Promise<Buffer> {
  return readFile(new URL(`../assets/${filename}`, import.meta.url));
}
