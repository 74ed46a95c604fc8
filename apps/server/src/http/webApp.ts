import path from "node:path";
import fastifyStatic from "@fastify/static";
import type { ApiServer } from "./apiServer";

/** Metro puts a content hash in the name of every file under these directories. */
const IMMUTABLE_PATH = /^(_expo\/static|assets)\//;
const PUBLIC_ROUTE = { config: { access: "public" }, schema: { hide: true } } as const;

/** Serves the browser build under `/app/`. A path without a file extension is a route of the app. */
export async function registerWebApp(server: ApiServer, directory: string): Promise<void> {
  await server.register(async (scope) => {
    await scope.register(fastifyStatic, { root: directory, serve: false, preCompressed: true });

    for (const url of ["/", "/app"]) {
      scope.get(url, PUBLIC_ROUTE, (_request, reply) => reply.redirect("/app/"));
    }
    scope.get<{ Params: { "*": string } }>("/app/*", PUBLIC_ROUTE, (request, reply) => {
      const filePath = request.params["*"];
      if (path.extname(filePath) === "") return reply.sendFile("index.html");
      const isImmutable = IMMUTABLE_PATH.test(filePath);
      return reply.sendFile(filePath, isImmutable ? { immutable: true, maxAge: "1y" } : {});
    });
  });
}
