import { yieldToEventLoop } from './event-loop';

/** Calls `processBatch` for consecutive slices of `items`, and lets the interface render after each. */
export async function processInBatches<Item>(
  items: Item[],
  batchSize: number,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    await processBatch(items.slice(offset, offset + batchSize));
    await yieldToEventLoop();
  }
}
