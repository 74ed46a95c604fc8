import { once } from "node:events";
import { request as createHttpRequest, type IncomingMessage } from "node:http";
import {
  MAX_DRAWING_BYTES,
  MAX_IMPORT_BYTES,
  MAX_JSON_BYTES,
  MAX_PHOTO_BYTES,
} from "@hazroom/domain/limits";
import { MUTATION_SCHEMA_BY_TYPE } from "@hazroom/domain/schemas/mutation";
import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";
import { useTestServer } from "../testServer";
import { verifyAllLogs } from "../verifyAllLogs";
import { createAccessFixture, type AccessFixture } from "./accessFixture";
import { BOUNDARY_VALUES, hostileValues } from "./hostileValues";
import { MUTATION_CASES, MUTATIONS_OPERATION } from "./mutationCases";
import {
  callOperation,
  countAllEvents,
  fetchOperations,
  type JsonSchema,
  type OpenApiOperation,
} from "./operations";
import { ROUTE_CASES } from "./routeCases";

const SEED = Number(process.env.FUZZ_SEED ?? 8);
const RANDOM_VALUES_PER_FIELD = Number(process.env.FUZZ_VALUE_COUNT ?? 3);
const MULTIPART_OVERHEAD_BYTES = 1_000_000;

const server = useTestServer({ environment: { JOB_CONCURRENCY: "0" } });
let fixture: AccessFixture;
let operations: Record<string, OpenApiOperation>;
beforeAll(async () => {
  fixture = await createAccessFixture(server);
  operations = await fetchOperations(server);
});

type FieldPath = (string | number)[];

function listFieldPaths(schema: JsonSchema, path: FieldPath): FieldPath[] {
  const children: [string | number, JsonSchema][] = (schema.anyOf?.slice(0, 1) ?? [schema]).flatMap(
    ({ items, properties = {} }): [string | number, JsonSchema][] =>
      items ? [[0, items]] : Object.entries(properties),
  );
  return [path, ...children.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
}

function listOperationFields({ parameters = [], requestBody }: OpenApiOperation): FieldPath[] {
  const { "application/json": json, "multipart/form-data": form } = requestBody?.content ?? {};
  return [
    ...parameters
      .filter((parameter) => parameter.in === "query")
      .map(({ name }) => ["query", name]),
    ...(json ? listFieldPaths(json.schema, ["body"]) : []),
    ...(form ? listFieldPaths(form.schema, ["form"]).slice(1) : []),
  ];
}

function replaceField<Target>(target: Target, [key, ...path]: FieldPath, value: unknown): Target {
  if (key === undefined) return value as Target;
  const copy = Object.assign(typeof key === "number" ? [] : {}, target) as Record<string, unknown>;
  copy[key] = replaceField(copy[key], path, value);
  return copy as Target;
}

/** Pairs every field with every boundary value and with some seeded random ones. */
function listCorruptions(paths: FieldPath[]): { path: FieldPath; value: unknown }[] {
  return paths.flatMap((path, index) => {
    const randomValues = fc.sample(hostileValues, {
      seed: SEED + index,
      numRuns: RANDOM_VALUES_PER_FIELD,
    });
    return [...BOUNDARY_VALUES, ...randomValues].map((value) => ({ path, value }));
  });
}

it(
  "gives no 5xx and stores nothing that it refuses, for any value in any field of any route",
  { timeout: 600_000 },
  async () => {
    const problems: object[] = [];
    let requestCount = 0;
    for (const [name, operation] of Object.entries(operations)) {
      let validRequest;
      let eventCount = 0;
      for (const { path, value } of listCorruptions(listOperationFields(operation))) {
        if (!validRequest) {
          validRequest = (await ROUTE_CASES[name]?.createRequest?.(fixture)) ?? {};
          eventCount = await countAllEvents(server);
        }
        const { status, body } = await callOperation(
          fixture.founder,
          name,
          replaceField(validRequest, path, value),
        );
        requestCount += 1;

        const isCleanRefusal =
          status >= 400 &&
          status < 500 &&
          body.error?.code &&
          (await countAllEvents(server)) === eventCount;
        if (!isCleanRefusal) validRequest = undefined;
        if (!isCleanRefusal && status >= 300) problems.push({ name, path, value, status });
      }
    }

    expect(problems).toEqual([]);
    expect(requestCount).toBeGreaterThan(1_000);
  },
);

it.each(MUTATION_CASES)(
  "appends one event per applied item and none per rejected one, for corrupted %s",
  async (type, routeCase) => {
    const corruptions = listCorruptions(
      listFieldPaths(MUTATION_SCHEMA_BY_TYPE[type] as JsonSchema, []),
    );
    const request = await routeCase.createRequest!(fixture);
    const [validMutation] = (request.body as { mutations: object[] }).mutations;

    for (let index = 0; index < corruptions.length; index += 100) {
      const mutations = corruptions
        .slice(index, index + 100)
        .map(({ path, value }) =>
          replaceField({ ...validMutation, id: crypto.randomUUID() }, path, value),
        );
      const eventCount = await countAllEvents(server);

      const { status, body } = await callOperation(fixture.founder, MUTATIONS_OPERATION, {
        ...request,
        body: { mutations },
      });

      expect(status).toBe(200);
      const appliedCount = body.results.filter(
        (result: { status: string }) => result.status === "applied",
      ).length;
      expect(await countAllEvents(server)).toBe(eventCount + appliedCount);
    }
  },
);

it.each(["not-a-uuid", "\0", "x".repeat(5_000), "00000000-0000-0000-0000-000000000000"])(
  "refuses path id %# on every route that has one",
  async (id) => {
    for (const name of Object.keys(operations).filter((operationName) =>
      operationName.includes("{id}"),
    )) {
      const { body } = await callOperation(fixture.founder, name, { id });
      expect(["validation_failed", "not_found"], name).toContain(body.error.code);
    }
  },
);

it("refuses an oversized body on every route before any of it is sent", async () => {
  const limitByOperation: Record<string, number> = {
    "POST /studies/{id}/suggestions": MAX_IMPORT_BYTES,
    "POST /studies/{id}/suggestion-imports": MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES,
    "POST /studies/{id}/drawings": MAX_DRAWING_BYTES + MULTIPART_OVERHEAD_BYTES,
    "POST /studies/{id}/photos": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
  };

  for (const [name, { requestBody }] of Object.entries(operations)) {
    if (!requestBody) continue;
    const [method, path = ""] = name.split(" ");
    const { id = "", form } = await ROUTE_CASES[name]!.createRequest!(fixture);
    const headers = {
      authorization: `Bearer ${fixture.founder.token}`,
      "content-type": form ? "multipart/form-data; boundary=x" : "application/json",
      "content-length": (limitByOperation[name] ?? MAX_JSON_BYTES) + 1,
    };
    const request = createHttpRequest(server.url + path.replace("{id}", id), {
      method,
      headers,
      agent: false,
    });
    request.flushHeaders();

    const [response] = (await once(request, "response")) as [IncomingMessage];
    request.on("error", () => undefined).destroy();
    expect(response.statusCode, name).toBe(413);
  }
});

it("leaves every log equal to its tables and files", async () => {
  expect(await verifyAllLogs(server.context)).toEqual([]);
});
