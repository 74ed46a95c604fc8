import { randomUUID } from "node:crypto";
import { addDrawing, decideByApi } from "../suggestions/reviewActions";
import type { TestApi } from "../support/api";
import {
  createQuestionMutation,
  createRecommendationMutation,
  createSessionMutations,
} from "../workshop/workshopActions";
import { LONG_NAMES } from "./longNames";

const { node, note, company, discipline, deviation } = LONG_NAMES;

/** Creates a workspace with three members and one empty study. */
export async function createLongNameWorkspace(api: TestApi) {
  const chair = await api.createUser({ displayName: LONG_NAMES.chair });
  const workspace = await api.createWorkspace(chair, { name: company, plan: "professional" });
  const [engineer, member] = await Promise.all([
    api.addMember(chair, workspace, { displayName: LONG_NAMES.engineer, isEngineer: true }),
    api.addMember(chair, workspace, { displayName: LONG_NAMES.member }),
  ]);
  const study = await api.createStudy(chair, workspace, {
    title: LONG_NAMES.study,
    facility: LONG_NAMES.facility,
    nodes: [node, "Closed drains"],
  });
  return { chair, engineer, member, workspace, study, studyPath: `studies/${study.id}` };
}

export type LongNameWorkspace = Awaited<ReturnType<typeof createLongNameWorkspace>>;

/** Adds a record of each kind in each state to the study, and returns their links. */
export async function addLongNameRecords(api: TestApi, workspace: LongNameWorkspace) {
  const { chair, engineer, study, studyPath } = workspace;
  const photoFields = { caption: LONG_NAMES.caption, node, equipmentTag: "P-101B" };
  const photo = await api.uploadPhoto(chair, study.id, photoFields);
  await api.uploadPhoto(engineer, study.id, photoFields);

  const attendees = [
    { userId: chair.id, role: "chair", company, discipline },
    { userId: engineer.id, role: "scribe", note: "Morning only, by video" },
    { guestName: LONG_NAMES.guest, company, discipline },
  ];
  const today = new Date().toISOString().slice(0, 10);
  const [closedSession, canceledSession, openSession] = [attendees, [], attendees].map((list) =>
    createSessionMutations(list, today),
  );
  const [openQuestion, answeredQuestion] = [openSession, closedSession].map(({ sessionId }) =>
    createQuestionMutation(LONG_NAMES.question, {
      raisedByName: LONG_NAMES.guest,
      node,
      sessionId,
    }),
  );
  const [lateRecommendation, closedRecommendation] = [
    { ownerId: chair.id, sourceQuestionId: answeredQuestion.data.questionId },
    { ownerName: company },
  ].map((fields) =>
    createRecommendationMutation(LONG_NAMES.recommendation, {
      node,
      dueDate: "2025-09-30",
      ...fields,
    }),
  );
  const { questionId } = answeredQuestion.data;
  await api.sendMutations(chair, study.id, [
    ...closedSession.mutations,
    { type: "session.close", data: { ...closedSession.closeMutation.data, nodes: [node] } },
    ...canceledSession.mutations,
    { type: "session.cancel", data: { sessionId: canceledSession.sessionId, reason: note } },
    ...openSession.mutations,
    openQuestion,
    answeredQuestion,
    { type: "question.answer", data: { questionId, answer: note } },
    { type: "comment.add", data: { commentId: randomUUID(), targetId: questionId, text: note } },
    lateRecommendation,
    closedRecommendation,
    createRecommendationMutation(LONG_NAMES.recommendation, { ownerId: engineer.id }),
    {
      type: "recommendation.update",
      data: {
        targetId: closedRecommendation.data.recommendationId,
        changes: {
          status: "closed",
          outcome: "alternative",
          closedNote: note,
          photoIds: [photo.id],
          isLopaReferral: true,
        },
        expectedValues: {
          status: "open",
          outcome: null,
          closedNote: null,
          photoIds: [],
          isLopaReferral: false,
        },
      },
    },
  ]);

  return {
    openSession: `${studyPath}/sessions/${openSession.sessionId}`,
    closedSession: `${studyPath}/sessions/${closedSession.sessionId}`,
    canceledSession: `${studyPath}/sessions/${canceledSession.sessionId}`,
    openQuestion: `${studyPath}/parked/${openQuestion.data.questionId}`,
    answeredQuestion: `${studyPath}/parked/${questionId}`,
    lateRecommendation: `${studyPath}/recommendations/${lateRecommendation.data.recommendationId}`,
    closedRecommendation: `${studyPath}/recommendations/${closedRecommendation.data.recommendationId}`,
    photo: `${studyPath}/photos/${photo.id}`,
  };
}

/** Adds a drawing, two pending suggestions and a rejected one, and returns their links. */
export async function addLongNameSuggestions({
  chair,
  engineer,
  study,
  studyPath,
}: LongNameWorkspace) {
  await addDrawing(chair, study.id, "C");
  const { suggestions } = await chair.request("POST", `/studies/${study.id}/suggestions`, {
    modelName: LONG_NAMES.model,
    modelVersion: "2.4.1",
    suggestions: ["recommendation", "consequence", "recommendation"].map((kind, index) => ({
      kind,
      node,
      deviation,
      text: LONG_NAMES.suggestion + " Urgent.".repeat(index / 2),
      drawingRef: "KP-PID-1002 rev C",
      basis: note,
      confidence: 0.82,
      region: { x: 0.31, y: 0.51, width: 0.29, height: 0.24 },
    })),
  });
  await decideByApi(engineer, suggestions[2], note);
  const [pending, , rejected] = suggestions.map(({ id }) => `${studyPath}/suggestions/${id}`);
  return { pending, rejected };
}
