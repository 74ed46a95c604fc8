import { MAX_NODES_PER_STUDY, TEXT_LIMITS } from "@hazroom/domain/limits";
import type { Study } from "@hazroom/domain/schemas/study";
import { object, type AnyObjectSchema } from "yup";
import {
  createOptionalTextSchema,
  createStringSchema,
  createTextSchema,
  getTextError,
  toNullableText,
} from "../../components/form/validation";
import { i18n } from "../../i18n/i18n";

type StudyDetails = Pick<Study, "title" | "facility" | "nodes" | "scope">;

/** `nodes` has one node per line. */
export type StudyFormValues = Record<keyof StudyDetails, string>;

export function createStudyFormSchema(): AnyObjectSchema {
  return object({
    title: createTextSchema(TEXT_LIMITS.studyTitle, i18n.t("study.fields.titleRequired")),
    facility: createOptionalTextSchema(TEXT_LIMITS.short),
    nodes: createStringSchema(getNodesError),
    scope: createOptionalTextSchema(TEXT_LIMITS.long),
  });
}

export function formatStudyForm(study: StudyDetails): StudyFormValues {
  return {
    title: study.title,
    facility: study.facility ?? "",
    nodes: study.nodes.join("\n"),
    scope: study.scope ?? "",
  };
}

export function parseStudyForm(values: StudyFormValues): StudyDetails {
  return {
    title: values.title,
    facility: toNullableText(values.facility),
    nodes: parseNodes(values.nodes),
    scope: toNullableText(values.scope),
  };
}

/** The cells of a row pasted from a spreadsheet are separated by tabs, which become one space. */
function splitLines(text: string): string[] {
  return text.split(/\r\n|[\r\n]/).map((line) => line.replace(/\t+/g, " ").trim());
}

function parseNodes(text: string): string[] {
  return [...new Set(splitLines(text).filter(Boolean))];
}

function getNodesError(text: string): string | null {
  const count = parseNodes(text).length;
  if (count > MAX_NODES_PER_STUDY)
    return i18n.t("study.fields.tooManyNodes", { max: MAX_NODES_PER_STUDY, count });

  for (const [index, line] of splitLines(text).entries()) {
    const error = line && getTextError(line, TEXT_LIMITS.short);
    if (error) return i18n.t("study.fields.invalidNode", { line: index + 1, error });
  }
  return null;
}
