/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns the listener of a step that takes `listener` from `startFraction` to `endFraction`. */
export function scaleProgress(
  listener: ProgressListener | undefined,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return (fraction) => listener?.(startFraction + fraction * (endFraction - startFraction));
}

/** Returns a function that adds completed items and reports their fraction of the sum of `itemCounts`. */
export function createProgressCounter(
  listener: ProgressListener,
  itemCounts: Iterable<number>,
): (itemCount: number) => void {
  const totalCount = [...itemCounts].reduce((sum, count) => sum + count, 0);
  let completedCount = 0;
  return (itemCount) => {
    completedCount += itemCount;
    listener(completedCount / totalCount);
  };
}
