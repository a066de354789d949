import AsyncStorage from "@react-native-async-storage/async-storage";

import { keysUnder, ownerKey, storeEvicting, type Owner } from "@/lib/offline/userCache";
import type { Prompt } from "./prompt";

export type PromptStorage = {
  load: () => Promise<Prompt[]>;
  save: (prompt: Prompt) => Promise<void>;
  remove: (paymentId: string) => Promise<void>;
};

/** One user's unfinished prompts on one server. They outlast a restart and a sign-out. */
export function createPromptStorage(owner: Owner): PromptStorage {
  const prefix = `prompt:${ownerKey(owner)}`;
  return {
    async load() {
      const entries = await AsyncStorage.multiGet(await keysUnder(prefix));
      return entries.flatMap(([, json]) => (json ? [JSON.parse(json) as Prompt] : []));
    },
    save: (prompt) => storeEvicting(prefix + prompt.request.id, JSON.stringify(prompt)),
    remove: (paymentId) => AsyncStorage.removeItem(prefix + paymentId),
  };
}
