import { createStyles } from "../theme/createStyles";
import { LARGE_TOUCH_TARGET, RADIUS } from "../theme/metrics";

/** The frame that makes a picker look like a text field. */
export const useInputFrameStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: LARGE_TOUCH_TARGET,
    paddingHorizontal: 15,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  invalid: { borderWidth: 2, paddingHorizontal: 14, borderColor: colors.error },
  readOnly: { borderColor: colors.surfaceVariant },
}));
