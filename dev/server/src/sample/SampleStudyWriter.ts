import { randomUUID } from "node:crypto";
import { getCalendarDate } from "@hazroom/domain/lateness";
import { createUpdateData } from "@hazroom/domain/mutations/updateData";
import { getAttendanceId, getExpectedRegister } from "@hazroom/domain/register";
import type { StudyChanges } from "@hazroom/domain/schemas/changes";
import type { MutationData, MutationInput } from "@hazroom/domain/schemas/mutation";
import type { Study } from "@hazroom/domain/schemas/study";
import { sendMutations, type ScriptClient } from "../scriptClient";
import { SAMPLE_ACCOUNTS, type SampleAccountKey } from "../testLogins";
import type { SampleQuestion, SampleRecommendation } from "./content";
import type { SampleClock } from "./SampleClock";

export type SampleTeam = {
  clock: SampleClock;
  workspaceId: string;
  users: Record<SampleAccountKey, ScriptClient & { id: string }>;
};

const GUEST = {
  guestName: "Ruth Adeyemi",
  company: "Calder Pumps",
  discipline: "Rotating equipment",
};
const ROLES = [
  ["amara", "chair"],
  ["tomas", "scribe"],
  ["priya", "observer"],
  ["diego", "observer"],
  ["hannah", "observer"],
  ["kenji", "observer"],
] as const;

/** Performs a workshop's actions on one study through the API, as the members of the sample team. */
export class SampleStudyWriter {
  private sessionId: string | null = null;

  private constructor(
    readonly team: SampleTeam,
    readonly study: Study,
  ) {}

  static async createStudy(team: SampleTeam, fields: Partial<Study>): Promise<SampleStudyWriter> {
    return new SampleStudyWriter(
      team,
      await team.users.amara.request("POST", `/workspaces/${team.workspaceId}/studies`, fields),
    );
  }

  async sendMutations(author: SampleAccountKey, ...inputs: MutationInput[]): Promise<void> {
    await sendMutations(this.team.users[author], this.study.id, inputs, this.team.clock.getTime());
    this.team.clock.advanceMinutes(7);
  }

  async startSession(absentee?: SampleAccountKey): Promise<void> {
    const sessionId = (this.sessionId = randomUUID());
    const date = getCalendarDate(this.team.clock.getTime());
    const attendees = [
      ...ROLES.filter(([key]) => key !== absentee).map(([key, role]) => ({
        userId: this.team.users[key].id,
        role,
      })),
      { ...GUEST, role: "observer" as const },
    ];
    await this.sendMutations("amara", { type: "session.start", data: { sessionId, date } });
    await this.sendMutations(
      "amara",
      ...attendees.map((attendee): MutationInput => ({
        type: "attendance.mark",
        data: {
          ...attendee,
          attendanceId: getAttendanceId(sessionId, attendee),
          sessionId,
          present: true,
          expectedValues: null,
        },
      })),
    );
  }

  async closeSession(nodes: string[]): Promise<void> {
    const sessionId = this.sessionId ?? "";
    const { attendances } = await this.fetchChanges();
    const expectedRegister = getExpectedRegister(
      attendances.filter((row) => row.sessionId === sessionId),
    );
    await this.sendMutations("amara", {
      type: "session.close",
      data: { sessionId, expectedRegister, nodes },
    });
  }

  async parkQuestion({ text, raiser, nodeIndex, answer }: SampleQuestion): Promise<void> {
    const { sessionId } = this;
    const questionId = randomUUID();
    const raisedBy =
      sessionId && getAttendanceId(sessionId, { userId: this.team.users[raiser].id });
    await this.sendMutations("tomas", {
      type: "question.park",
      data: {
        questionId,
        text,
        sessionId,
        raisedBy,
        raisedByName: SAMPLE_ACCOUNTS[raiser].displayName,
        node: this.study.nodes[nodeIndex],
      },
    });
    if (answer)
      await this.sendMutations(raiser === "priya" ? "tomas" : "priya", {
        type: "question.answer",
        data: { questionId, answer },
      });
  }

  async addRecommendations(recommendations: SampleRecommendation[]): Promise<void> {
    await this.sendMutations(
      "amara",
      ...recommendations.map(({ text, owner, nodeIndex, dueInDays }): MutationInput => ({
        type: "recommendation.add",
        data: {
          recommendationId: randomUUID(),
          text,
          node: this.study.nodes[nodeIndex],
          ownerId: this.team.users[owner].id,
          dueDate: this.team.clock.getDate(dueInDays),
        },
      })),
    );
  }

  /** Closes, as their owners, those of `recommendations` that have a closing note. */
  async closeRecommendations(recommendations: SampleRecommendation[]): Promise<void> {
    for (const { text, owner, closedNote, outcome = "implemented" } of recommendations) {
      if (closedNote)
        await this.updateRecommendation(owner, text, { status: "closed", outcome, closedNote });
    }
  }

  /** Updates the recommendation whose text starts with `textPrefix`, and returns its id. */
  async updateRecommendation(
    author: SampleAccountKey,
    textPrefix: string,
    changes: MutationData<"recommendation.update">["changes"],
  ): Promise<string> {
    const { recommendations } = await this.fetchChanges();
    const recommendation = recommendations.find(({ text }) => text.startsWith(textPrefix));
    const data = recommendation && createUpdateData(recommendation, changes);
    if (!data) throw new Error(`No recommendation to update has textPrefix "${textPrefix}"`);
    await this.sendMutations(author, { type: "recommendation.update", data });
    return data.targetId;
  }

  private fetchChanges(): Promise<StudyChanges> {
    return this.team.users.amara.request(
      "GET",
      `/studies/${this.study.id}/changes?afterSequence=0`,
    );
  }
}
