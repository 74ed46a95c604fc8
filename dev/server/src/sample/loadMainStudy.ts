import type { Drawing } from "@hazroom/domain/schemas/suggestion";
import type { IngestionResult } from "@hazroom/domain/schemas/suggestionRequests";
import { createUploadForm, readSampleAsset, uploadPhoto, type ScriptClient } from "../scriptClient";
import { NODES, PHOTOS, REGIONS, SCOPE } from "./content";
import { QUESTIONS_BY_SESSION } from "./questions";
import { RECOMMENDATIONS } from "./recommendations";
import { SampleStudyWriter, type SampleTeam } from "./SampleStudyWriter";
import { SUGGESTIONS } from "./suggestions";

async function loadSuggestions(
  { team, study }: SampleStudyWriter,
  model: ScriptClient,
): Promise<void> {
  const filename = "KP-PID-1002-rev-C.png";
  const drawingFields = { reference: "KP-PID-1002", revision: "C", title: "Stabiliser feed pumps" };
  const drawing = await model.request<Drawing>(
    "POST",
    `/studies/${study.id}/drawings`,
    createUploadForm(drawingFields, await readSampleAsset(filename), filename),
  );
  const { suggestions } = await model.request<IngestionResult>(
    "POST",
    `/studies/${study.id}/suggestions`,
    {
      modelName: "Sample Drawing Reader",
      modelVersion: "2.4.1",
      suggestions: SUGGESTIONS.map(({ nodeIndex, region, decider, rejectReason, ...fields }) => ({
        ...fields,
        node: NODES[nodeIndex],
        drawingRef: region ? "KP-PID-1002 rev C" : "KP-PID-1005 rev B",
        region: region && REGIONS[region],
      })),
    },
  );

  for (const [index, { decider, rejectReason }] of SUGGESTIONS.entries()) {
    if (!decider) continue;
    team.clock.advanceMinutes(9);
    await team.users[decider].request("POST", `/suggestions/${suggestions[index]?.id}/decide`, {
      decision: rejectReason ? "reject" : "accept",
      reason: rejectReason,
      displayedDrawingId: drawing.id,
    });
  }
}

async function loadPhotos(writer: SampleStudyWriter): Promise<void> {
  const { team, study } = writer;
  for (const [filename, caption, equipmentTag, nodeIndex, author] of PHOTOS) {
    team.clock.advanceMinutes(6);
    const fields = {
      caption,
      equipmentTag,
      node: NODES[nodeIndex],
      takenAt: team.clock.getTime().toISOString(),
    };
    const photo = await uploadPhoto(
      team.users[author],
      study.id,
      await readSampleAsset(filename),
      fields,
    );
    if (equipmentTag === "FV-112")
      await writer.updateRecommendation("hannah", "Lock the FV-112", { photoIds: [photo.id] });
  }
}

async function startReliefValveCheck(writer: SampleStudyWriter): Promise<void> {
  const { users, clock } = writer.team;
  await writer.updateRecommendation("amara", "Verify PSV-204", {
    ownerId: users.priya.id,
    dueDate: clock.getDate(-6),
  });
  const targetId = await writer.updateRecommendation("priya", "Verify PSV-204", {
    status: "in_progress",
  });
  await writer.sendMutations("priya", {
    type: "comment.add",
    data: {
      commentId: crypto.randomUUID(),
      targetId,
      text: "Waiting for the new pump curve from Calder Pumps.",
    },
  });
  await writer.updateRecommendation("amara", "Confirm SIL target", {
    isLopaReferral: true,
    lopaReference: "KP-LOPA-014",
  });
}

/** Loads five closed sessions and an open one. `model` holds the workspace's API key. */
export async function loadMainStudy(team: SampleTeam, model: ScriptClient): Promise<void> {
  team.clock.setTime(-17, "14:20");
  const writer = await SampleStudyWriter.createStudy(team, {
    title: "Condensate stabiliser revamp",
    facility: "Kestrel Point Gas Terminal",
    nodes: [...NODES],
    scope: SCOPE,
  });
  const closedSessions: [
    dayOffset: number,
    startTime: string,
    endTime: string,
    loadRecords: () => Promise<void>,
  ][] = [
    [-16, "09:10", "16:00", () => loadSuggestions(writer, model)],
    [-14, "09:00", "15:15", () => writer.addRecommendations(RECOMMENDATIONS)],
    [-9, "08:55", "12:30", () => startReliefValveCheck(writer)],
    [-7, "09:05", "16:10", () => writer.closeRecommendations(RECOMMENDATIONS)],
    [-2, "09:00", "15:40", () => loadPhotos(writer)],
  ];

  for (const [index, [dayOffset, startTime, endTime, loadRecords]] of closedSessions.entries()) {
    team.clock.setTime(dayOffset, startTime);
    await writer.startSession(index === 3 ? "kenji" : undefined);
    for (const question of QUESTIONS_BY_SESSION[index] ?? []) await writer.parkQuestion(question);
    await loadRecords();
    team.clock.setTime(dayOffset, endTime);
    await writer.closeSession(NODES.slice(index, index + 2));
  }

  team.clock.setMinutesAgo(50);
  await writer.startSession("kenji");
  for (const question of QUESTIONS_BY_SESSION.at(-1) ?? []) await writer.parkQuestion(question);
  await writer.updateRecommendation("hannah", "Lock the FV-112", { status: "in_progress" });
}
