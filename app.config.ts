import type { ExpoConfig } from "expo/config";

/** The palette's `brand`. Expo reads this file on its own, so it can't import the app's source. */
const BRAND = "#6C3FC0";

/** Expo's template and the libraries' own manifests ask for these, and Gatelight uses none. */
const UNUSED_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY",
  "BROADCAST_CLOSE_SYSTEM_DIALOGS",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_DATA_SYNC",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "USE_FULL_SCREEN_INTENT",
  "WRITE_EXTERNAL_STORAGE",
];

const config: ExpoConfig = {
  name: "Gatelight",
  slug: "gatelight",
  description: "Visitor gate passes for residential communities",
  version: "1.1.0",
  scheme: "gatelight",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND,
  ios: { bundleIdentifier: "app.gatelight", supportsTablet: true },
  android: {
    package: "app.gatelight",
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND },
    allowBackup: false,
    permissions: ["android.permission.CAMERA", "android.permission.POST_NOTIFICATIONS"],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: BRAND, lang: "en" },
  experiments: { baseUrl: "/app" },
  plugins: [
    "./scripts/notification-icon-plugin.cjs",
    "./scripts/scanner-plugin.cjs",
    // The app is in English. Mirrored for an Arabic or Hebrew phone, a code would read backwards.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-camera",
      {
        cameraPermission:
          "Gatelight uses the camera to scan visitors' passes at the gate. It keeps no pictures.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: BRAND },
    ],
    [
      "expo-build-properties",
      { android: { extraMavenRepos: ["../../node_modules/@notifee/react-native/android/libs"] } },
    ],
  ],
};

export default config;
