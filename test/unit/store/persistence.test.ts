import { createStorageItems } from '@/dev/storageItems';
import { selectProductByBarcode, selectProductsRecentFirst } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import frozenItems from '../../fixtures/store-v1.json';
import { buildEntry, buildProduct, buildProfile, buildRecipe } from '../../support/builders';
import { fakeAsyncStorage, storedItems } from '../../support/fakeAsyncStorage';
import { resetStore } from '../../support/resetStore';

const PROFILE_KEY = 'tapespoon/profile';
const DAMAGED_VALUE = '{"version":1,"data":{"sex"';

const entry = buildEntry('2026-03-01', { weightKg: 80 });
const { getState } = useAppStore;

async function launchStore(items = {}) {
  resetStore(items);
  await getState().loadRecords('all');
  return getState();
}

function injectFailure(methodName) {
  return jest
    .spyOn(fakeAsyncStorage, methodName)
    .mockRejectedValue(new Error(`${methodName} failed`));
}

describe('saving', () => {
  test('a saved record is present after a relaunch', async () => {
    await (await launchStore()).saveEntry(entry);
    expect((await launchStore()).entries).toEqual({ [entry.id]: entry });
  });

  test('a deleted record is absent after a relaunch', async () => {
    await (await launchStore(createStorageItems({ entries: [entry] }))).deleteEntry(entry.id);
    expect((await launchStore()).entries).toEqual({});
  });

  test('saving one record among many writes one key', async () => {
    const products = Array.from({ length: 50 }, () => buildProduct());
    const state = await launchStore(createStorageItems({ products }));
    const setItemSpy = jest.spyOn(fakeAsyncStorage, 'setItem');
    await state.saveProduct({ ...products[7], name: 'Renamed' });
    expect(setItemSpy.mock.calls.map(([key]) => key)).toEqual([
      `tapespoon/products/${products[7].id}`,
    ]);
  });

  test('edits that queue up behind each other are written once, with the last value', async () => {
    const state = await launchStore();
    const setItemSpy = jest.spyOn(fakeAsyncStorage, 'setItem');
    await Promise.all([81, 82, 83].map((weightKg) => state.saveEntry({ ...entry, weightKg })));
    expect(setItemSpy.mock.calls.map(([, value]) => JSON.parse(value).data.weightKg)).toEqual([83]);
  });

  test('an edit made while its record is being written is written too', async () => {
    const state = await launchStore();
    let laterWrite;
    jest.spyOn(fakeAsyncStorage, 'setItem').mockImplementationOnce(async () => {
      laterWrite = state.saveEntry({ ...entry, weightKg: 79 });
    });
    await state.saveEntry(entry);
    await laterWrite;
    expect((await launchStore()).entries[entry.id].weightKg).toBe(79);
  });

  test('saving a recipe does not overwrite an edited basic product', async () => {
    const product = buildProduct({ name: 'My rice' });
    await (
      await launchStore(createStorageItems({ products: [product] }))
    ).saveRecipe(buildRecipe(), [{ ...product, name: 'Rice' }]);
    expect((await launchStore()).products[product.id].name).toBe('My rice');
  });

  test("erasing removes every key of the app and no other app's", async () => {
    const state = await launchStore({
      ...frozenItems,
      'tapespoon/quarantine/profile': DAMAGED_VALUE,
      other: 'kept',
    });
    await state.eraseAllData();
    expect([...storedItems.keys()]).toEqual(['other']);
  });
});

describe('a read that throws at launch', () => {
  test.each(['getAllKeys', 'getItem'])('a failing %s fails the load', async (methodName) => {
    injectFailure(methodName);
    expect((await launchStore(frozenItems)).loadStatus).toBe('failed');
  });

  test('nothing is written until loading has succeeded', async () => {
    injectFailure('getAllKeys');
    await (await launchStore(frozenItems)).saveProfile(buildProfile());
    expect(Object.fromEntries(storedItems)).toEqual(frozenItems);
  });

  test('a retry opens the data', async () => {
    const failure = injectFailure('getAllKeys');
    await launchStore(createStorageItems({ entries: [entry] }));
    failure.mockRestore();
    await getState().loadRecords('all');
    expect(getState()).toMatchObject({ loadStatus: 'ready', entries: { [entry.id]: entry } });
  });
});

