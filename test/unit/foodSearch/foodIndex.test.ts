import * as fc from 'fast-check';

import { createFoodIndex } from '@/services/foodSearch/foodIndex';

const createDocuments = (names) => names.map((name) => ({ id: name, name }));

function searchIds(index, query) {
  return index.searchDocuments(query).map(({ id }) => id);
}

async function createIndex(documents) {
  const index = createFoodIndex();
  await index.syncDocuments(documents);
  return index;
}

async function searchNames(names, query) {
  return searchIds(await createIndex(createDocuments(names)), query);
}

/** Advances the clock by a second per reading, so that every item ends a time slice. */
function expireEveryTimeSlice() {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 1000));
}

describe('matching', () => {
  test.each([
    ['case', 'BUTTER', 'Butter'],
    ['accents', 'creme fraiche', 'Crème fraîche'],
    ['a stroked letter', 'maslo', 'Masło'],
    ['an apostrophe', 'goats cheese', 'Goat’s cheese'],
    ['word order', 'breast chicken', 'Chicken breast'],
    ['a plural query', 'berries', 'Berry mix'],
    ['a plural name', 'leaf', 'Bay leaves'],
    ['an incomplete term', 'chicken br', 'Chicken breast'],
    ['a missing letter', 'chiken', 'Chicken'],
    ['a wrong letter', 'suger', 'Sugar'],
    ['transposed letters', 'rcie', 'Rice'],
    ['a misspelled singular', 'lentel', 'Lentils'],
    ['a missing space', 'peanutbutter', 'Peanut butter'],
    ['an extra space', 'pine apple', 'Pineapple'],
    ['a British synonym', 'tinned prawns', 'Shrimp, canned'],
    ['a stop word', 'leg of lamb', 'Lamb leg'],
    ['an unmatched descriptor', 'organic banana', 'Banana'],
    ['punctuation', 'milk (2%', 'Milk (2%)'],
    ['Cyrillic case', 'моло', 'Молоко'],
    ['unspaced Han text', '牛乳', '低脂肪牛乳'],
    ['an incomplete Hangul word', '김', '김치'],
  ])('tolerates %s: "%s" finds "%s"', async (_difference, query, name) => {
    expect(await searchNames([name, 'Water'], query)).toEqual([name]);
  });

  test.each(['(', '%'])('treats a lone "%s" as text', async (query) => {
    expect(await searchNames(['Milk (2%)', 'Water'], query)).toEqual(['Milk (2%)']);
  });

  test.each(['', '   '])('returns nothing for the blank query "%s"', async (query) => {
    expect(await searchNames(['Whole milk'], query)).toEqual([]);
  });

  test('requires every query term', async () => {
    expect(await searchNames(['Chicken thigh', 'Turkey breast'], 'chicken breast')).toEqual([]);
  });

  test('assumes no typo when the query has a match', async () => {
    expect(await searchNames(['Beer', 'Beef'], 'beef')).toEqual(['Beef']);
  });

  test('searches the brand', async () => {
    const index = await createIndex([
      { id: '1', name: 'Milk', brand: 'Hillside' },
      { id: '2', name: 'Milk', brand: null },
    ]);
    expect(searchIds(index, 'hillside milk')).toEqual(['1']);
  });

  test('finds any document by its own name', async () => {
    const nameArbitrary = fc
      .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
      .filter((name) => name.trim() !== '');
    await fc.assert(
      fc.asyncProperty(nameArbitrary, async (name) => {
        expect(await searchNames([name], name)).toEqual([name]);
      }),
    );
  });
});

describe('ranking', () => {
  test('puts the plain food first', async () => {
    const expectedNames = ['Egg, whole, raw', 'Egg noodles', 'Bagels, egg'];
    expect(await searchNames([...expectedNames].reverse(), 'egg')).toEqual(expectedNames);
  });

  test('puts a whole term before a prefix', async () => {
    expect(await searchNames(['Pear', 'Peas, frozen'], 'pea')).toEqual(['Peas, frozen', 'Pear']);
  });

  test.each(['Milk chocolate', 'Chocolate milk'])(
    'resolves a tie by word order: %s',
    async (name) => {
      const [firstName] = await searchNames(['Milk chocolate', 'Chocolate milk'], name);
      expect(firstName).toBe(name);
    },
  );

  test('ranks an alias like a name', async () => {
    const index = await createIndex([
      { id: '1', name: 'Spaghetti squash' },
      { id: '2', name: 'Pasta, enriched, cooked', aliases: ['spaghetti'] },
    ]);
    expect(searchIds(index, 'spaghetti')).toEqual(['2', '1']);
  });

  test('adds the boost', async () => {
    const index = await createIndex([
      { id: '1', name: 'Oat oil' },
      { id: '2', name: 'Olive oil', boost: 1 },
    ]);
    expect(searchIds(index, 'oil')).toEqual(['2', '1']);
  });
});

describe('syncDocuments', () => {
  test('removes a document that is no longer listed', async () => {
    const [whiteRice, brownRice] = createDocuments(['White rice', 'Brown rice']);
    const index = await createIndex([whiteRice, brownRice]);
    await index.syncDocuments([brownRice]);
    expect(searchIds(index, 'rice')).toEqual(['Brown rice']);
  });

  test('replaces the terms of a changed document', async () => {
    const index = await createIndex([{ id: '1', name: 'Rice' }]);
    await index.syncDocuments([{ id: '1', name: 'Quinoa' }]);
    expect([searchIds(index, 'rice'), searchIds(index, 'quinoa')]).toEqual([[], ['1']]);
  });

  test('does not reindex an unchanged document', async () => {
    const getName = jest.fn(() => 'Rice');
    const document = Object.defineProperty({ id: '1' }, 'name', { get: getName });
    const index = await createIndex([document]);
    getName.mockClear();
    await index.syncDocuments([document, { id: '2', name: 'Quinoa' }]);
    expect(getName).not.toHaveBeenCalled();
  });

  test('yields to the event loop between time slices', async () => {
    expireEveryTimeSlice();
    const handleTimer = jest.fn();
    setTimeout(handleTimer, 0);
    await createIndex(createDocuments(['White rice', 'Brown rice']));
    expect(handleTimer).toHaveBeenCalled();
  });

  test('ends with the documents of the last concurrent call', async () => {
    expireEveryTimeSlice();
    const index = createFoodIndex();
    await Promise.all([
      index.syncDocuments(createDocuments(['White rice', 'Brown rice', 'Red rice'])),
      index.syncDocuments(createDocuments(['Wild rice'])),
    ]);
    expect(searchIds(index, 'rice')).toEqual(['Wild rice']);
  });
});
