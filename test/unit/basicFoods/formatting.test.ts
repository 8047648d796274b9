import { formatName } from '@/scripts/basicFoods/names/formatName';
import { formatPortions } from '@/scripts/basicFoods/portions';

describe('formatName', () => {
  test.each([
    [
      'Chicken, broiler or fryers, breast, skinless, boneless, meat only, raw',
      'Chicken breast, skinless, raw',
    ],
    [
      'Beef, flank, steak, separable lean only, trimmed to 0" fat, all grades, cooked, broiled',
      'Beef flank steak, lean, grilled',
    ],
    ['Pork, fresh, variety meats and by-products, liver, raw', 'Pork liver, raw'],
    ['Fish, swordfish, cooked, dry heat', 'Swordfish, cooked'],
    ['Oil, walnut', 'Walnut oil'],
    ['Cabbage, savoy, cooked, boiled, drained, without salt', 'Savoy cabbage, boiled'],
    ['Beans, pinto, mature seeds, raw', 'Pinto beans, dry, raw'],
    [
      'Figs, canned, light syrup pack, solids and liquids',
      'Figs, canned in light syrup, with liquid',
    ],
    [
      'Soup, black bean, canned, prepared with equal volume water',
      'Black bean soup, canned, made with water',
    ],
    ['Tofu, fried, prepared with calcium sulfate', 'Tofu, fried'],
    ['Bread, italian', 'Italian bread'],
  ])('rewrites "%s" as "%s"', (description, expectedName) => {
    expect(formatName(description)).toBe(expectedName);
  });
});

describe('formatPortions', () => {
  test.each([
    ['1 tablespoon', '1 tbsp'],
    ['1 cup,  chopped', '1 cup, chopped'],
    ['.5 cup', '1/2 cup'],
    ['1.25 cup,  (1 NLEA serving)', '1 1/4 cup'],
    ['1 Potato, large (3" to 4-1/4" dia)', '1 potato, large'],
    ['1 slice,  3/4 oz', '1 slice'],
  ])('rewrites the label "%s" as "%s"', (label, expectedLabel) => {
    expect(formatPortions([{ label, grams: 14 }])).toEqual([{ label: expectedLabel, grams: 14 }]);
  });

  test.each([
    ['weighs under 1 g', { label: '1 leaf', grams: 0.5 }],
    ['is blank', { label: '', grams: 0 }],
    ['restates its weight', { label: '45 g', grams: 45 }],
    ['is a yield', { label: '1 unit,  (yield from 1 lb ready-to-cook chicken)', grams: 71 }],
  ])('omits a portion that %s', (_reason, portion) => {
    expect(formatPortions([portion])).toEqual([]);
  });

  test('keeps the first of two portions whose labels become equal', () => {
    const portions = [
      { label: '1 can (5 oz)', grams: 142 },
      { label: '1 can (12 oz)', grams: 340 },
    ];
    expect(formatPortions(portions)).toEqual([{ label: '1 can', grams: 142 }]);
  });
});
