// Half of a 60 Hz frame, which leaves the rest for input and rendering.
const SLICE_DURATION_MS = 8;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `items.map`, but yields to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress?: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  let deadline = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() >= deadline) {
      onProgress?.(results.length / items.length);
      await yieldToEventLoop();
      deadline = performance.now() + SLICE_DURATION_MS;
    }
    results.push(mapItem(item));
  }
  return results;
}
