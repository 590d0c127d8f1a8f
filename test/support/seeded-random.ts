import { createHash } from "node:crypto";

export interface Random {
  pickItem: <Item>(items: readonly Item[]) => Item;
  pickBoolean: (probability: number) => boolean;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let counter = 0;

  function generateFraction(): number {
    counter += 1;
    const hash = createHash("sha256").update(`${seed}:${counter}`).digest();
    return hash.readUInt32BE() / 2 ** 32;
  }

  return {
    pickItem(items) {
      const item = items[Math.floor(generateFraction() * items.length)];
      if (item === undefined) {
        throw new Error("items must not be empty");
      }
      return item;
    },
    pickBoolean: (probability) => generateFraction() < probability,
  };
}
