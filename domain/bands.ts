/** A category that begins at `from` (inclusive) and ends where the next band begins. */
export type Band<Category extends string> = { category: Category; from: number };

/** Ascending by `from`. The first band also covers every value below it. */
export type Bands<Category extends string> = readonly [Band<Category>, ...Band<Category>[]];

export function findBand<BandList extends readonly [{ from: number }, ...{ from: number }[]]>(
  value: number,
  bands: BandList,
): BandList[number] {
  return bands.findLast((band) => value >= band.from) ?? bands[0];
}
