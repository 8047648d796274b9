import { isMissingValue } from './cellText';

// The ASCII and full-width characters with which a spreadsheet starts a formula.
const FORMULA_PATTERN = /^[=+\-@＝＋－＠]/;

function cleanNote(cell: string): string {
  return isMissingValue(cell) ? '' : cell.trim().normalize('NFC');
}

/**
 * True if a spreadsheet would evaluate `note` or `cleanNote` would change it. Leading apostrophes
 * are ignored, so that the notes `=1` and `'=1` have different escaped forms.
 */
function needsEscape(note: string): boolean {
  const text = note.replace(/^'+/, '');
  return FORMULA_PATTERN.test(text) || cleanNote(text) !== text;
}

export function formatNoteCell(note: string): string {
  return needsEscape(note) ? `'${note}` : note;
}

/** The inverse of `formatNoteCell`. */
export function parseNoteCell(cell: string): string {
  return cell.startsWith("'") && needsEscape(cell) ? cell.slice(1) : cleanNote(cell);
}
