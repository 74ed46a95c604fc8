import { sql } from "kysely";
import { getBody, type ApiClient, type ApiResponse } from "../apiClient";
import type { TestServer } from "../startTestServer";

type Fields = Record<string, unknown>;

/** `id` fills the path parameter. In `form`, a Buffer is a file. */
export type OperationRequest = { id?: string; query?: Fields; body?: unknown; form?: Fields };

export type JsonSchema = {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
};

export type OpenApiOperation = {
  parameters?: { in: string; name: string }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
};

/** Returns the published operations by name, such as `GET /studies/{id}/changes`. */
export async function fetchOperations(
  server: TestServer,
): Promise<Record<string, OpenApiOperation>> {
  const { paths } = await getBody(server.anonymous.get("/openapi.json"));
  return Object.fromEntries(
    Object.entries<Record<string, OpenApiOperation>>(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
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
  const path = pathTemplate.replace("{id}", encodeURIComponent(request.id ?? ""));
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
  );
}

/** Returns `allowed`, or the error code of the response or of its one mutation. */
export function getOutcome({ status, body }: ApiResponse): string {
  const error = status < 300 ? body.results?.[0]?.error : body.error;
  return error?.code ?? (status < 300 ? "allowed" : `status ${status}`);
}

export async function countAllEvents(server: TestServer): Promise<number> {
  const { rows } = await sql<{ count: number }>`SELECT count(*) FROM audit_events`.execute(
    server.context.database,
  );
  return rows[0]!.count;
}
