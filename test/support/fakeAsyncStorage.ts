/** In-memory AsyncStorage. Inject a fault with jest.spyOn. */
export const storedItems = new Map<string, string>();

export const fakeAsyncStorage = {
  getAllKeys: async () => [...storedItems.keys()],
  getItem: async (key) => storedItems.get(key) ?? null,
  setItem: async (key, value) => {
    storedItems.set(key, value);
  },
  removeItem: async (key) => {
    storedItems.delete(key);
  },
  multiGet: (keys) =>
    Promise.all(keys.map(async (key) => [key, await fakeAsyncStorage.getItem(key)])),
  // Not atomic, like the iOS and web implementations.
  multiSet: async (pairs) => {
    for (const [key, value] of pairs) await fakeAsyncStorage.setItem(key, value);
  },
  multiRemove: async (keys) => {
    for (const key of keys) await fakeAsyncStorage.removeItem(key);
  },
};
