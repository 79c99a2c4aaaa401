import { execFile } from "node:child_process";
import { createRequire } from "node:module";
import { promisify } from "node:util";
import { describe, expect, it } from "vitest";
import { LIGHT_PALETTE } from "@/domain/common/palette";
import { WEB_APP_PATH } from "@/domain/common/web-app";

const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
const { stdout } = await promisify(execFile)(
  process.execPath,
  [expo, "config", "--type", "introspect", "--json"],
  { env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
);
const config = JSON.parse(stdout);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

describe("the phone apps' configuration", () => {
  it("asks Android users for the camera and notifications, and nothing else", () => {
    const asked = (manifest["uses-permission"] as { $: Record<string, string> }[])
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
    // The network and the vibration of haptics are granted with no question.
    expect(asked.sort()).toEqual(["CAMERA", "INTERNET", "POST_NOTIFICATIONS", "VIBRATE"]);
  });

  it("asks iOS users for the camera alone, and says why", () => {
    const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(reasons).toEqual(["NSCameraUsageDescription"]);
    expect(ios.infoPlist.NSCameraUsageDescription).toMatch(/scan visitors' passes/);
  });

  it("keeps the cache out of Android's backups", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("opens gatelight:// links on both", () => {
    expect(JSON.stringify(manifest.application[0].activity)).toContain(
      '"android:scheme":"gatelight"',
    );
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("gatelight");
  });

  it("keeps Android from restarting the app when a scanner connects", () => {
    const changes = manifest.application[0].activity[0].$["android:configChanges"].split("|");
    expect(changes).toEqual(expect.arrayContaining(["keyboard", "keyboardHidden", "navigation"]));
  });

  it("isn't mirrored on a right-to-left phone", () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(JSON.stringify(android.strings)).toMatch(/_supportsRTL"[^}]*},"_":"false"/);
  });

  it("tells Gradle where notifee's library is", () => {
    expect(JSON.stringify(android.gradleProperties)).toContain(
      "@notifee/react-native/android/libs",
    );
  });

  it("agrees with the source on the brand colour and the web build's path", () => {
    expect(config.primaryColor).toBe(LIGHT_PALETTE.brand);
    expect(config.experiments.baseUrl).toBe(WEB_APP_PATH);
  });
});
