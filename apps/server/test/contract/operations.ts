import { sql } from "kysely";
import { getBody, type ApiClient, type ApiResponse } from "../apiClient";
import type { TestServer } from "../startTestServer";

type Fields = Record<string, unknown>;

/** `id` fills the path parameter or wildcard. In `form`, a Buffer is a file. */
export type OperationRequest = {
  id?: string;
  query?: Fields;
  body?: unknown;
  form?: Fields;
  headers?: Record<string, string>;
};

/** Lists the operations of the OpenAPI document by name, such as `GET /studies/{id}/changes`. */
export async function listPublishedOperations(server: TestServer): Promise<string[]> {
  const { paths } = await getBody(server.anonymous.get("/openapi.json"));
  return Object.entries<object>(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
}

function convertToText(value: unknown): string {
  return typeof value === "string" ? value : JSON.stringify(value);
}

function listDefinedFields(fields: Fields = {}): [string, unknown][] {
  return Object.entries(fields).filter(([, value]) => value !== undefined);
}

function createForm(fields: Fields): FormData {
  const form = new FormData();
  for (const [name, value] of listDefinedFields(fields)) {
    form.set(
      name,
      Buffer.isBuffer(value) ? new Blob([new Uint8Array(value)]) : convertToText(value),
    );
  }
  return form;
}

export function callOperation(
  client: ApiClient,
  name: string,
  request: OperationRequest,
): Promise<ApiResponse> {
  const [method = "", pathTemplate = ""] = name.split(" ");
  const path = pathTemplate.replace(/\{id\}|\*/, encodeURIComponent(request.id ?? ""));
  const query = new URLSearchParams(
    listDefinedFields(request.query).map(([key, value]): [string, string] => [
      key,
      convertToText(value),
    ]),
  );
  return client.request(
    method,
    `${path}?${query}`,
    request.form ? createForm(request.form) : request.body,
    request.headers,
  );
}

/** Returns `allowed`, or the error code of the response or of its one mutation. */
export function getOutcome({ status, body }: ApiResponse): string {
  const error = status < 400 ? body.results?.[0]?.error : body.error;
  return error?.code ?? (status < 400 ? "allowed" : `status ${status}`);
}

export async function countAllEvents(server: TestServer): Promise<number> {
  const { rows } = await sql<{ count: number }>`SELECT count(*) FROM audit_events`.execute(
    server.context.database,
  );
  return rows[0]!.count;
}
