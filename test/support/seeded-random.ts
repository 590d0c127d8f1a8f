import { createHash } from "node:crypto";

/** Returns a function that yields the same sequence of numbers in [0, 1) for the same `seed`. */
export function createSeededRandom(seed) {
  let index = 0;
  return () =>
    createHash("sha256").update(`${seed}:${index++}`).digest().readUInt32BE() /
    2 ** 32;
}
