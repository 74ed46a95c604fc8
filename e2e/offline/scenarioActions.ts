import type { Page } from "@playwright/test";
import type { TestApi } from "../support/api";
import { getListRow } from "../workshop/workshopActions";

export const CHAIR_NAME = "Amara Okonkwo";

/** The texts and captions that the study's log holds, oldest first. */
export async function listLoggedTexts(api: TestApi, { chair, study }) {
  const events = await api.listEvents(chair, study.id);
  return events.flatMap(({ payload: { record } }) => record.text ?? record.caption ?? []);
}

export function getQuestionRow(page: Page, text: string) {
  return getListRow(page, "Parked questions", text);
}
