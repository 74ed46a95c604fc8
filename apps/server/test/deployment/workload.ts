import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { createApiClient } from "../apiClient";
import { createParkMutation } from "../fixtures";
import { createJpeg, createPhotoForm } from "../photoFixtures";
import { createClosedSessionMutations } from "../registerFixtures";
import { SAMPLE_SUGGESTIONS } from "../suggestions/importSamples";
import { MODEL } from "../suggestions/reviewFixtures";

const RETRY_DELAY_MS = 50;
const ITERATION_DELAY_MS = 20;

type WorkloadOptions = {
  token: string;
  workspaceId: string;
  studyIds: string[];
  serverUrls: string[];
};

/**
 * Runs one client for each entry of `studyIds`. Like a device, a client sends each request again,
 * with the same id, until a server acknowledges it. `serverUrls` may change meanwhile.
 */
export function startWorkload({ token, workspaceId, studyIds, serverUrls }: WorkloadOptions) {
  const result = {
    acknowledgedIds: [] as string[],
    /** The number of events that the acknowledged requests must have appended. */
    expectedEventCount: 0,
    invitedEmails: [] as string[],
    unexpectedResponses: [] as object[],
    retryCount: 0,
    unavailablePhotoCount: 0,
  };
  let requestCount = 0;
  let isRunning = true;

  async function postUntilAcknowledged(
    path: string,
    body: unknown,
    ids: string[],
    eventCount = ids.length,
  ) {
    for (;;) {
      const serverUrl = serverUrls[requestCount++ % serverUrls.length]!;
      const response = await createApiClient(serverUrl, token)
        .post(path, body)
        .catch(() => null);
      if (response && response.status !== 503) {
        const hasRejection = JSON.stringify(response.body).includes('"error"');
        if (hasRejection) result.unexpectedResponses.push({ path, body: response.body });
        if (response.status < 500) {
          result.acknowledgedIds.push(...ids);
          result.expectedEventCount += eventCount;
          return response.body;
        }
      }
      if (response && path.endsWith("/photos")) result.unavailablePhotoCount += 1;
      result.retryCount += 1;
      await delay(RETRY_DELAY_MS);
    }
  }

  function postWithId(path: string, fields: object, eventCount = 1) {
    const id = randomUUID();
    return postUntilAcknowledged(path, { id, ...fields }, [id], eventCount);
  }

  async function runIteration(studyId: string): Promise<void> {
    const studyPath = `/studies/${studyId}`;
    const mutations = [...createClosedSessionMutations(), createParkMutation()];
    await postUntilAcknowledged(
      `${studyPath}/mutations`,
      { mutations },
      mutations.map(({ id }) => id),
    );

    const photoId = randomUUID();
    await postUntilAcknowledged(
      `${studyPath}/photos`,
      createPhotoForm(await createJpeg(32, 32), { id: photoId }),
      [photoId],
    );

    // A repeated submission is counted as a duplicate and returns no suggestion.
    const submission = {
      ...MODEL,
      suggestions: [{ ...SAMPLE_SUGGESTIONS[0], text: randomUUID() }],
    };
    const { suggestions = [] } = await postUntilAcknowledged(
      `${studyPath}/suggestions`,
      submission,
      [],
      1,
    );
    for (const { id } of suggestions)
      await postWithId(`/suggestions/${id}/decide`, { decision: "accept" }, 2);
  }

  const clients = studyIds.map(async (studyId) => {
    while (isRunning) {
      await runIteration(studyId);
      await delay(ITERATION_DELAY_MS);
    }
  });

  return {
    result,
    async sendInvitation(): Promise<void> {
      const email = `${randomUUID()}@example.com`;
      await postWithId(`/workspaces/${workspaceId}/invitations`, {
        email,
        role: "member",
        isEngineer: false,
      });
      result.invitedEmails.push(email);
    },
    /** An export has one event for its request and one for its end. */
    requestExport: () => postWithId(`/studies/${studyIds[0]}/exports`, { format: "bundle" }, 2),
    async stop(): Promise<void> {
      isRunning = false;
      await Promise.all(clients);
    },
  };
}
