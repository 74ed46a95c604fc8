/** Sizes are in PDF points. The page is A4. */
export const PAGE = { width: 595.28, height: 841.89, margin: 46, top: 72, bottom: 784 } as const;
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const CONTENT_HEIGHT = PAGE.bottom - PAGE.top;
/** A block up to this height moves to the next page whole; a taller one is split between lines. */
export const MAX_UNSPLIT_HEIGHT = CONTENT_HEIGHT / 2;

/** The app's light palette, under the app's token names. */
export const COLORS = {
  onSurface: "#1C1917",
  onSurfaceVariant: "#635C57",
  surfaceVariant: "#F3F1EC",
  outline: "#857E78",
  outlineVariant: "#E7E5E4",
  brand: "#EA7600",
  onPrimaryContainer: "#9A4300",
  navigation: "#524646",
  onNavigation: "#FFFFFF",
  onNavigationVariant: "#E3DCD7",
  info: "#355A73",
  infoVariant: "#A3C6DE",
  error: "#B01238",
} as const;

export type TextStyle = {
  size: number;
  lineHeight: number;
  color: string;
  variant: "regular" | "bold" | "monospace";
  align?: "center" | "right";
};

const body: TextStyle = {
  size: 9.5,
  lineHeight: 14.5,
  color: COLORS.onSurface,
  variant: "regular",
};
// Every style used inside a table has this line height, so that a row can break between any lines.
const cell: TextStyle = { ...body, size: 8.5, lineHeight: 12 };
const note: TextStyle = { ...cell, size: 7.5, color: COLORS.onSurfaceVariant };

export const STYLES = {
  title: { size: 30, lineHeight: 37, color: COLORS.onNavigation, variant: "bold" },
  heading: { ...body, size: 19, lineHeight: 26, variant: "bold" },
  subheading: { ...body, size: 11.5, lineHeight: 18, variant: "bold" },
  body,
  lead: { ...body, color: COLORS.onSurfaceVariant },
  cell,
  strong: { ...cell, variant: "bold" },
  active: { ...cell, variant: "bold", color: COLORS.info },
  finished: { ...cell, variant: "bold", color: COLORS.onSurfaceVariant },
  error: { ...cell, variant: "bold", color: COLORS.error },
  note,
  label: { ...note, variant: "bold" },
  code: { ...cell, size: 7, variant: "monospace" },
} satisfies Record<string, TextStyle>;
