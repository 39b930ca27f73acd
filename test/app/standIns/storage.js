/** An in-memory AsyncStorage. It also serves as the secure store. */
export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async (key) => entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

export function createMemoryPhotoStore() {
  const { setItem, getItem, removeItem } = createMemoryStorage();
  return { savePhoto: setItem, getUri: getItem, removePhoto: removeItem };
}
