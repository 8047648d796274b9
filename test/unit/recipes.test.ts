import {
  addRow,
  applySwap,
  findSwapError,
  removeRow,
  revertRows,
  setRowGrams,
} from '@/domain/draftEdits';
import { createSelection, createSnapshot } from '@/domain/food';
import {
  createDraft,
  createRecipe,
  duplicateRecipe,
  findInvalidField,
  summarizeDraft,
} from '@/domain/recipeDraft';
import { scaleDraft } from '@/domain/recipeScaling';
import { getSnapshotStatus, refreshSnapshots } from '@/domain/snapshotStatus';

import { buildIngredient, buildProduct, buildRecipe } from '../support/builders';

const rice = buildProduct({ name: 'Rice', kcal100: 100, fat100: 0.4 });
const potato = buildProduct({ name: 'Potato', kcal100: 77 });
const oil = buildProduct({ name: 'Oil', kcal100: 884 });
const butter = buildProduct({ name: 'Butter', kcal100: 717 });

function buildDraft(rows, overrides = {}) {
  const recipe = buildRecipe({
    ingredients: rows.map(([product, grams]) => buildIngredient(product, grams)),
    ...overrides,
  });
  return createDraft(recipe.id, recipe);
}

function listRows(draft) {
  return draft.rows.map(({ snapshot, gramsText }) => `${gramsText} ${snapshot.name}`);
}

describe('totals', () => {
  test('200 g at 100 kcal in two servings is 200 kcal and 100 a serving', () => {
    expect(summarizeDraft(buildDraft([[rice, 200]], { servings: 2 }))).toMatchObject({
      total: { kcal: 200 },
      perServing: { kcal: 100 },
    });
  });

  test('three rows of 0.4 g make 1.2 g', () => {
    expect(summarizeDraft(buildDraft(Array(3).fill([rice, 100]))).total.fat).toBeCloseTo(1.2, 9);
  });

  test('a row with invalid grams is left out and counted', () => {
    expect(
      summarizeDraft(
        buildDraft([
          [rice, 200],
          [oil, '1,250'],
        ]),
      ),
    ).toMatchObject({ total: { kcal: 200 }, invalidRowCount: 1 });
  });

  test('invalid servings give no per-serving values', () => {
    expect(summarizeDraft(buildDraft([[rice, 200]], { servings: 0 })).perServing).toBeNull();
  });
});

describe('cooked weight', () => {
  const draft = buildDraft(
    [
      [potato, 1000],
      [oil, 20],
    ],
    { servings: 4, cookedWeightGrams: 600 },
  );

  test('gives the values per 100 g', () => {
    expect(summarizeDraft(draft).per100gCooked.kcal).toBeCloseTo(946.8 / 6);
  });

  // 946.8 kcal at no more than 900 kcal per 100 g weigh at least 105.2 g.
  test.each([
    ['1.6', 'cookedWeightText'],
    ['105', 'cookedWeightText'],
    ['106', null],
  ])('%s g has the invalid field %p', (cookedWeightText, expected) => {
    expect(findInvalidField({ ...draft, cookedWeightText })).toBe(expected);
  });

  test('gives the grams per serving', () => {
    expect(summarizeDraft(draft).cookedGramsPerServing).toBe(150);
  });

  test('scales with the recipe and stays confirmed', () => {
    expect(scaleDraft(draft, 6).draft).toMatchObject({
      cookedWeightText: '900',
      isCookedWeightConfirmed: true,
    });
  });

  test.each([
    ['changing grams', setRowGrams(draft, draft.rows[0], '900')],
    ['adding a row', addRow(draft, createSelection(rice), 'added')],
    ['removing a row', removeRow(draft, draft.rows[1].rowId)],
  ])('is hidden after %s', (_description, editedDraft) => {
    expect(summarizeDraft(editedDraft).per100gCooked).toBeNull();
  });

  test('is confirmed again when the removal is undone', () => {
    const { rowId } = draft.rows[0];
    expect(revertRows(removeRow(draft, rowId), draft, [rowId])).toEqual(draft);
  });
});

describe('scaling', () => {
  test('4 servings with 200 g become 6 with 300 g', () => {
    expect(scaleDraft(buildDraft([[rice, 200]], { servings: 4 }), 6).draft).toMatchObject({
      servingsText: '6',
      rows: [{ gramsText: '300' }],
    });
  });

  test.each([
    [4000, 6, 6000],
    [2, 1, 0.5],
  ])('%p g scaled from 4 to %p servings is refused at %p g', (oilGrams, servings, grams) => {
    const result = scaleDraft(
      buildDraft(
        [
          [rice, 200],
          [oil, oilGrams],
        ],
        { servings: 4 },
      ),
      servings,
    );
    expect(result).toMatchObject({
      draft: null,
      error: { row: { snapshot: { name: 'Oil' } }, grams },
    });
  });
});

