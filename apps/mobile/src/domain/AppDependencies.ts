import type { DateInput } from "./DateInput";
import type { DocumentPicker } from "./DocumentPicker";
import type { DocumentView } from "./DocumentView";
import type { MediaDependencies } from "./MediaDependencies";
import type { SyncDependencies } from "./SyncDependencies";

/** Everything that an entry point passes to the app. */
export type AppDependencies = SyncDependencies &
  MediaDependencies & {
    DateInput: DateInput;
    DocumentView: DocumentView;
    documentPicker: DocumentPicker;
  };
