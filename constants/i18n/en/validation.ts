import type { Range } from '@/domain/limits';
import type { NumberError } from '@/domain/numberParsing';

import { formatGrouped } from '../format';

export const validation = {
  range: ({ min, max }: Range, unit = '') =>
    `${formatGrouped(min)} to ${formatGrouped(max)} ${unit}`.trim(),
  number: {
    empty: (range) => `Enter a number from ${range}`,
    malformed: (range) => `Enter just a number, from ${range}`,
    outOfRange: (range) => `Enter a number from ${range}`,
    notInteger: (range) => `Enter a whole number from ${range}`,
    ambiguous: () =>
      'This could be thousands or decimals. Leave out the separator, or use at most two decimals.',
  } satisfies Record<NumberError, (range: string) => string>,
  nameRequired: (maxLength: number) => `Enter a name of 1 to ${maxLength} characters`,
  textTooLong: (length: number, maxLength: number) =>
    `Use at most ${formatGrouped(maxLength)} characters. This has ${formatGrouped(length)}.`,
};
