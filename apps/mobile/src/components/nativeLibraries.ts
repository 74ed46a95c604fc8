import { Platform } from "react-native";
import type * as GestureHandler from "react-native-gesture-handler";
import type * as KeyboardController from "react-native-keyboard-controller";
import type * as Reanimated from "react-native-reanimated";

/* eslint-disable @typescript-eslint/no-require-imports -- Metro bundles an `import` for every
   platform, but a `require` only where its `Platform.OS` branch is taken. */

/** The libraries that iOS and Android need at start. Null in a browser, where they are 1.1 MB. */
export const nativeLibraries =
  Platform.OS === "web"
    ? null
    : {
        gestureHandler: require("react-native-gesture-handler") as typeof GestureHandler,
        keyboard: require("react-native-keyboard-controller") as typeof KeyboardController,
        reanimated: require("react-native-reanimated") as typeof Reanimated,
      };
