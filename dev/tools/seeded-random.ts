/** Returns a repeatable source of random values: the Park–Miller generator. */
export function createSeededRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 7919) % (modulus - 1)) + 1;

  function getFraction() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  /** Both bounds are inclusive. */
  const getInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  return {
    getFraction,
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}

export type SeededRandom = ReturnType<typeof createSeededRandom>;
