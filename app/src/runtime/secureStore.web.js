// Browsers have no keychain. sessionStorage is scoped to one tab, and is erased when the tab closes.
export const secureStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
