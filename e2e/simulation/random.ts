import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const pickInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    pickInteger,
    /** Returns undefined for an empty list. */
    pickItem: <Item>(items: readonly Item[]) =>
      items[pickInteger(0, Math.max(0, items.length - 1))],
  };
}
