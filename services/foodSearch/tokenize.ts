const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;

// Unicode normalization does not decompose these letters.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Thai, kana and Han have no spaces between words, so each character is a term.
const UNSPACED_CHARACTERS = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]/g;

// Whitespace, and the punctuation of the ASCII, Latin-1, General and CJK blocks.
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u3000-\u303f]+/;

/** Splits text into lowercase terms without accents or punctuation. */
export function tokenizeText(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTERS, ' $& ')
    .split(SEPARATORS)
    .filter((term) => term !== '');
}

/** The part of a name before its qualifiers: "Chicken breast" in "Chicken breast, raw". */
export function getBaseName(name: string): string {
  return name.replace(/\s*[,(].*/, '');
}

/** The terms of each label of a food. Its labels are its base name and its aliases. */
export function tokenizeLabels(name: string, aliases: readonly string[]): string[][] {
  return [getBaseName(name), ...aliases].map(tokenizeText).filter((terms) => terms.length > 0);
}
