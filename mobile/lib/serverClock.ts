import { addMilliseconds, MINUTE_MS, type Clock } from "@county-revenue/core";
import AsyncStorage from "@react-native-async-storage/async-storage";

const STORAGE_KEY = "serverClockOffset";

export type ServerClock = Clock & { observe: (serverNow: Date) => void; restore: () => Promise<void> };

/** The server's time, as the phone's clock plus the offset that the last answer showed. */
export function createServerClock(phone: Clock): ServerClock {
  let offset = 0;
  let stored = 0;
  return {
    now: () => addMilliseconds(phone.now(), offset),
    observe(serverNow) {
      if (Number.isNaN(serverNow.getTime())) return;
      offset = serverNow.getTime() - phone.now().getTime();
      if (Math.abs(offset - stored) < MINUTE_MS) return;
      stored = offset;
      // Kept so that a bill made after an offline restart still gets the right dates.
      AsyncStorage.setItem(STORAGE_KEY, String(offset)).catch(() => {});
    },
    async restore() {
      offset = stored = Number(await AsyncStorage.getItem(STORAGE_KEY).catch(() => null));
    },
  };
}
