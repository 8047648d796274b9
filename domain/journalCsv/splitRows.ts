import { parse } from 'papaparse';

import { MAX_TEXT_LENGTH } from '../limits';
import type { CsvRow } from './types';

export type SplitResult = {
  rows: CsvRow[];
  /** The first line with a quoting error. The rows from there on are unreliable. */
  quoteErrorLineNumber: number | null;
  isTruncated: boolean;
};

// An unbounded repetition overflows the regular expression stack on millions of escaped quotes.
const QUOTED_TEXT_SOURCE = `"[^"]*(?:""[^"]*){0,${MAX_TEXT_LENGTH.note}}"`;

/** Papa Parse supports one kind of line end per file, and no space before an opening quote. */
function normalizeCsv(text: string, delimiter: string): string {
  const quotedCellPattern = new RegExp(`(^|[\\n${delimiter}]) *(${QUOTED_TEXT_SOURCE})`, 'g');
  return text.replace(/\r\n?/g, '\n').replace(quotedCellPattern, '$1$2');
}

export function splitRows(text: string, delimiter: string, maxRowCount: number): SplitResult {
  const { data, errors, meta } = parse<string[]>(normalizeCsv(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    // Fast mode splits the whole text into lines, regardless of `preview`.
    fastMode: false,
  });

  const rows: CsvRow[] = [];
  let lineNumber = 1;
  for (const cells of data) {
    rows.push({ lineNumber, cells });
    lineNumber += cells.join('').split('\n').length;
  }

  const errorRow = rows[errors[0]?.row ?? rows.length];
  return { rows, quoteErrorLineNumber: errorRow?.lineNumber ?? null, isTruncated: meta.truncated };
}