describe('an unreadable record', () => {
  test.each([DAMAGED_VALUE, '', 'null', '{"version":1,"data":{"heightCm":"tall"}}'])(
    '%p is reported while the rest opens',
    async (value) => {
      const state = await launchStore({
        ...createStorageItems({ entries: [entry] }),
        [PROFILE_KEY]: value,
      });
      expect(state).toMatchObject({
        loadStatus: 'ready',
        entries: { [entry.id]: entry },
        unreadableRecords: [{ key: PROFILE_KEY }],
      });
    },
  );

  test('is left as it is by other writes', async () => {
    await (await launchStore({ [PROFILE_KEY]: DAMAGED_VALUE })).saveEntry(entry);
    expect(storedItems.get(PROFILE_KEY)).toBe(DAMAGED_VALUE);
  });

  test('is copied before a new value replaces it', async () => {
    await (await launchStore({ [PROFILE_KEY]: DAMAGED_VALUE })).saveProfile(buildProfile());
    expect(storedItems.get('tapespoon/quarantine/profile')).toBe(DAMAGED_VALUE);
  });

  test('a value over 2 MB does not fail the records read with it', async () => {
    jest.spyOn(fakeAsyncStorage, 'getItem').mockImplementation(async (key) => {
      if (storedItems.get(key).length > 2_000_000) throw new Error('Row too big for CursorWindow');
      return storedItems.get(key);
    });
    const state = await launchStore({
      ...createStorageItems({ entries: [entry] }),
      [PROFILE_KEY]: 'x'.repeat(2_100_000),
    });
    expect(state).toMatchObject({
      entries: { [entry.id]: entry },
      unreadableRecords: [{ key: PROFILE_KEY }],
    });
  });
});

describe('data from a newer version', () => {
  const newerItems = { [PROFILE_KEY]: '{"version":2,"data":{}}' };

  test('is detected', async () => {
    expect((await launchStore(newerItems)).loadStatus).toBe('newerVersion');
  });

  test('a write that it blocked does not block a later write of the same record', async () => {
    const state = await launchStore();
    const blockedWrite = state.saveEntry(entry);
    useAppStore.setState({ loadStatus: 'newerVersion' });
    await blockedWrite;
    await state.loadRecords('all');
    await state.saveEntry(entry);
    expect((await launchStore()).entries).toEqual({ [entry.id]: entry });
  });

  test.each(['saveProfile', 'eraseAllData'])('is not changed by %s', async (actionName) => {
    await (await launchStore(newerItems))[actionName](buildProfile());
    expect(Object.fromEntries(storedItems)).toEqual(newerItems);
  });
});

describe('a full disk', () => {
  test('reports the failure and keeps the change in memory', async () => {
    injectFailure('setItem');
    expect(await (await launchStore()).saveEntry(entry)).toBe(false);
    expect(getState().entries[entry.id]).toEqual(entry);
  });

  test('a retry stores the change', async () => {
    const failure = injectFailure('setItem');
    await (await launchStore()).saveEntry(entry);
    failure.mockRestore();
    await getState().retryFailedWrites();
    expect((await launchStore()).entries[entry.id]).toEqual(entry);
  });

  test('a retried deletion does not succeed while nothing can be written', async () => {
    const state = await launchStore(createStorageItems({ entries: [entry] }));
    injectFailure('setItem');
    jest.spyOn(fakeAsyncStorage, 'removeItem').mockRejectedValueOnce(new Error('Disk full'));
    await state.deleteEntry(entry.id);
    expect(await getState().retryFailedWrites()).toBe(false);
  });

  test('a late retry does not overwrite a newer value', async () => {
    const failure = injectFailure('setItem');
    await (await launchStore()).saveEntry(entry);
    failure.mockRestore();
    await getState().saveEntry({ ...entry, weightKg: 79 });
    await getState().retryFailedWrites();
    expect((await launchStore()).entries[entry.id].weightKg).toBe(79);
  });
});

describe('a kill between the writes of a merge', () => {
  test.each(['setItem', 'removeItem'])(
    'before %s keeps the moved measurement',
    async (methodName) => {
      const sourceEntry = buildEntry('2026-03-02', { waistCm: 90 });
      const state = await launchStore(createStorageItems({ entries: [entry, sourceEntry] }));
      injectFailure(methodName);
      await state.saveMergedEntry({ ...entry, waistCm: 90 }, sourceEntry.id);
      expect((await launchStore()).entries[sourceEntry.id]).toEqual(sourceEntry);
    },
  );
});

describe('selectors', () => {
  test('a picked product becomes the most recent', async () => {
    const products = [buildProduct({ updatedAt: '2026-02-01T00:00:00.000Z' }), buildProduct()];
    await (await launchStore(createStorageItems({ products }))).recordProductPick(products[1].id);
    expect(selectProductsRecentFirst(getState())).toEqual([products[1], products[0]]);
  });

  test('the 12-digit form of a code finds the product saved with 13 digits', async () => {
    const product = buildProduct({ barcode: '0036000291452' });
    expect(
      selectProductByBarcode(
        await launchStore(createStorageItems({ products: [product] })),
        '036000291452',
      ),
    ).toEqual(product);
  });
});

test('the frozen version 1 store opens whole', async () => {
  const { profile, usage, entries, products, recipes, drafts } = await launchStore(frozenItems);
  const loadedRecords = [
    profile,
    usage,
    ...[entries, products, recipes, drafts].flatMap(Object.values),
  ];
  expect(loadedRecords).toEqual(Object.values(frozenItems).map((value) => JSON.parse(value).data));
});
