import { Fragment } from "react";
import { KeyboardAvoidingView as WebAvoidingView, ScrollView } from "react-native";
import {
  KeyboardAvoidingView as NativeAvoidingView,
  KeyboardAwareScrollView as NativeAwareScrollView,
  KeyboardProvider as NativeProvider,
} from "react-native-keyboard-controller";
import { IS_WEB } from "./platform";

// A browser moves content clear of its keyboard itself. The library receives no keyboard event
// there, but would load Reanimated at start and set up its values at every mount.

export const KeyboardProvider = IS_WEB ? Fragment : NativeProvider;

export const KeyboardAvoidingView = IS_WEB ? WebAvoidingView : NativeAvoidingView;

export const KeyboardAwareScrollView = (
  IS_WEB ? ScrollView : NativeAwareScrollView
) as typeof NativeAwareScrollView;
