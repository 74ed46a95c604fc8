import type { MutationInput } from "../schemas/mutation";
import { listIdsOfKind } from "./references";

export type Preloads = {
  sessionIds: string[];
  /** Sessions whose every attendance is needed. Only these can change the actor's roles. */
  registerSessionIds: string[];
  attendanceIds: string[];
  questionIds: string[];
  recommendationIds: string[];
  photoIds: string[];
  /** Members of the study's workspace, active or not. */
  userIds: string[];
  /** Ids that the mutations may give to new records. */
  newRecordIds: string[];
};

/** Everything that `applyMutation` can read for `mutations`, besides the actor's own roles. */
export function listPreloads(mutations: readonly MutationInput[]): Preloads {
  return {
    sessionIds: listIdsOfKind(mutations, "session"),
    registerSessionIds: listIdsOfKind(mutations, "register"),
    attendanceIds: listIdsOfKind(mutations, "attendance"),
    questionIds: listIdsOfKind(mutations, "question"),
    recommendationIds: listIdsOfKind(mutations, "recommendation"),
    photoIds: listIdsOfKind(mutations, "photo"),
    userIds: listIdsOfKind(mutations, "user"),
    newRecordIds: listIdsOfKind(mutations, "newRecord"),
  };
}
