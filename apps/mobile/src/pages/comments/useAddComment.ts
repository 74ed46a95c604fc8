import { useDependencies } from "../../hooks/useDependencies";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";

export function useAddComment(studyId: string, targetId: string): (text: string) => Promise<void> {
  const { generateId } = useDependencies();
  const enqueueMutation = useEnqueueMutation(studyId);
  return (text) =>
    enqueueMutation({ type: "comment.add", data: { commentId: generateId(), targetId, text } });
}
