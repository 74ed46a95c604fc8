import { MAX_UNSPLIT_HEIGHT } from "./theme";

/** A horizontal band that is never split between pages. `paint` takes its top left corner. */
export type Slice = {
  height: number;
  paint: (x: number, y: number) => void | Promise<void>;
};

type SliceColumn = { offset: number; slices: Slice[] };

export function createSpacer(height: number): Slice {
  return { height, paint: () => undefined };
}

/**
 * Sets columns side by side. Each is painted whole, so that searching and copying read a cell's
 * text in order, unless the row is so tall that it must be able to break between lines.
 */
export function joinColumns(columns: SliceColumn[]): Slice[] {
  const row = mergeColumns(columns);
  if (row.height <= MAX_UNSPLIT_HEIGHT) return [row];
  const lineCount = Math.max(...columns.map(({ slices }) => slices.length));
  return Array.from({ length: lineCount }, (_, index) =>
    mergeColumns(
      columns.map(({ offset, slices }) => ({ offset, slices: slices.slice(index, index + 1) })),
    ),
  );
}

function mergeColumns(columns: SliceColumn[]): Slice {
  return {
    height: Math.max(...columns.map(({ slices }) => sumHeights(slices))),
    async paint(x, y): Promise<void> {
      for (const { offset, slices } of columns) await paintSlices(slices, x + offset, y);
    },
  };
}

export function sumHeights(slices: Slice[]): number {
  return slices.reduce((sum, slice) => sum + slice.height, 0);
}

/** Paints `slices` downwards from `y`. */
export async function paintSlices(slices: Slice[], x: number, y: number): Promise<void> {
  let top = y;
  for (const slice of slices) {
    await slice.paint(x, top);
    top += slice.height;
  }
}
