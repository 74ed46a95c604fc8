export const RADIUS = { icon: 12, photo: 14, control: 16, card: 22, sheet: 24, full: 999 } as const;

export const TOUCH_TARGET = 48;
/** The height of decisions, form submission and inputs. */
export const LARGE_TOUCH_TARGET = 56;

export const TAB_BAR_HEIGHT = 62;
export const TAB_BAR_MARGIN = 16;
export const PANE_GAP = 16;
export const MAX_SINGLE_PANE_WIDTH = 720;

/** Text follows the system's size setting up to this factor. */
export const MAX_FONT_SCALE = 2;
