/** A horizontal band that is never split between pages. `paint` takes its top left corner. */
export type Slice = {
  height: number;
  paint: (x: number, y: number) => void | Promise<void>;
};

export function createSpacer(height: number): Slice {
  return { height, paint: () => undefined };
}

/** Sets columns side by side: the result's nth slice paints the nth slice of every column. */
export function joinColumns(columns: { offset: number; slices: Slice[] }[]): Slice[] {
  const sliceCount = Math.max(...columns.map((column) => column.slices.length));
  return Array.from({ length: sliceCount }, (_, index) => ({
    height: Math.max(...columns.map((column) => column.slices[index]?.height ?? 0)),
    async paint(x, y): Promise<void> {
      for (const column of columns) await column.slices[index]?.paint(x + column.offset, y);
    },
  }));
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
