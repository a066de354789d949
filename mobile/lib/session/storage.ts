import type { Session } from "@county-revenue/core";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { secureStore } from "@/lib/device/secureStore";

const TICKET_KEY = "session";
const profileKey = (userId: string): string => `profile:${userId}`;

/** The token, and the times by the phone's clock that its limits count from. */
export type Ticket = {
  token: string;
  serverUrl: string;
  userId: string;
  startedAt: number;
  lastActiveAt: number;
};

// A failed write only means signing in again after a restart, so it must not stop the day's work.
const ignore = (): void => {};

export function saveTicket(ticket: Ticket): Promise<void> {
  return secureStore.write(TICKET_KEY, JSON.stringify(ticket)).catch(ignore);
}

/** Kept apart from the ticket because an official's zones can outgrow a keychain entry. */
export function saveProfile(session: Session): Promise<void> {
  return AsyncStorage.setItem(profileKey(session.user.id), JSON.stringify(session)).catch(ignore);
}

export async function loadSession(serverUrl: string): Promise<{ ticket: Ticket; session: Session } | null> {
  try {
    const ticket = JSON.parse((await secureStore.read(TICKET_KEY)) ?? "null") as Ticket | null;
    if (ticket?.serverUrl !== serverUrl) return null;
    const profile = await AsyncStorage.getItem(profileKey(ticket.userId));
    return profile ? { ticket, session: JSON.parse(profile) as Session } : null;
  } catch {
    return null;
  }
}

export async function forgetSession(userId: string): Promise<void> {
  await Promise.allSettled([secureStore.remove(TICKET_KEY), AsyncStorage.removeItem(profileKey(userId))]);
}
