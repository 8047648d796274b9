// Absorbs binary floating-point error: 15 * 4.1 evaluates to 61.49999999999999, not 61.5.
const FLOAT_TOLERANCE = 1e-9;

/** Rounds half away from zero. Never returns -0. */
export function roundTo(value: number, decimalCount = 0): number {
  const factor = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * factor + FLOAT_TOLERANCE) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function roundDown(value: number, decimalCount = 0): number {
  const factor = 10 ** decimalCount;
  return Math.floor(value * factor + FLOAT_TOLERANCE) / factor;
}

export function roundUp(value: number, decimalCount = 0): number {
  const factor = 10 ** decimalCount;
  return Math.ceil(value * factor - FLOAT_TOLERANCE) / factor;
}
