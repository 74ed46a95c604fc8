import { subscribe } from "node:diagnostics_channel";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { FastifyInstance, RouteOptions } from "fastify";
import { afterAll } from "vitest";
import { useTestServer } from "../testServer";

export type JsonSchema = {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
};

/** The schemas have the names of the parts of an `OperationRequest`. */
export type RegisteredRoute = {
  isPublished: boolean;
  query?: JsonSchema;
  body?: JsonSchema;
  form?: JsonSchema;
};

function describeRoute({ method, schema = {}, config }: RouteOptions): RegisteredRoute {
  const bodyName = schema.consumes?.includes("multipart/form-data") ? "form" : "body";
  return {
    isPublished: method !== "HEAD" && !schema.hide,
    query: schema.querystring as JsonSchema | undefined,
    [bodyName]: config?.documentedBody ?? schema.body,
  };
}

/**
 * Runs a server with every optional route, and records each route that it or a plugin registers
 * under a name such as `GET /studies/{id}/changes`.
 */
export function useContractServer() {
  const routes: Record<string, RegisteredRoute> = {};
  subscribe("fastify.initialization", (message) => {
    (message as { fastify: FastifyInstance }).fastify.addHook("onRoute", (route) => {
      for (const method of [route.method].flat()) {
        routes[`${method} ${route.url.replace(/:(\w+)/g, "{$1}")}`] = describeRoute(route);
      }
    });
  });

  const webAppDirectory = mkdtempSync(path.join(tmpdir(), "hazroom-test-"));
  writeFileSync(path.join(webAppDirectory, "index.html"), "<!doctype html>");
  afterAll(() => rmSync(webAppDirectory, { recursive: true }));
  const environment = { JOB_CONCURRENCY: "0", WEB_APP_DIRECTORY: webAppDirectory };
  return { server: useTestServer({ environment }), routes };
}
