const SLICE_LENGTH = 250;

/** Like `items.map`, but yields to the event loop between slices so that the UI can update. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  onProgress: (fraction: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += SLICE_LENGTH) {
    if (startIndex > 0) {
      onProgress(startIndex / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    results.push(...items.slice(startIndex, startIndex + SLICE_LENGTH).map(mapItem));
  }
  return results;
}
