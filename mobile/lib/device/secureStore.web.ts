/** A browser has no keychain. Session storage survives a reload and ends with the tab, as a shared desk needs. */
export const secureStore = {
  read: (key: string): Promise<string | null> => Promise.resolve().then(() => sessionStorage.getItem(key)),
  write: (key: string, value: string): Promise<void> =>
    Promise.resolve().then(() => sessionStorage.setItem(key, value)),
  remove: (key: string): Promise<void> => Promise.resolve().then(() => sessionStorage.removeItem(key)),
};
