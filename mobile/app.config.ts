import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";

import { version } from "./package.json";

const GROUND = "#0b0d14";
const ACCENT = "#5b2eff";
/** Android's default of 6 MB is too little for a zone's payers and a day's queue. */
const STORAGE_MB = 64;

const settings = process.env as Record<string, string | undefined>;
const appId = settings.APP_ID || "ke.county.revenue";
const androidFirebaseFile = settings.GOOGLE_SERVICES_JSON || undefined;
const iosFirebaseFile = settings.GOOGLE_SERVICES_PLIST || undefined;

const firebasePlugins: NonNullable<ExpoConfig["plugins"]> = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

const config: ExpoConfig = {
  name: "County Revenue",
  slug: "county-revenue",
  scheme: "county-revenue",
  version,
  icon: "./assets/icon.png",
  backgroundColor: GROUND,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: appId, supportsTablet: true, googleServicesFile: iosFirebaseFile },
  android: {
    package: appId,
    googleServicesFile: androidFirebaseFile,
    // The cache holds payers' phones and ID numbers, which must not reach a personal Google account.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: ACCENT,
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: GROUND, lang: "en" },
  experiments: { baseUrl: "/app" },
  extra: { crashReports: { android: Boolean(androidFirebaseFile), ios: Boolean(iosFirebaseFile) } },
  plugins: [
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 120, backgroundColor: GROUND }],
    ["expo-secure-store", { configureAndroidBackup: false, faceIDPermission: false }],
    "@react-native-community/datetimepicker",
    ...(androidFirebaseFile || iosFirebaseFile ? firebasePlugins : []),
  ],
};

export default withGradleProperties(config, (gradle) => {
  const key = "AsyncStorage_db_size_in_MB";
  gradle.modResults = [
    ...gradle.modResults.filter((line) => line.type !== "property" || line.key !== key),
    { type: "property", key, value: String(STORAGE_MB) },
  ];
  return gradle;
});
