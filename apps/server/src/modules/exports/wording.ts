import type { Recommendation } from "@hazroom/domain/schemas/recommendation";

export const STATUS_LABELS = { open: "Open", in_progress: "In progress", closed: "Closed" };

const OUTCOME_LABELS = {
  implemented: "Implemented",
  alternative: "Alternative measure",
  declined: "Declined",
};

export const NOT_STATED_BY_MODEL = "Not stated by the model";

export function formatOutcome({ status, outcome }: Recommendation): string | null {
  if (status !== "closed") return null;
  return outcome ? OUTCOME_LABELS[outcome] : "Outcome not stated";
}

export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString("en")} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** Joins the parts that are present with middle dots. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
