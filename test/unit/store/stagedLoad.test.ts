import { createStorageItems } from '@/dev/storageItems';
import { useAppStore } from '@/store/useAppStore';

import frozenItems from '../../fixtures/store-v1.json';
import { buildEntry, buildProduct, buildProfile } from '../../support/builders';
import { fakeAsyncStorage, storedItems } from '../../support/fakeAsyncStorage';
import { resetStore } from '../../support/resetStore';

const profile = buildProfile();
const entry = buildEntry('2026-03-01', { weightKg: 80 });
const product = buildProduct();
const productKey = `tapespoon/products/${product.id}`;
const items = createStorageItems({ profile, entries: [entry], products: [product] });
const { getState } = useAppStore;

async function loadGroups(storageItems, groups) {
  resetStore(storageItems);
  for (const group of groups) await getState().loadRecords(group);
  return getState();
}

function failReadsOf(failingKey) {
  jest.spyOn(fakeAsyncStorage, 'getItem').mockImplementation(async (key) => {
    if (key === failingKey) throw new Error('Row too big for CursorWindow');
    return storedItems.get(key);
  });
}

describe('after the body records', () => {
  test('the profile and the journal are loaded', async () => {
    expect(await loadGroups(items, ['body'])).toMatchObject({
      loadStatus: 'partial',
      profile,
      entries: { [entry.id]: entry },
    });
  });

  test('no product has been read', async () => {
    const getItemSpy = jest.spyOn(fakeAsyncStorage, 'getItem');
    await loadGroups(items, ['body']);
    expect(getItemSpy).not.toHaveBeenCalledWith(productKey);
  });

  test.each(['saveProduct', 'eraseAllData'])('%s changes nothing', async (actionName) => {
    await (await loadGroups(items, ['body']))[actionName](buildProduct());
    expect(Object.fromEntries(storedItems)).toEqual(items);
  });
});

describe('after both groups', () => {
  const groups = ['body', 'remaining'];

  test('the frozen version 1 store is whole', async () => {
    const state = await loadGroups(frozenItems, groups);
    const collections = [state.entries, state.products, state.recipes, state.drafts];
    expect([state.profile, state.usage, ...collections.flatMap(Object.values)]).toEqual(
      Object.values(frozenItems).map((value) => JSON.parse(value).data),
    );
  });

  test.each(['tapespoon/profile', productKey])('a damaged %s is reported once', async (key) => {
    expect(await loadGroups({ ...items, [key]: '{' }, groups)).toMatchObject({
      loadStatus: 'ready',
      unreadableRecords: [{ key }],
    });
  });

  test.each(['tapespoon/profile', productKey])('a newer version of %s is detected', async (key) => {
    const state = await loadGroups({ ...items, [key]: '{"version":2,"data":{}}' }, groups);
    expect(state.loadStatus).toBe('newerVersion');
  });

  test.each(['tapespoon/profile', productKey])(
    'a failed read of %s, alone in its group, does not fail the load',
    async (key) => {
      failReadsOf(key);
      const state = await loadGroups(createStorageItems({ profile, products: [product] }), groups);
      expect(state).toMatchObject({ loadStatus: 'ready', unreadableRecords: [{ key }] });
    },
  );

  test('starting again after a crash keeps a change that awaits a retry', async () => {
    const state = await loadGroups(items, groups);
    jest.spyOn(fakeAsyncStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await state.saveEntry({ ...entry, weightKg: 79 });
    await state.loadRecords('body');
    expect(getState().entries[entry.id].weightKg).toBe(79);
  });

  test('a storage that starts to fail between the groups fails the load', async () => {
    await loadGroups(items, ['body']);
    jest.spyOn(fakeAsyncStorage, 'getItem').mockRejectedValue(new Error('getItem failed'));
    await getState().loadRecords('remaining');
    expect(getState().loadStatus).toBe('failed');
  });
});

describe('another browser tab', () => {
  const renamedProduct = { ...product, name: 'Renamed' };

  function renameProductExternally() {
    const rawValue = createStorageItems({ products: [renamedProduct] })[productKey];
    storedItems.set(productKey, rawValue);
    return getState().applyExternalWrites([[productKey, rawValue]]);
  }

  test('its write between the groups is kept', async () => {
    await loadGroups(items, ['body']);
    await renameProductExternally();
    await getState().loadRecords('remaining');
    expect(getState().products[product.id]).toEqual(renamedProduct);
  });

  test('its write during a load is not overwritten by that load', async () => {
    await loadGroups(items, ['body']);
    let externalWrite;
    jest.spyOn(fakeAsyncStorage, 'getItem').mockImplementationOnce(async (key) => {
      externalWrite = renameProductExternally();
      return items[key];
    });
    await getState().loadRecords('remaining');
    await externalWrite;
    expect(getState().products[product.id]).toEqual(renamedProduct);
  });

  test('clearing the storage between the groups also clears the journal', async () => {
    await loadGroups(items, ['body']);
    storedItems.clear();
    await getState().applyExternalWrites(null);
    expect(getState().entries).toEqual({});
  });
});
