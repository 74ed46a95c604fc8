import Type, { type Static } from "typebox";
import { Discrepancy, SignOff } from "./audit";
import { Comment } from "./comment";
import { Photo } from "./photo";
import { Nullable } from "./primitives";
import { ParkedQuestion } from "./question";
import { Recommendation } from "./recommendation";
import { Attendance, Session } from "./session";
import { Study } from "./study";
import { Drawing, Suggestion } from "./suggestion";

const StudyCollections = Type.Object({
  sessions: Type.Array(Session),
  attendances: Type.Array(Attendance),
  questions: Type.Array(ParkedQuestion),
  suggestions: Type.Array(Suggestion),
  drawings: Type.Array(Drawing),
  recommendations: Type.Array(Recommendation),
  photos: Type.Array(Photo),
  comments: Type.Array(Comment),
  signOffs: Type.Array(SignOff),
  discrepancies: Type.Array(Discrepancy),
});
export type StudyCollections = Static<typeof StudyCollections>;

/** Every record of one study at log size `sequence`. The collections have no defined order. */
export type StudySnapshot = StudyCollections & { study: Study; sequence: number };

/** One page of `GET /studies/:id/changes`. `study` is null when it did not change in the page. */
export const StudyChanges = Type.Object({
  sequence: Type.Integer(),
  hasMore: Type.Boolean(),
  study: Nullable(Study),
  ...StudyCollections.properties,
  checkpoint: Type.String(),
  consistencyProof: Nullable(Type.Array(Type.String())),
});
export type StudyChanges = Static<typeof StudyChanges>;
