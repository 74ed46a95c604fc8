import type { AppDependencies } from "../domain/AppDependencies";
import type { MediaDependencies } from "../domain/MediaDependencies";

/** The dependencies that have one adapter for iOS and Android and another for a browser. */
export type PlatformAdapters = MediaDependencies &
  Pick<
    AppDependencies,
    | "storage"
    | "tokenStore"
    | "lockManager"
    | "tabChannel"
    | "DateInput"
    | "DocumentView"
    | "documentPicker"
  >;
