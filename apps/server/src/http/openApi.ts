import swagger from "@fastify/swagger";
import type { TSchema } from "typebox";
import type { ApiServer } from "./apiServer";
import { ErrorResponse } from "./schemas";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Published in place of `schema.body`, for a route whose service validates further. */
    documentedBody?: TSchema;
  }
}

/** Publishes the routes registered after this call at `GET /openapi.json`. */
export async function registerOpenApi(server: ApiServer, publicUrl: string): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Hazroom API", version: "1.1.0" },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: {
          bearerToken: { type: "http", scheme: "bearer", description: "A user token or API key" },
        },
      },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        body: route.config?.documentedBody ?? schema?.body,
        security: route.config?.access === "public" ? [] : [{ bearerToken: [] }],
        response: { ...(schema?.response as object), default: ErrorResponse },
      },
    }),
  });

  server.get(
    "/openapi.json",
    { config: { access: "public" }, schema: { summary: "Get this document", tags: ["Service"] } },
    () => server.swagger(),
  );
}