describe('swapping a row', () => {
  const draft = buildDraft([
    [butter, 30],
    [butter, 100],
    [rice, 200],
  ]);
  const swap = {
    row: draft.rows[1],
    swappedGrams: 100,
    replacement: createSelection(oil),
    replacementGrams: 81,
    replacementRowId: 'replacement',
  };
  const partialSwap = { ...swap, swappedGrams: 50, replacementGrams: 41 };

  test('changes only that row when two rows hold the same product', () => {
    expect(listRows(applySwap(draft, swap))).toEqual(['30 Butter', '81 Oil', '200 Rice']);
  });

  test('a partial swap adds the replacement below the remainder', () => {
    expect(listRows(applySwap(draft, partialSwap))).toEqual([
      '30 Butter',
      '50 Butter',
      '41 Oil',
      '200 Rice',
    ]);
  });

  test('undo keeps an edit made to another row since', () => {
    const editedDraft = setRowGrams(applySwap(draft, partialSwap), draft.rows[2], '250');
    expect(listRows(revertRows(editedDraft, draft, [swap.row.rowId, 'replacement']))).toEqual([
      '30 Butter',
      '100 Butter',
      '250 Rice',
    ]);
  });

  test.each([
    [{ replacementGrams: 0 }, 'replacementOutOfRange'],
    [{ replacementGrams: 5001 }, 'replacementOutOfRange'],
    [{ replacementGrams: 5000 }, null],
    [{ swappedGrams: 99.5 }, 'remainderTooSmall'],
  ])('%j has the error %p', (overrides, expected) => {
    expect(findSwapError(draft, { ...swap, ...overrides })).toBe(expected);
  });

  test('a partial swap cannot add a row to a full recipe', () => {
    expect(findSwapError(buildDraft(Array(200).fill([butter, 100])), partialSwap)).toBe(
      'tooManyRows',
    );
  });
});

describe('snapshots', () => {
  const draft = buildDraft([
    [rice, 100],
    [oil, 100],
    [potato, 100],
  ]);
  const products = {
    [rice.id]: { ...rice, kcal100: 130 },
    [potato.id]: { ...potato, brand: 'Farm' },
  };

  test('rows are marked by the state of their product', () => {
    expect(draft.rows.map((row) => getSnapshotStatus(row, products))).toEqual([
      'outdated',
      'removed',
      'current',
    ]);
  });

  test('a refresh updates the edited product and leaves the removed one', () => {
    expect(refreshSnapshots(draft, products).rows.map(({ snapshot }) => snapshot.kcal100)).toEqual([
      130, 884, 77,
    ]);
  });
});

describe('saving', () => {
  const draft = buildDraft([[rice, 200]]);

  test.each([
    [{}, null],
    [{ name: '  ' }, 'name'],
    [{ name: 'a'.repeat(81) }, 'name'],
    [{ servingsText: '51' }, 'servingsText'],
    [{ rows: [{ ...draft.rows[0], rowId: 'blank', gramsText: '' }] }, 'blank'],
    [{ cookedWeightText: '0' }, 'cookedWeightText'],
    [{ steps: 'a'.repeat(10_001) }, 'steps'],
  ])('case %# reports the expected invalid field', (overrides, expected) => {
    expect(findInvalidField({ ...draft, ...overrides })).toBe(expected);
  });

  test('an unsaved basic food becomes the product that its row refers to', () => {
    const snapshot = createSnapshot({ ...rice, usdaNumber: '20045', fibre100: 0.4 });
    const { recipe, basicProducts } = createRecipe({
      ...draft,
      rows: [{ ...draft.rows[0], productId: null, snapshot }],
    });
    expect(basicProducts).toMatchObject([
      { id: recipe.ingredients[0].productId, source: 'basic', usdaNumber: '20045', fibre100: 0.4 },
    ]);
  });

  test('the name of a copy stays within 80 characters', () => {
    expect(duplicateRecipe(buildRecipe({ name: 'a'.repeat(80) }), 'id', ' (copy)').name).toBe(
      `${'a'.repeat(72)}… (copy)`,
    );
  });
});
