import { DomainError } from "@hazroom/domain/errors";
import { Timestamp, Uuid } from "@hazroom/domain/schemas/primitives";
import { Plan, SubscriptionStatus } from "@hazroom/domain/schemas/workspace";
import type { ServerContext } from "@hazroom/server/context";
import type { ApiServer } from "@hazroom/server/http/apiServer";
import { IdParams } from "@hazroom/server/http/schemas";
import { setSubscription } from "@hazroom/server/modules/entitlements/service";
import Type from "typebox";
import { renderBillingPage, renderInboxPage } from "./devPages";
import type { MailInbox } from "./mailInbox";
import { loadSampleWorkspace } from "./sample/loadSampleWorkspace";

const config = { access: "public" } as const;

const Subscription = Type.Object({
  plan: Plan,
  subscriptionStatus: SubscriptionStatus,
  statusChangedAt: Type.Optional(Timestamp),
});
const BillingQuery = Type.Object({
  workspaceId: Uuid,
  plan: Type.Optional(Plan),
  subscriptionStatus: Type.Optional(SubscriptionStatus),
});
const MailQuery = Type.Object({ to: Type.Optional(Type.String()) });

export function registerDevRoutes(
  server: ApiServer,
  context: ServerContext,
  inbox: MailInbox,
): void {
  server.get(
    "/dev/mail",
    { config, schema: { hide: true, querystring: MailQuery } },
    (request) => ({
      messages: inbox.listMessages(request.query.to),
    }),
  );

  server.get("/dev/inbox", { config, schema: { hide: true } }, (_request, reply) =>
    reply.type("text/html").send(renderInboxPage(inbox)),
  );

  server.put(
    "/dev/workspaces/:id/subscription",
    { config, schema: { hide: true, params: IdParams, body: Subscription } },
    async (request, reply) => {
      await setSubscription(context, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.get(
    "/dev/billing",
    { config, schema: { hide: true, querystring: BillingQuery } },
    async (request, reply) => {
      const { workspaceId, plan, subscriptionStatus } = request.query;
      if (plan && subscriptionStatus)
        await setSubscription(context, workspaceId, { plan, subscriptionStatus });
      const workspace = await context.database
        .selectFrom("workspaces")
        .selectAll()
        .where("id", "=", workspaceId)
        .executeTakeFirstOrThrow(
          () => new DomainError("not_found", `workspace ${workspaceId} not found`),
        );
      return reply.type("text/html").send(renderBillingPage(workspace));
    },
  );

  server.post(
    "/dev/sample-workspace",
    { config, schema: { hide: true } },
    async (_request, reply) => {
      await loadSampleWorkspace(context);
      return reply.code(204).send();
    },
  );
}

/** In development Expo serves the app from another origin, so mail links and frames must reach it. */
export function linkExpoApp(server: ApiServer, appUrl: string): void {
  server.get("/app/*", { config, schema: { hide: true } }, (request, reply) =>
    reply.redirect(`${appUrl}${request.url}`),
  );
  server.addHook("onSend", (_request, reply, _payload, done) => {
    const policy = String(reply.getHeader("content-security-policy"));
    reply.header(
      "content-security-policy",
      policy.replace("frame-ancestors", `frame-ancestors ${appUrl}`),
    );
    done();
  });
}
