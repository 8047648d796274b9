import { scaleLinear } from 'd3-scale';

import type { Bands } from '@/domain/bands';
import type { Range } from '@/domain/limits';

/**
 * The marker position from 0 to 1 on a scale that ends at `range`.
 * Bands have equal widths, so that every label fits under its band.
 */
export function getMarkerFraction(value: number, bands: Bands<string>, range: Range): number {
  const edges = [range.min, ...bands.slice(1).map(({ from }) => from), range.max];
  const fractions = edges.map((_, index) => index / bands.length);
  return scaleLinear(edges, fractions).clamp(true)(value);
}
