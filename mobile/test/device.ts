/** The phone's keychain and radio, as the tests see them. */

export const keychain = new Map<string, string>();

export const secureStore = {
  getItemAsync: async (key: string) => keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void keychain.set(key, value),
  deleteItemAsync: async (key: string) => void keychain.delete(key),
};

type Listener = (state: { isConnected: boolean }) => void;
const listeners = new Set<Listener>();

export const network = {
  isConnected: true,
  setConnected(isConnected: boolean) {
    network.isConnected = isConnected;
    listeners.forEach((listener) => listener({ isConnected }));
  },
};

export const netInfo = {
  configure: () => {},
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected: network.isConnected });
    return () => listeners.delete(listener);
  },
};
