import { setImmediate } from "node:timers/promises";

const BATCH_SIZE = 500;

/** Bounds the duration of one SQL statement, or of one synchronous computation. */
export function splitIntoBatches<Item>(
  items: Item[],
  batchSize = BATCH_SIZE,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Maps `items` and omits undefined results. Yields to the event loop between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | undefined,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items)) {
    results.push(
      ...batch.map(mapItem).filter((result) => result !== undefined),
    );
    await setImmediate();
  }
  return results;
}
