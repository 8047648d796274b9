const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Shortens `text` to at most `maxLength` UTF-16 code units, ending in an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '');
  return `${prefix.trimEnd()}…`;
}
