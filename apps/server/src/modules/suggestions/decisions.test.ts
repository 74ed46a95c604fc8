import { randomUUID } from "node:crypto";
import { findFlaggedRecommendations } from "@hazroom/domain/suggestions/chains";
import { sql } from "kysely";
import { describe, expect, it } from "vitest";
import { getBody } from "../../../test/apiClient";
import { createApiKey, listEvents } from "../../../test/fixtures";
import {
  acceptSuggestion,
  addSuggestion,
  createReviewFixture,
  postDrawing,
  raiseAgain,
  rejectSuggestion,
} from "../../../test/suggestions/reviewFixtures";
import { useTestServer } from "../../../test/testServer";

const server = useTestServer();

describe("a decision", () => {
  it("records the engineer and the server's time, and opens a recommendation", async () => {
    const { engineer, study, suggestion } = await createReviewFixture(server);
    const decidedAt = new Date(Date.now() + 60_000).toISOString();
    server.setTime(new Date(decidedAt));
    const id = randomUUID();

    const { status, body } = await acceptSuggestion(engineer, suggestion, { id });

    expect(status).toBe(200);
    expect(body).toMatchObject({
      suggestion: {
        state: "accepted",
        decidedBy: engineer.id,
        decidedByName: "Priya Raman",
        decidedAt,
      },
      recommendation: {
        number: 1,
        status: "open",
        text: suggestion.text,
        node: suggestion.node,
        sourceSuggestionId: suggestion.id,
        createdBy: engineer.id,
      },
    });
    expect((await listEvents(server, study.id)).slice(2)).toMatchObject([
      {
        id,
        action: "suggestion.accepted",
        actorId: engineer.id,
        payload: { record: body.suggestion },
      },
      { action: "recommendation.created", payload: { record: body.recommendation } },
    ]);
  });

  it.each(["cause", "consequence", "safeguard"])(
    "makes a %s an accepted item only",
    async (kind) => {
      const { admin, study, listFeedIds, listRecommendations } = await createReviewFixture(server);
      const suggestion = await addSuggestion(admin, study.id, { kind });

      const { body } = await acceptSuggestion(admin, suggestion);

      expect(body.recommendation).toBeNull();
      expect(await listRecommendations()).toEqual([]);
      expect(await listFeedIds()).toEqual([suggestion.id]);
    },
  );

  it("needs a reason to reject", async () => {
    const { admin, suggestion, listNewActions } = await createReviewFixture(server);
    for (const reason of [undefined, null, "", " \n"]) {
      const { body } = await rejectSuggestion(admin, suggestion, { reason });
      expect(body.error).toMatchObject({
        code: "validation_failed",
        details: { issues: [{ path: "reason" }] },
      });
    }

    const { body } = await rejectSuggestion(admin, suggestion, { reason: " Misread drawing " });

    expect(body.suggestion).toMatchObject({ state: "rejected", rejectReason: "Misread drawing" });
    expect(await listNewActions()).toEqual(["suggestion.rejected"]);
  });

  it("gives one winner and 19 conflicts that name the winner among 20 at once", async () => {
    const { admin, engineer, suggestion, listNewActions } = await createReviewFixture(server);

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        index % 2 === 0
          ? acceptSuggestion(admin, suggestion)
          : rejectSuggestion(engineer, suggestion),
      ),
    );

    const winners = responses.filter(({ status }) => status === 200);
    expect(winners).toHaveLength(1);
    const { decidedByName, decidedAt, state } = winners[0]!.body.suggestion;
    const error = { code: "already_decided", details: { decidedByName, decidedAt, state } };
    expect(responses.filter(({ status }) => status === 409)).toMatchObject(
      Array(19).fill({ body: { error } }),
    );
    expect((await listNewActions()).filter((action) => action.startsWith("suggestion."))).toEqual([
      `suggestion.${state}`,
    ]);
  });

  it("answers a replay alike, even after the flag is removed and the study archived", async () => {
    const { admin, engineer, study, suggestion, listRecommendations } =
      await createReviewFixture(server);
    const id = randomUUID();
    const firstBody = await getBody(acceptSuggestion(engineer, suggestion, { id }));
    await getBody(admin.patch(`/memberships/${engineer.membershipId}`, { isEngineer: false }));
    await getBody(admin.post(`/studies/${study.id}/archive`));

    expect(await acceptSuggestion(engineer, suggestion, { id })).toMatchObject({
      status: 200,
      body: firstBody,
    });
    expect(await listRecommendations()).toHaveLength(1);
  });

  it("refuses its id for another decision, engineer or suggestion", async () => {
    const { admin, engineer, study, suggestion } = await createReviewFixture(server);
    const other = await addSuggestion(admin, study.id, { text: "Another" });
    const id = randomUUID();
    await getBody(acceptSuggestion(admin, suggestion, { id }));

    const responses = [
      await rejectSuggestion(admin, suggestion, { id }),
      await acceptSuggestion(engineer, suggestion, { id }),
      await acceptSuggestion(admin, other, { id }),
    ];

    expect(responses.map(({ body }) => body.error.code)).toEqual(Array(3).fill("id_conflict"));
  });

  it("records the drawing shown, and refuses another revision", async () => {
    const { admin, study, suggestion } = await createReviewFixture(server);
    const [revisionC, revisionD] = await Promise.all(
      ["C", "D"].map((revision) => getBody(postDrawing(admin, study.id, { revision }))),
    );
    for (const displayedDrawingId of [revisionD.id, randomUUID()]) {
      expect((await acceptSuggestion(admin, suggestion, { displayedDrawingId })).status).toBe(400);
    }

    const { body } = await acceptSuggestion(admin, suggestion, {
      displayedDrawingId: revisionC.id,
    });

    expect(body.suggestion.displayedDrawingId).toBe(revisionC.id);
  });

  it("is refused in an archived study", async () => {
    const { admin, study, suggestion } = await createReviewFixture(server);
    await getBody(admin.post(`/studies/${study.id}/archive`));
    expect((await acceptSuggestion(admin, suggestion)).body.error.code).toBe("study_archived");
  });

  it("cannot be changed or deleted by SQL", async () => {
    const { admin, suggestion, listSuggestions } = await createReviewFixture(server);
    const decided = (await getBody(rejectSuggestion(admin, suggestion))).suggestion;

    for (const statement of [
      sql`UPDATE suggestions SET state = 'accepted' WHERE id = ${suggestion.id}`,
      sql`DELETE FROM suggestions WHERE id = ${suggestion.id}`,
      sql`TRUNCATE suggestions CASCADE`,
    ]) {
      await expect(statement.execute(server.context.database)).rejects.toThrow(/suggestions/);
    }
    expect(await listSuggestions()).toEqual([decided]);
  });
});

