import { createContext, type RefObject } from "react";

/** False inside a tab or screen that another one covers. */
export const IsScreenVisibleContext = createContext(true);

/** Holds the action that the header's Back button runs in place of leaving the screen. */
export const BackOverrideContext = createContext<RefObject<(() => void) | null> | null>(null);
