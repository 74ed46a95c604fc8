import { isRecommendationLate } from "@hazroom/domain/lateness";
import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import { buildAppUrl } from "../../infrastructure/mail/appUrl";
import type { Mail } from "../../infrastructure/mail/mailLayout";
import type { MailedRecommendation } from "./repository";

type MailOptions = { publicUrl: string; today: string };
type RecommendationList = readonly [MailedRecommendation, ...MailedRecommendation[]];

const MAX_LISTED_RECOMMENDATIONS = 30;
const DATE_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" });

function formatCount({ length }: RecommendationList): string {
  return length === 1 ? "1 recommendation" : `${length} recommendations`;
}

function describeDueDate(recommendation: MailedRecommendation, today: string): string {
  if (recommendation.dueDate === null) return "No due date yet";
  const date = DATE_FORMAT.format(new Date(recommendation.dueDate));
  return isRecommendationLate(recommendation, today) ? `Late: was due ${date}` : `Due ${date}`;
}

function buildListFields(
  recommendations: RecommendationList,
  introduction: string,
  { publicUrl, today }: MailOptions,
): Omit<Mail, "subject" | "heading"> {
  const paragraphs = [introduction];
  if (recommendations.length > MAX_LISTED_RECOMMENDATIONS) {
    paragraphs.push(`These are the ${MAX_LISTED_RECOMMENDATIONS} that are due first.`);
  }
  return {
    to: recommendations[0].ownerEmail,
    paragraphs,
    items: recommendations.slice(0, MAX_LISTED_RECOMMENDATIONS).map((recommendation) => {
      const { id, studyId, studyTitle, number } = recommendation;
      return {
        title: `${formatRecordLabel("recommendation", number)} · ${studyTitle}`,
        detail: describeDueDate(recommendation, today),
        url: buildAppUrl(publicUrl, `studies/${studyId}/recommendations/${id}`),
      };
    }),
    action: {
      label: "Open my recommendations",
      url: buildAppUrl(publicUrl, "recommendations/mine"),
    },
    footnote:
      "The wording of a recommendation is never sent by email. You can turn this mail off in Settings.",
  };
}

/** `recommendations` share one owner and one study. */
export function buildAssignmentMail(
  recommendations: RecommendationList,
  options: MailOptions,
): Mail {
  const { studyTitle } = recommendations[0];
  const heading = `${formatCount(recommendations)} assigned to you`;
  const introduction = `The team of ${studyTitle} has named you as owner. In Hazroom you can read what is asked, note your progress and close it.`;
  return {
    subject: `${heading} in ${studyTitle}`,
    heading,
    ...buildListFields(recommendations, introduction, options),
  };
}

/** `recommendations` share one owner. */
export function buildDueListMail(recommendations: RecommendationList, options: MailOptions): Mail {
  const lateCount = recommendations.filter((item) =>
    isRecommendationLate(item, options.today),
  ).length;
  const introduction = `You own ${formatCount(recommendations)}, late or due in the next two weeks.`;
  return {
    subject: `${formatCount(recommendations)} due${lateCount > 0 ? `, ${lateCount} late` : ""}`,
    heading: "Your weekly list",
    ...buildListFields(recommendations, introduction, options),
  };
}
