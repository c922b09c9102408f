import type { YieldControl } from '../router/paths';

const BATCH_SIZE = 32;

/** `flatMap` that lets other work run, or a later keystroke cancel it, between batches. */
export async function flatMapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result | Result[],
  yieldControl: YieldControl,
): Promise<Result[]> {
  const results = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await yieldControl();
    results.push(...items.slice(start, start + BATCH_SIZE).flatMap(mapItem));
  }
  return results;
}
