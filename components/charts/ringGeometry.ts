import { MACROS, type Macro } from '@/domain/nutrients';

export type RingArc = { macro: Macro; offset: number; length: number };

/** Lays the shares end to end around a circle, with `gap` between neighbouring arcs. */
export function createRingArcs(
  shares: Record<Macro, number>,
  circumference: number,
  gap: number,
): RingArc[] {
  const arcs: RingArc[] = [];
  let offset = 0;
  for (const macro of MACROS) {
    const fullLength = shares[macro] * circumference;
    const length = shares[macro] === 1 ? fullLength : fullLength - gap;
    if (length > 0) arcs.push({ macro, offset, length });
    offset += fullLength;
  }
  return arcs;
}
