import { createUpdateData } from "@hazroom/domain/mutations/updateData";
import type { MutationData } from "@hazroom/domain/schemas/mutation";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import { useState } from "react";
import { useSubmitEdit } from "../records/useSubmitEdit";

export type RecommendationChanges = MutationData<"recommendation.update">["changes"];

export type RecommendationSheetProps = { recommendation: Recommendation; onClose: () => void };

type RecommendationEdit = {
  /** The recommendation as it was when the form opened. */
  shown: Recommendation;
  saveChanges: (changes: RecommendationChanges, reason?: string) => Promise<void>;
};

export function useEditRecommendation(recommendation: Recommendation): RecommendationEdit {
  const [shown] = useState(recommendation);
  const submitEdit = useSubmitEdit(shown.studyId);

  return {
    shown,
    async saveChanges(changes, reason) {
      // An outcome is edited only while closed, so the edit conflicts with a reopening.
      const data = createUpdateData(shown, changes, changes.status ? ["status"] : []);
      if (data) await submitEdit({ type: "recommendation.update", data: { ...data, reason } });
    },
  };
}
