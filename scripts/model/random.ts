export interface Random {
  /** Returns a uniform sample from `minimum` up to, but excluding, `maximum`. */
  sampleUniform(minimum: number, maximum: number): number;
  /** Returns true with the given probability. */
  sampleBoolean(probability: number): boolean;
  shuffleItems<Item>(items: Item[]): Item[];
}

// The parameters of the MINSTD Lehmer generator.
const MULTIPLIER = 48271;
const MODULUS = 2 ** 31 - 1;

/** Creates a repeatable generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;

  function sampleUniform(minimum: number, maximum: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  }

  return {
    sampleUniform,
    sampleBoolean: (probability) => sampleUniform(0, 1) < probability,
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, sortKey: sampleUniform(0, 1) }))
        .sort((a, b) => a.sortKey - b.sortKey)
        .map(({ item }) => item),
  };
}
