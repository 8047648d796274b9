import { parseNumber } from '@/domain/numberParsing';
import { NUMBER_RULES } from '@/domain/numberRules';

describe('parseNumber', () => {
  test.each([
    ['72.5', 72.5],
    ['72,5', 72.5],
    [' 72.5 ', 72.5],
    ['72.', 72],
    ['072', 72],
    ['1250', 1250],
    ['1 250', 1250],
    ['1.25', 1.25],
    ['1', 1],
    ['5000', 5000],
  ])('parses %p grams as %p', (text, expected) => {
    expect(parseNumber(text, NUMBER_RULES.grams).value).toBe(expected);
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['72abc', 'malformed'],
    ['1e2', 'malformed'],
    ['0x10', 'malformed'],
    ['Infinity', 'malformed'],
    ['1.2.3', 'malformed'],
    ['7 2', 'malformed'],
    ['.', 'malformed'],
    ['1,250', 'ambiguous'],
    ['1.250', 'ambiguous'],
    ['0.9', 'outOfRange'],
    ['-5', 'outOfRange'],
    ['5000.1', 'outOfRange'],
  ])('rejects %p grams as %s', (text, expected) => {
    expect(parseNumber(text, NUMBER_RULES.grams)).toEqual({ value: null, error: expected });
  });

  test('a leading zero makes three decimals unambiguous', () => {
    expect(parseNumber('0.125', { range: { min: 0, max: 100 } }).value).toBe(0.125);
  });

  test('rejects a fraction where the rule requires an integer', () => {
    expect(parseNumber('2.5', NUMBER_RULES.servings).error).toBe('notInteger');
  });
});
