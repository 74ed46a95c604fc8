import { Platform } from "react-native";

/**
 * For a branch that keeps a native-only library from loading. Metro deletes the untaken side of a
 * `Platform.OS` branch, and then evaluates that side's imports at once, for their side effects.
 */
export const IS_WEB = Platform.OS === "web";
