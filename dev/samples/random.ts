export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same seed always gives the same job. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function pickInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
  };
}
