import { createHttpApi, systemClock, type Api, type Clock, type HttpApiOptions } from "@county-revenue/core";
import { fetch } from "expo/fetch";
import { Platform } from "react-native";

/** What the app takes from outside itself. Tests pass the in-memory stand-in and a fake clock. */
export type Dependencies = {
  /** Also tells one server's stored data from another's. */
  serverUrl: string;
  connect: (options: Pick<HttpApiOptions, "getToken" | "onServerTime">) => Api;
  /** The phone's own clock, which may be far off. Screens want `useServerClock`. */
  clock: Clock;
};

/** The address without a final slash, or null if it is missing or would send tokens in the clear. */
export function checkServerUrl(setting: string | undefined, allowHttp: boolean): string | null {
  const url = setting?.trim().replace(/\/+$/, "") ?? "";
  return (allowHttp ? /^https?:\/\/\S+$/i : /^https:\/\/\S+$/i).test(url) ? url : null;
}

export function liveDependencies(): Dependencies | null {
  const serverUrl =
    Platform.OS === "web"
      ? window.location.origin
      : checkServerUrl(process.env.EXPO_PUBLIC_SERVER_URL, __DEV__);
  if (serverUrl === null) return null;
  return {
    serverUrl,
    // Expo's fetch streams a response, which an export needs.
    connect: (options) => createHttpApi({ ...options, baseUrl: serverUrl, fetch }),
    clock: systemClock,
  };
}
