import { findBand, type Bands } from '@/domain/bands';
import type { Range } from '@/domain/limits';

/**
 * The marker position from 0 to 1 on a scale that ends at `range`.
 * Bands have equal widths, so that every label fits under its band.
 */
export function getMarkerFraction(value: number, bands: Bands<string>, range: Range): number {
  const clampedValue = Math.min(Math.max(value, range.min), range.max);
  const band = findBand(clampedValue, bands);
  const bandIndex = bands.indexOf(band);
  const start = bandIndex === 0 ? range.min : band.from;
  const end = bands[bandIndex + 1]?.from ?? range.max;
  return (bandIndex + (clampedValue - start) / (end - start)) / bands.length;
}
