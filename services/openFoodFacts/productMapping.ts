import { decode } from 'html-entities';
import * as v from 'valibot';

import { normalizeBarcode } from '@/domain/barcode';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import { BASES } from '@/domain/nutrients';
import type { OnlineProduct } from '@/domain/onlineProduct';
import { roundTo } from '@/domain/rounding';
import { truncateText } from '@/domain/text';

const KILOJOULES_PER_KCAL = 4.184;

// In order of preference. Some products are named only in their own language.
const NAME_FIELDS = [
  'product_name',
  ...['en', 'fr', 'de', 'es', 'it', 'pl'].map((language) => `product_name_${language}`),
  'generic_name',
];

export const REQUESTED_FIELDS = [
  ...new Set(['code', 'product_name', 'brands', 'nutriments', ...NAME_FIELDS]),
].join(',');

const recordSchema = v.looseObject({
  code: v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.regex(/^\d{1,40}$/)),
  nutriments: v.fallback(v.record(v.string(), v.unknown()), {}),
});

const amountSchema = v.fallback(
  v.nullable(
    v.pipe(
      v.union([v.number(), v.pipe(v.string(), v.trim(), v.decimal(), v.transform(Number))]),
      v.transform((amount) => roundTo(amount, 2)),
      v.finite(),
    ),
  ),
  null,
);

function cleanText(value: unknown): string {
  return typeof value === 'string' ? decode(value).replace(/\s+/g, ' ').trim() : '';
}

/** Returns null for a record that has no usable barcode. */
export function mapProductRecord(rawRecord: unknown): OnlineProduct | null {
  const parsed = v.safeParse(recordSchema, rawRecord);
  if (!parsed.success) return null;
  const record = parsed.output;

  // Only "<name>_100g" is per 100 g as sold. Other keys are per serving or as prepared.
  const readAmount = (name: string) => v.parse(amountSchema, record.nutriments[`${name}_100g`]);
  const kilojoules = readAmount('energy-kj') ?? readAmount('energy');
  const convertedKcal = kilojoules === null ? null : roundTo(kilojoules / KILOJOULES_PER_KCAL);
  const values = {
    kcal: readAmount('energy-kcal') ?? convertedKcal,
    protein: readAmount('proteins'),
    carbs: readAmount('carbohydrates'),
    fat: readAmount('fat'),
  };
  const name = NAME_FIELDS.map((field) => cleanText(record[field])).find(Boolean) ?? '';
  const brand = cleanText(record.brands).split(',')[0]?.trim();

  return {
    barcode: normalizeBarcode(record.code),
    name: truncateText(name, MAX_TEXT_LENGTH.name),
    brand: brand ? truncateText(brand, MAX_TEXT_LENGTH.brand) : null,
    kcal100: values.kcal ?? 0,
    protein100: values.protein ?? 0,
    carbs100: values.carbs ?? 0,
    fat100: values.fat ?? 0,
    fibre100: readAmount('fiber'),
    sugar100: readAmount('sugars'),
    missingValues: BASES.filter((basis) => values[basis] === null),
  };
}
