import { Fragment } from "react";
import { KeyboardAvoidingView as WebAvoidingView, ScrollView } from "react-native";
import type { KeyboardAwareScrollView as NativeAwareScrollView } from "react-native-keyboard-controller";
import { nativeLibraries } from "./nativeLibraries";

// A browser moves content clear of its keyboard itself, and sends the library no keyboard event.
const keyboard = nativeLibraries?.keyboard;

export const KeyboardProvider = keyboard?.KeyboardProvider ?? Fragment;

export const KeyboardAvoidingView = keyboard?.KeyboardAvoidingView ?? WebAvoidingView;

export const KeyboardAwareScrollView = (keyboard?.KeyboardAwareScrollView ??
  ScrollView) as typeof NativeAwareScrollView;
