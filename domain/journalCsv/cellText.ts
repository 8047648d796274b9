const NON_ASCII_PATTERN = /[^ -~]/;
const MISSING_VALUE_PATTERN = /^(|0|null|nan|#?n\/a|[-–—]+)$/i;

/** No date, number or column name is longer. The limit bounds regular expression backtracking. */
const MAX_CELL_LENGTH = 100;

/** Maps full-width characters and no-break spaces to ASCII. Not for notes, which it truncates. */
export function normalizeCell(cell: string): string {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH);
  // On Hermes, normalize() is a slow call into the platform.
  return NON_ASCII_PATTERN.test(text) ? text.normalize('NFKC') : text;
}

export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE_PATTERN.test(cell.trim());
}

export function getFilledCells(cells: readonly string[]): string[] {
  return cells.filter((cell) => cell.trim() !== '');
}

/** Returns lowercase words. "Weight [kg]", "weight_kg" and "weightKg" give the same result. */
export function splitWords(cell: string): string[] {
  return normalizeCell(cell)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[\s()[\]_/,;.:=#*-]+/)
    .filter((word) => word !== '');
}
