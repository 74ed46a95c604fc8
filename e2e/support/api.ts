import { randomUUID } from "node:crypto";
import {
  createScriptClient,
  readSampleAsset,
  sendMutations,
  uploadPhoto,
} from "@hazroom/dev-server/scriptClient";
import { expect } from "@playwright/test";

export type TestApi = ReturnType<typeof createTestApi>;
export type TestUser = Awaited<ReturnType<TestApi["createUser"]>>;

/** Prepares and reads server state through the public API and the development routes. */
export function createTestApi(serverUrl: string) {
  const anonymous = createScriptClient(serverUrl);

  async function waitForMail(email: string, count = 1) {
    const listMessages = async () =>
      (await anonymous.request("GET", `/dev/mail?to=${encodeURIComponent(email)}`)).messages;
    await expect
      .poll(async () => (await listMessages()).length, { intervals: [50] })
      .toBeGreaterThanOrEqual(count);
    return (await listMessages())[0];
  }

  function toTestUser({ token, user }, password: string) {
    const { id, email, displayName } = user;
    return { id, email, displayName, password, token, ...createScriptClient(serverUrl, token) };
  }

  async function createUser({ displayName = "Amara Okonkwo" } = {}) {
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    await anonymous.request("POST", "/auth/magic", { email });
    const [code] = /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/.exec((await waitForMail(email)).text);
    const signInResult = await anonymous.request("POST", "/auth/magic/verify", { email, code });
    const user = toTestUser(signInResult, "correct horse battery");
    await user.request("PATCH", "/me", { displayName });
    await user.request("PUT", "/me/password", { password: user.password });
    return { ...user, displayName };
  }

  function setSubscription(workspaceId: string, subscription) {
    return anonymous.request("PUT", `/dev/workspaces/${workspaceId}/subscription`, subscription);
  }

  return {
    request: anonymous.request,
    /** Waits until `email` has `count` messages, and returns the newest. */
    waitForMail,
    createUser,
    setSubscription,
    sendMutations,

    async signInUser(email: string, password: string) {
      return toTestUser(
        await anonymous.request("POST", "/auth/login", { email, password }),
        password,
      );
    },

    async createWorkspace(
      admin,
      { name = "Northmere Process Safety", plan = "basic", isEngineer = true } = {},
    ) {
      const workspace = await admin.request("POST", "/workspaces", { name, isEngineer });
      if (plan !== "basic")
        await setSubscription(workspace.id, { plan, subscriptionStatus: "active" });
      return { ...workspace, plan };
    },

    async addMember(admin, workspace, { displayName, isEngineer = false, role = "member" }) {
      const user = await createUser({ displayName });
      const invitation = await admin.request("POST", `/workspaces/${workspace.id}/invitations`, {
        email: user.email,
        role,
        isEngineer,
      });
      const membership = await user.request("POST", `/invitations/${invitation.id}/accept`);
      return { ...user, membershipId: membership.id };
    },

    createStudy(user, workspace, fields = {}) {
      return user.request("POST", `/workspaces/${workspace.id}/studies`, {
        title: "Condensate stabiliser revamp",
        facility: "Kestrel Point Gas Terminal",
        nodes: ["Feed drum V-100", "Feed pumps P-101A/B", "Condensate storage T-310"],
        ...fields,
      });
    },

    async addSuggestions(user, studyId: string, partialSuggestions = [{}]) {
      const { suggestions } = await user.request("POST", `/studies/${studyId}/suggestions`, {
        modelName: "Drawing Reader",
        modelVersion: "2.4.1",
        suggestions: partialSuggestions.map((fields) => ({
          kind: "recommendation",
          text: "Add a check valve on the P-101B discharge.",
          drawingRef: "KP-PID-1002 rev C",
          basis: "No check valve is drawn between P-101B and the header.",
          confidence: 0.82,
          ...fields,
        })),
      });
      return suggestions;
    },

    async uploadPhoto(user, studyId: string, fields = {}) {
      return uploadPhoto(user, studyId, await readSampleAsset("pump.jpg"), fields);
    },

    /** Returns every page of `changes`, merged. */
    async getStudy(user, studyId: string) {
      const merged = { sequence: 0, hasMore: true };
      while (merged.hasMore) {
        const page = await user.request(
          "GET",
          `/studies/${studyId}/changes?afterSequence=${merged.sequence}`,
        );
        for (const [key, value] of Object.entries(page)) {
          merged[key] = Array.isArray(value)
            ? [...(merged[key] ?? []), ...value]
            : (value ?? merged[key]);
        }
      }
      return merged;
    },

    /** Returns the study's events, oldest first. */
    async listEvents(user, studyId: string) {
      const events = [];
      for (let hasMore = true; hasMore;) {
        const page = await user.request(
          "GET",
          `/studies/${studyId}/audit-events?afterSequence=${events.length}`,
        );
        events.push(...page.events);
        hasMore = page.hasMore;
      }
      return events;
    },
  };
}
