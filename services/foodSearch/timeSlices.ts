// A quarter of a 60 Hz frame, which leaves the rest for input and rendering.
const SLICE_DURATION_MS = 4;

/** Calls `processItem` for each item, and yields to the event loop between time slices. */
export async function processInSlices<T>(
  items: readonly T[],
  processItem: (item: T) => void,
): Promise<void> {
  let deadline = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() >= deadline) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      deadline = performance.now() + SLICE_DURATION_MS;
    }
    processItem(item);
  }
}
