/** Lets the interface render between batches of work. `setImmediate` is a microtask in React Native. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
