import { useEffect, useRef, useState } from "react";
import { playSuccessHaptic } from "../../../components/haptics";
import { showErrorToast } from "../../../components/toast";
import { useAppSelector } from "../../../redux/hooks";
import { toPhotoDetails, type PhotoFormValues } from "../photoDetails";
import { DRAFT_KEYS, type PhotoDraft } from "./photoDrafts";
import { discardPhotoDraft, savePhotoDraft } from "./resolveDraft";
import { useCaptureServices } from "./useCaptureServices";

export type SaveMode = "single" | "all" | "takeAnother";

export type DraftActionOptions = {
  /** The draft on screen. */
  draft: PhotoDraft;
  laterDrafts: readonly PhotoDraft[];
  /** Called when the user starts to save or discard a draft. */
  onResolve: () => void;
  onTakePhoto: (replacedDraft?: PhotoDraft) => void;
};

type DraftActions = {
  initialValues: PhotoFormValues;
  /** True while saving, and briefly afterwards. */
  isBusy: boolean;
  /** Chooses what the form's next submission does. */
  setSaveMode: (mode: SaveMode) => void;
  saveValues: (values: PhotoFormValues) => Promise<void>;
  discardDrafts: (drafts: readonly PhotoDraft[]) => Promise<void>;
};

/** The second tap of a double tap must not save the next draft unseen. */
const DOUBLE_TAP_INTERVAL_MS = 350;

export function useDraftActions(options: DraftActionOptions, workspaceId: string): DraftActions {
  const { draft, laterDrafts, onResolve, onTakePhoto } = options;
  const services = useCaptureServices();
  const saveModeRef = useRef<SaveMode>("single");
  const [saveState, setSaveState] = useState<"idle" | "saving" | "settled">("idle");
  const lastNode = useAppSelector(
    ({ drafts }) => (drafts[DRAFT_KEYS.lastNode(draft.studyId)] ?? null) as string | null,
  );

  useEffect(() => {
    if (saveState !== "settled") return;
    const timer = setTimeout(() => setSaveState("idle"), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [saveState]);

  async function saveLaterDrafts(node: string | null): Promise<void> {
    const details = { workspaceId, node, caption: null, equipmentTag: null };
    for (const laterDraft of laterDrafts) await savePhotoDraft(services, laterDraft, details);
  }

  async function saveValues(values: PhotoFormValues): Promise<void> {
    const saveMode = saveModeRef.current;
    const details = { ...toPhotoDetails(values), workspaceId };
    onResolve();
    setSaveState("saving");
    try {
      await savePhotoDraft(services, draft, details);
      // The submitted form has gone with its draft, so it cannot show a later failure.
      if (saveMode === "all") await saveLaterDrafts(details.node).catch(showErrorToast);
    } finally {
      setSaveState("settled");
    }
    playSuccessHaptic();
    if (saveMode === "takeAnother") onTakePhoto();
  }

  async function discardDrafts(drafts: readonly PhotoDraft[]): Promise<void> {
    onResolve();
    await Promise.all(drafts.map((discardedDraft) => discardPhotoDraft(services, discardedDraft)));
  }

  return {
    initialValues: { caption: "", node: lastNode, equipmentTag: "" },
    isBusy: saveState !== "idle",
    setSaveMode: (mode) => (saveModeRef.current = mode),
    saveValues,
    discardDrafts,
  };
}
