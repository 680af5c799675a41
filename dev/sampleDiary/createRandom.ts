import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** Returns a random source that repeats for the same `seed`. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const drawFloat = (min = 0, max = 1) => min + uniformFloat64(generator) * (max - min);
  /** Both bounds are inclusive. */
  const drawInteger = (min: number, max: number) => Math.floor(drawFloat(min, max + 1));
  const drawBoolean = (probability: number) => drawFloat() < probability;
  const drawItem = <T>(items: readonly T[]) => items[drawInteger(0, items.length - 1)] as T;
  const drawUuid = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => drawInteger(0, 15).toString(16));
  return { drawFloat, drawInteger, drawBoolean, drawItem, drawUuid };
}
