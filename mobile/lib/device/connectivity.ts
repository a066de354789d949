import NetInfo from "@react-native-community/netinfo";

// NetInfo would otherwise call Google to test the connection. Only our own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the phone has a network, now and on each change. Returns the way to stop. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
