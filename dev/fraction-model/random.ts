/** The Park–Miller generator. */
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** Creates a seeded generator, so that training is repeatable. `seed` is a positive integer. */
export function createRandom(seed: number) {
  let state = seed;

  function drawNumber(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * state) / MODULUS;
  }

  /** Both bounds are inclusive. */
  function drawInteger(minimum: number, maximum: number): number {
    return Math.floor(drawNumber(minimum, maximum + 1));
  }

  function drawBoolean(probability: number): boolean {
    return drawNumber(0, 1) < probability;
  }

  function drawItem<T>(items: ArrayLike<T>): T {
    const item = items[drawInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  function shuffleItems<T>(items: T[]): T[] {
    return items
      .map((item) => ({ item, key: drawNumber(0, 1) }))
      .sort((first, second) => first.key - second.key)
      .map(({ item }) => item);
  }

  return { drawNumber, drawInteger, drawBoolean, drawItem, shuffleItems };
}
