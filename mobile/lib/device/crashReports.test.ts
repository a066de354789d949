import * as firebase from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import { identifyInCrashReports, reportError, startCrashReports } from "./crashReports";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(() => "crashlytics"),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
  setUserId: jest.fn(),
}));

it("stays off without Firebase files, and with them sends only an id, a role and scrubbed text", () => {
  const uncaught = jest.fn();
  let handler = uncaught;
  globalThis.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };

  startCrashReports();
  reportError(new Error("early"));
  expect(firebase.getCrashlytics).not.toHaveBeenCalled();

  Constants.expoConfig.extra.crashReports = { android: true, ios: true };
  startCrashReports();
  identifyInCrashReports("u1", "collector");
  reportError(new Error("No payer has 0712 345 678"));
  handler(new Error("No payer has 254712345678"), true);

  expect(firebase.setUserId.mock.calls).toEqual([["crashlytics", "u1"]]);
  expect(firebase.setAttribute.mock.calls).toEqual([["crashlytics", "role", "collector"]]);
  for (const sent of [firebase.recordError.mock.calls[0][1], uncaught.mock.calls[0][0]]) {
    expect(sent.message).toBe("No payer has [number]");
    expect(sent.stack).toMatch(/^Error: No payer has \[number\]\n\s+at /);
  }
});
