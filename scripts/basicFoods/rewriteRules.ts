export type RewriteRule = [pattern: RegExp, replacement: string];

/** Applies `rules` in order. Each rule sees text with normalized commas and spaces. */
export function applyRules(text: string, rules: readonly RewriteRule[]): string {
  return rules.reduce((current, [pattern, replacement]) => {
    const rewritten = current.replace(pattern, replacement);
    return rewritten === current ? current : normalizeSeparators(rewritten);
  }, normalizeSeparators(text));
}

function normalizeSeparators(text: string): string {
  return text
    .split(',')
    .map((segment) => segment.trim().replace(/\s+/g, ' '))
    .filter((segment) => segment !== '')
    .join(', ');
}
