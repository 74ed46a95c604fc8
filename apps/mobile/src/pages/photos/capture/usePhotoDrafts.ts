import { shallowEqual } from "react-redux";
import { useAppSelector } from "../../../redux/hooks";
import { listPhotoDrafts, type PhotoDraft } from "./photoDrafts";

export function usePhotoDrafts(studyIds: readonly string[]): PhotoDraft[] {
  return useAppSelector(
    (state) => listPhotoDrafts(state.drafts).filter(({ studyId }) => studyIds.includes(studyId)),
    shallowEqual,
  );
}
