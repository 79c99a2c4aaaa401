import { beforeEach, expect, it, jest } from "@jest/globals";
import notifee, { AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import type { Notification } from "@/domain/inbox/types";
import { notifeeAlerts } from "@/src/device/phone/alerts";

jest.mock("@notifee/react-native", () => jest.requireActual("@notifee/react-native/jest-mock"));

const system = jest.mocked(notifee);
const NOTE = { id: "n1", title: "Ana <3 & Bola", body: "At the gate" } as Notification;

beforeEach(() => void jest.clearAllMocks());

it("shows typed text as it is, under the notification's own id", async () => {
  expect(await notifeeAlerts().show(NOTE)).toBe(true);
  const title = Platform.OS === "android" ? "Ana &lt;3 &amp; Bola" : NOTE.title;
  expect(system.displayNotification.mock.calls).toMatchObject([[{ id: "n1", title }]]);
});

it("shows nothing when permission is denied", async () => {
  system.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  } as never);
  expect(await notifeeAlerts().show(NOTE)).toBe(false);
  expect(system.displayNotification).not.toHaveBeenCalled();
});

it("leaves the news to a toast when its channel is switched off", async () => {
  system.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await notifeeAlerts().show(NOTE)).toBe(false);
});

it("keeps a tap until the app listens, and takes no dismissal for one", async () => {
  const alerts = notifeeAlerts();
  await alerts.show(NOTE);
  const detail = { notification: system.displayNotification.mock.calls[0]![0] };
  const emit = system.onForegroundEvent.mock.calls[0]![0];
  const opened = jest.fn();

  emit({ type: EventType.PRESS, detail });
  alerts.onOpen(opened);
  emit({ type: EventType.DISMISSED, detail });
  expect(opened.mock.calls).toEqual([[NOTE]]);
});
