import { DomainError } from "@hazroom/domain/errors";
import { sql } from "kysely";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";

const Health = Type.Object({ service: Type.Literal("hazroom"), status: Type.Literal("ok") });

export function registerHealthRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/health",
    {
      config: { access: "public" },
      logLevel: "warn",
      schema: {
        summary: "Check the server and its database",
        tags: ["Service"],
        response: { 200: Health },
      },
    },
    async (request) => {
      try {
        await sql`SELECT`.execute(context.database);
      } catch (error) {
        request.log.error({ err: error }, "health check failed");
        throw new DomainError("unavailable", "the database is unavailable");
      }
      return { service: "hazroom", status: "ok" } as const;
    },
  );
}