describe("raising a suggestion again", () => {
  it("copies it word for word, once, and keeps the first decision", async () => {
    const { admin, engineer, suggestion, listSuggestions } = await createReviewFixture(server);
    expect((await raiseAgain(admin, suggestion)).status).toBe(400);
    const rejected = (await getBody(rejectSuggestion(admin, suggestion))).suggestion;
    expect((await raiseAgain(admin, suggestion, { reason: " " })).status).toBe(400);
    const id = randomUUID();

    const { status, body } = await raiseAgain(engineer, suggestion, { id, reason: "New data" });

    expect(status).toBe(201);
    expect(body).toEqual({
      ...suggestion,
      id,
      number: 2,
      lastSequence: 4,
      supersedesId: suggestion.id,
      supersedeReason: "New data",
    });
    expect(await raiseAgain(engineer, suggestion, { id })).toMatchObject({ status: 200, body });
    expect((await raiseAgain(admin, suggestion)).body.error.code).toBe("already_superseded");
    expect(await listSuggestions()).toEqual(expect.arrayContaining([rejected, body]));
  });

  it("gives a chain one recommendation, which a later rejection flags", async () => {
    const fixture = await createReviewFixture(server);
    const { admin, engineer, suggestion: first, listFeedIds } = fixture;
    const listFlaggedIds = async (): Promise<string[]> => [
      ...findFlaggedRecommendations(
        await fixture.listRecommendations(),
        await fixture.listSuggestions(),
      ).keys(),
    ];
    const { recommendation } = await getBody(acceptSuggestion(admin, first));

    const second = await getBody(raiseAgain(admin, first));
    expect([await listFeedIds(), await listFlaggedIds()]).toEqual([[first.id], []]);

    await getBody(rejectSuggestion(engineer, second));
    expect([await listFeedIds(), await listFlaggedIds()]).toEqual([[], [recommendation.id]]);

    const third = await getBody(raiseAgain(admin, second));
    expect((await acceptSuggestion(engineer, third)).body.recommendation).toEqual(recommendation);
    expect([await listFeedIds(), await listFlaggedIds()]).toEqual([[third.id], []]);
    expect(await fixture.listRecommendations()).toEqual([recommendation]);
  });
});

it("changes the feed's ETag only when its items change", async () => {
  const { admin, workspaceId, study, suggestion } = await createReviewFixture(server);
  const apiKey = await createApiKey(server, admin, workspaceId);
  const path = `/studies/${study.id}/accepted-items`;
  await getBody(acceptSuggestion(admin, suggestion));
  const headers = { "if-none-match": (await apiKey.get(path)).headers.get("etag")! };

  const copy = await getBody(raiseAgain(admin, suggestion));
  expect((await apiKey.get(path, headers)).status).toBe(304);

  await getBody(rejectSuggestion(admin, copy));
  expect(await apiKey.get(path, headers)).toMatchObject({ status: 200, body: { items: [] } });
});
