import { SignOff } from "@hazroom/domain/schemas/audit";
import { SignOffRequest } from "@hazroom/domain/schemas/auditEvent";
import type { ServerContext } from "../../context";
import type { ApiServer } from "../../http/apiServer";
import { IdParams } from "../../http/schemas";
import { getMember } from "../access/requestAccess";
import { signOffStudy } from "./service";

export function registerSignOffRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    "/studies/:id/sign-offs",
    {
      config: { access: { scope: "study" } },
      schema: {
        summary: "Sign off a study",
        description: "`study_changed` if its content has changed since `signedSequence`.",
        tags: ["Audit trail"],
        params: IdParams,
        body: SignOffRequest,
        response: { 200: SignOff, 201: SignOff },
      },
    },
    async (request, reply) => {
      const { params, body } = request;
      const result = await signOffStudy(context, getMember(request), params.id, body);
      return reply.code(result.isReplay ? 200 : 201).send(result.signOff);
    },
  );
}
