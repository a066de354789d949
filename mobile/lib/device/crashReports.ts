import { scrubPersonalData, type Role } from "@county-revenue/core";
import type * as Firebase from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";
import { Platform } from "react-native";

let firebase: typeof Firebase | undefined;

/** A copy with no personal data. Stack frames stay whole, because their long offsets locate the fault. */
function scrubbed(thrown: unknown): Error {
  const original = thrown instanceof Error ? thrown : new Error(String(thrown));
  const copy = new Error(scrubPersonalData(original.message));
  const frames =
    thrown instanceof Error ? original.stack?.replace(original.message, "").match(/^\s+at .*$/gm) : null;
  copy.name = original.name;
  copy.stack = [`${copy.name}: ${copy.message}`, ...(frames ?? [])].join("\n");
  return copy;
}

/** Does nothing in a build made without a county's Firebase files, which has no native Firebase to load. */
export function startCrashReports(): void {
  const enabled = Constants.expoConfig?.extra?.crashReports as Record<string, boolean> | undefined;
  if (!enabled?.[Platform.OS]) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it in every build
  firebase = require("@react-native-firebase/crashlytics") as typeof Firebase;
  firebase.getCrashlytics();
  // Crashlytics has just installed its own handler for uncaught errors, which would send their text as it is.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(scrubbed(error), isFatal));
}

export function identifyInCrashReports(userId = "", role: Role | "" = ""): void {
  void firebase?.setUserId(firebase.getCrashlytics(), userId);
  void firebase?.setAttribute(firebase.getCrashlytics(), "role", role);
}

export function reportError(error: unknown): void {
  firebase?.recordError(firebase.getCrashlytics(), scrubbed(error));
}
