import { randomUUID } from "node:crypto";
import { Command } from "commander";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { getBody } from "../../../test/apiClient";
import {
  addMember,
  createParkMutation,
  createStudyFixture,
  listEvents,
  sendMutations,
} from "../../../test/fixtures";
import { advanceClock } from "../../../test/signIn";
import { useTestServer } from "../../../test/testServer";
import { registerSetPlanCommand } from "../../cli/setPlan";
import { setSubscription } from "./service";

const MINUTES_PER_DAY = 24 * 60;
const PAST_DUE = { plan: "professional", subscriptionStatus: "past_due" } as const;

const server = useTestServer({
  environment: { BILLING_PORTAL_URL: "https://billing.example/portal?locale=en" },
});

it("counts archived studies, and gives the billing page to admins only", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  const member = await addMember(server, workspaceId);
  await getBody(admin.post(`/studies/${study.id}/archive`));
  const path = `/workspaces/${workspaceId}/entitlement`;

  const entitlement = await getBody(admin.get(path));

  expect(entitlement).toEqual({
    plan: "team",
    effectivePlan: "team",
    subscriptionStatus: "active",
    studyLimit: null,
    studyCount: 1,
    canExport: true,
    canInvite: true,
    graceEndsAt: null,
    manageUrl: `https://billing.example/portal?locale=en&workspaceId=${workspaceId}`,
  });
  expect((await member.get(path)).body).toEqual({ ...entitlement, manageUrl: null });
});

it("ends the grace period 14 days after the first of several past_due updates", async () => {
  const { admin, workspaceId } = await createStudyFixture(server);
  const path = `/workspaces/${workspaceId}/entitlement`;
  await setSubscription(server.context, workspaceId, PAST_DUE);
  const events = await listEvents(server, workspaceId);

  advanceClock(server, 13 * MINUTES_PER_DAY);
  await setSubscription(server.context, workspaceId, PAST_DUE);
  expect((await admin.get(path)).body).toMatchObject({
    effectivePlan: "professional",
    studyLimit: 25,
  });

  advanceClock(server, MINUTES_PER_DAY);
  expect((await admin.get(path)).body).toMatchObject({
    plan: "professional",
    effectivePlan: "basic",
    studyLimit: 1,
  });
  expect(events.at(-1)?.payload).toMatchObject({
    actorType: "operator",
    previousValues: { plan: "team" },
  });
  expect(await listEvents(server, workspaceId)).toEqual(events);
});

it("blocks new studies and exports after a lapse, and nothing in an existing study", async () => {
  const { admin, workspaceId, study } = await createStudyFixture(server);
  await setSubscription(server.context, workspaceId, {
    plan: "team",
    subscriptionStatus: "canceled",
  });

  const newStudy = await admin.post(`/workspaces/${workspaceId}/studies`, { title: "Tank farm" });
  const newExport = await admin.post(`/studies/${study.id}/exports`, {});

  expect([newStudy.body.error.code, newExport.body.error.code]).toEqual([
    "study_limit_reached",
    "plan_required",
  ]);
  expect(await sendMutations(admin, study.id, [createParkMutation()])).toMatchObject([
    { status: "applied" },
  ]);
  expect((await admin.get(`/studies/${study.id}/audit-events`)).body.events).toHaveLength(2);
});

describe("admin set-plan", () => {
  async function runSetPlan(...commandArguments: string[]) {
    for (const [name, value] of Object.entries(server.environment)) vi.stubEnv(name, value);
    const log = vi.spyOn(console, "log").mockImplementation(() => {});
    onTestFinished(() => {
      vi.unstubAllEnvs();
      log.mockRestore();
    });
    const program = new Command().exitOverride();
    registerSetPlanCommand(program);
    await program.parseAsync(["set-plan", ...commandArguments], { from: "user" });
  }

  it("sets the plan, and counts the grace period from the given time", async () => {
    const { admin, workspaceId } = await createStudyFixture(server);

    await runSetPlan(
      workspaceId,
      "professional",
      "--status=past_due",
      "--status-changed-at=2020-01-01T01:00:00+01:00",
    );

    expect((await admin.get(`/workspaces/${workspaceId}/entitlement`)).body).toMatchObject({
      plan: "professional",
      graceEndsAt: "2020-01-15T00:00:00.000Z",
    });
  });

  it("refuses a malformed or unknown workspaceId", async () => {
    await expect(runSetPlan("northmere", "team")).rejects.toMatchObject({
      code: "validation_failed",
    });
    await expect(runSetPlan(randomUUID(), "team")).rejects.toMatchObject({ code: "not_found" });
  });
});
