import { useRef, useState } from "react";
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from "react-native";
import { HAS_NATIVE_DRIVER } from "./animation";

type SheetDrag = { dragOffset: Animated.Value; dragHandlers: GestureResponderHandlers };

const DISMISS_DISTANCE = 96;

/** Lets a bottom sheet follow a downward drag, and dismisses it past `DISMISS_DISTANCE`. */
export function useSheetDrag(onDismiss: () => void): SheetDrag {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);

  const getDistance = (event: GestureResponderEvent): number =>
    Math.max(0, event.nativeEvent.pageY - startYRef.current);
  const resetOffset = (): void =>
    Animated.spring(dragOffset, {
      toValue: 0,
      bounciness: 0,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();

  return {
    dragOffset,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: (event) => {
        startYRef.current = event.nativeEvent.pageY;
      },
      onResponderMove: (event) => dragOffset.setValue(getDistance(event)),
      onResponderRelease: (event) => {
        resetOffset();
        if (getDistance(event) > DISMISS_DISTANCE) onDismiss();
      },
      onResponderTerminate: resetOffset,
    },
  };
}
