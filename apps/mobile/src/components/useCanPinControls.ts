import { useState } from "react";
import { useLayout } from "../theme/useLayout";

const MIN_HEIGHT_FOR_PINNING = 560;

/** Whether the window is tall enough, at its text size, to pin controls around scrolling content. */
export function useCanPinControls(): boolean {
  const { width, height, fontScale } = useLayout();
  // A browser's keyboard reduces only the height, and must not move the field that has the focus.
  const [size, setSize] = useState({ width, height });
  if (width !== size.width || height > size.height) setSize({ width, height });
  return size.height / fontScale >= MIN_HEIGHT_FOR_PINNING;
}
