import { MUTATION_SCHEMA_BY_TYPE } from "@hazroom/domain/schemas/mutation";
import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";
import { verifyAllLogs } from "../verifyAllLogs";
import { createAccessFixture, type AccessFixture } from "./accessFixture";
import { BOUNDARY_VALUES, hostileValues } from "./hostileValues";
import { MUTATION_CASES, MUTATIONS_OPERATION } from "./mutationCases";
import { callOperation, countAllEvents } from "./operations";
import { useContractServer, type JsonSchema, type RegisteredRoute } from "./registeredRoutes";
import { ROUTE_CASES } from "./routeCases";

const SEED = Number(process.env.FUZZ_SEED ?? 8);
const RANDOM_VALUES_PER_FIELD = Number(process.env.FUZZ_VALUE_COUNT ?? 3);

const { server, routes } = useContractServer();
let fixture: AccessFixture;
beforeAll(async () => void (fixture = await createAccessFixture(server)));

/** A HEAD route shares its GET route's schemas and handler, and its response has no error code. */
const listOperationNames = () => Object.keys(routes).filter((name) => !name.startsWith("HEAD "));

type FieldPath = (string | number)[];

function listFieldPaths(schema: JsonSchema, path: FieldPath): FieldPath[] {
  const children: [string | number, JsonSchema][] = (schema.anyOf?.slice(0, 1) ?? [schema]).flatMap(
    ({ items, properties = {} }): [string | number, JsonSchema][] =>
      items ? [[0, items]] : Object.entries(properties),
  );
  return [path, ...children.flatMap(([key, child]) => listFieldPaths(child, [...path, key]))];
}

function listOperationFields({ query = {}, body, form = {} }: RegisteredRoute): FieldPath[] {
  return [
    ...listFieldPaths(query, ["query"]).slice(1),
    ...(body ? listFieldPaths(body, ["body"]) : []),
    ...listFieldPaths(form, ["form"]).slice(1),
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
    for (const name of listOperationNames()) {
      let validRequest;
      let eventCount = 0;
      for (const { path, value } of listCorruptions(listOperationFields(routes[name]!))) {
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
    for (const name of listOperationNames().filter((operationName) =>
      operationName.includes("{id}"),
    )) {
      const { body } = await callOperation(fixture.founder, name, { id });
      expect(["validation_failed", "not_found"], name).toContain(body.error.code);
    }
  },
);

it.each(["\0.js", "../package.json", "%.js", `${"x".repeat(5_000)}.js`, "index.html/a.js"])(
  "refuses wildcard path %# on every route that has one",
  async (id) => {
    for (const name of listOperationNames().filter((name) => name.endsWith("*"))) {
      const { status } = await callOperation(fixture.founder, name, { id });
      expect([400, 404], name).toContain(status);
    }
  },
);

it("leaves every log equal to its tables and files", async () => {
  expect(await verifyAllLogs(server.context)).toEqual([]);
});
