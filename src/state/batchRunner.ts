import { chunk } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';

/** Small enough to take about one frame, and large enough that timer overhead stays low. */
const BATCH_SIZE = 1000;

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Lets the UI render and handle input. Rejects when `signal` is aborted. */
export function yieldToEventLoop({ signal }: TaskOptions): Promise<void> {
  return delay(0, { signal });
}

/** Returns options that map one phase's progress onto `start` through `end` of the whole task. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}

export type BatchRunner = ReturnType<typeof createBatchRunner>;

/** Processes `totalItemCount` items, over any number of calls, without blocking the UI. */
export function createBatchRunner(totalItemCount: number, options: TaskOptions) {
  let completedItemCount = 0;

  /** Yields before each batch, and returns one result a batch. */
  async function mapBatches<Item, Result>(
    items: readonly Item[],
    processBatch: (batch: Item[]) => Result | Promise<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const batch of chunk(items, BATCH_SIZE)) {
      await yieldToEventLoop(options);
      results.push(await processBatch(batch));
      completedItemCount += batch.length;
      options.onProgress?.(completedItemCount / totalItemCount);
    }
    return results;
  }

  async function mapItems<Item, Result>(
    items: readonly Item[],
    processItem: (item: Item) => Result,
  ): Promise<Result[]> {
    const batches = await mapBatches(items, (batch) => batch.map((item) => processItem(item)));
    return batches.flat();
  }

  return { mapBatches, mapItems };
}
