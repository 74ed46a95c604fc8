import { CreateStudyRequest, Study, StudySummary } from "@hazroom/domain/schemas/study";
import Type from "typebox";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getMember } from "../access/requestAccess";
import { createStudy, listStudies, setStudyStatus } from "./service";

const tags = ["Studies"];

export function registerStudyRoutes(server: ApiServer, context: ServerContext): void {
  server.get(
    "/workspaces/:id/studies",
    {
      config: { access: { scope: "workspace", allowApiKey: true } },
      schema: {
        summary: "List a workspace's studies",
        tags,
        params: IdParams,
        response: { 200: Type.Object({ studies: Type.Array(StudySummary) }) },
      },
    },
    async (request) => ({ studies: await listStudies(context, request.params.id) }),
  );

  server.post(
    "/workspaces/:id/studies",
    {
      config: { access: { scope: "workspace" } },
      schema: {
        summary: "Create a study",
        tags,
        params: IdParams,
        body: CreateStudyRequest,
        response: { 200: Study, 201: Study },
      },
    },
    async (request, reply) => {
      const { study, isReplay } = await createStudy(context, getMember(request), request.body);
      return reply.code(isReplay ? 200 : 201).send(study);
    },
  );

  server.post(
    "/studies/:id/archive",
    {
      config: { access: { scope: "study" } },
      schema: { summary: "Archive a study", tags, params: IdParams, response: { 200: Study } },
    },
    (request) => setStudyStatus(context, getMember(request), request.params.id, "archived"),
  );

  server.post(
    "/studies/:id/restore",
    {
      config: { access: { scope: "study" } },
      schema: { summary: "Restore a study", tags, params: IdParams, response: { 200: Study } },
    },
    (request) => setStudyStatus(context, getMember(request), request.params.id, "active"),
  );
}
