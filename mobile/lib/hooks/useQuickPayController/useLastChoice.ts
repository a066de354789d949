import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { ownerKey } from "@/lib/offline/userCache";

export type Choice = { streamId?: string; zoneId?: string };

/** The stream and zone last used, or undefined while they are read. Two ids, so they may outlast a sign-out. */
export function useLastChoice(): [Choice | undefined, (change: Choice) => void] {
  const { serverUrl, user } = useSession();
  const key = `quickPay:${ownerKey({ serverUrl, userId: user.id })}`;
  const [choice, setChoice] = useState<Choice>();

  useEffect(() => {
    AsyncStorage.getItem(key)
      .then((json) => setChoice(JSON.parse(json ?? "{}") as Choice))
      .catch(() => setChoice({}));
  }, [key]);

  function choose(change: Choice): void {
    const next = { ...choice, ...change };
    setChoice(next);
    AsyncStorage.setItem(key, JSON.stringify(next)).catch(() => {});
  }

  return [choice, choose];
}
