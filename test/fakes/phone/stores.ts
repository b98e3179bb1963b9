export const createFakeStorage = () => {
  const items = new Map<string, string>();

  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      items.set(key, value);
    },
    removeItem: async (key: string) => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
};

export const createFakeKeychain = () => {
  const { items, getItem, setItem, removeItem } = createFakeStorage();

  return {
    items,
    get: getItem,
    set: setItem,
    remove: removeItem,
    clear: async () => items.clear(),
  };
};
