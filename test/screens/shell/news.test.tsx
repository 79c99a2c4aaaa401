import { describe, expect, it, jest } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState, BackHandler, Linking, Platform } from "react-native";
import type { LiveMessage, Notification } from "@/domain/inbox/types";
import { apiFrom } from "@/src/api/api";
import { NoConnection } from "@/src/api/errors";
import type { Alerts } from "@/src/device/alerts";
import type { PushPermission } from "@/src/device/push-channel";
import { openApp } from "@/test/screens/support/phone";

const COMMUNITY = { id: "c1", name: "Jacaranda Court", address: "14 Marina Road" };
const UPDATE: Notification = {
  id: "n1",
  userId: "rosa",
  communityId: "c1",
  type: "community_update",
  refId: "u1",
  title: "Water off",
  body: "From ten until noon.",
  readAt: null,
  createdAt: "2027-03-01T09:00:00Z",
};

/** The app of someone who waits for approval, so that Home itself reads nothing more. */
async function start({ permission = "granted" as PushPermission, link = "gatelight://" } = {}) {
  const inbox: Notification[] = [];
  const send = {
    live: (_: LiveMessage) => {},
    push: (_: Notification) => {},
    tap: (_: Notification) => {},
  };
  const answers: Record<string, (input: object) => unknown> = {
    getMe: () => ({ id: "rosa", fullName: "Rosa Mendes" }),
    listMyMemberships: () => ({
      items: [{ communityId: "c1", status: "pending", community: COMMUNITY }],
    }),
    listNotifications: jest.fn(() => ({
      items: [...inbox],
      nextCursor: null,
      unreadCount: inbox.length,
    })),
    markRead: jest.fn(() => ({})),
    registerDevice: jest.fn(() => ({})),
    signOut: () => Promise.reject(new NoConnection()),
  };
  const alerts = {
    askPermission: jest.fn(async () => {}),
    show: jest.fn<Alerts["show"]>(async () => permission === "granted"),
    onOpen: (handler: typeof send.tap) => ((send.tap = handler), () => {}),
    clear: jest.fn(async () => {}),
  };
  const close = jest.fn();
  const app = await openApp({
    link,
    alerts,
    signedIn: { accessToken: "a", refreshToken: "r" },
    push: {
      register: async () => {},
      onMessage: (handler) => ((send.push = handler), () => {}),
      permissionState: async () => permission,
    },
    backend: () => ({
      api: apiFrom(async (name, input) => answers[name]?.(input) ?? new Promise(() => {})),
      live: { open: (listener) => ((send.live = listener), { wake() {}, close }) },
    }),
  });
  await waitFor(() => expect(alerts.askPermission).toHaveBeenCalled());
  return { app, inbox, send, alerts, answers, close };
}

describe("a notification", () => {
  it("alerts once if it arrives by both the feed and push", async () => {
    const { inbox, send, alerts, answers } = await start();
    inbox.push(UPDATE);
    await act(async () => {
      send.live({ type: "notification", notification: UPDATE });
      send.push({ ...UPDATE });
    });
    await screen.findByLabelText("Notifications, 1");
    expect(alerts.show.mock.calls).toEqual([[UPDATE]]);
    expect(answers.registerDevice).toHaveBeenCalledWith({
      platform: Platform.OS,
      token: expect.any(String),
    });
  });

  it("of a community update costs the server no further read", async () => {
    const { send, answers } = await start();
    await act(async () => send.live({ type: "notification", notification: UPDATE }));
    await screen.findByLabelText("Notifications, 1");
    expect(answers.listNotifications).toHaveBeenCalledTimes(1);
  });

  it("still fills the inbox, and shows as a toast, with permission denied", async () => {
    const { inbox, send, answers } = await start({ permission: "denied" });
    inbox.push(UPDATE);
    await act(async () => send.live({ type: "notification", notification: UPDATE }));
    fireEvent.press(await screen.findByLabelText("Notifications, 1"));
    await waitFor(() => expect(screen.getAllByText("Water off")).toHaveLength(2));
    expect(answers.registerDevice).not.toHaveBeenCalled();
  });

  it("opens by a link when its alert is tapped, and is marked read", async () => {
    const { inbox, send, answers } = await start();
    inbox.push(UPDATE);
    await act(async () => send.tap(UPDATE));
    await screen.findByText("From ten until noon.");
    expect(Linking.openURL).toHaveBeenLastCalledWith("gatelight:///notifications");
    expect(answers.markRead).toHaveBeenCalledWith({ ids: ["n1"] });
  });

  it("that came in the background is caught up on return", async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    const { inbox } = await start();
    inbox.push(UPDATE);
    await act(async () => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener("active");
    });
    expect(await screen.findByLabelText("Notifications, 1")).toBeTruthy();
  });

  it("leaves no toast or open feed for the next user", async () => {
    const { app, send, close } = await start({ permission: "denied" });
    await act(async () => send.live({ type: "notification", notification: UPDATE }));
    await screen.findByText("Water off");
    await act(() => app.session.signOut());
    await screen.findByText("Forgot password?");
    expect(screen.queryByText("Water off")).toBeNull();
    expect(close).toHaveBeenCalled();
  });
});

describe("a link", () => {
  it.each(["gatelight://", "exp://192.168.1.5:8081/--/"])(
    "at %s opens from a cold start, over Home",
    async (origin) => {
      await start({ link: `${origin}communities/c1/update` });
      await screen.findByText("Post update");
      fireEvent.press(screen.getByLabelText("Back"));
      expect(await screen.findByText(/The admins have your request/)).toBeTruthy();
    },
  );
});

it("asks before the system's Back discards a form", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const { app } = await start();
  await app.openLink("gatelight://communities/c1/update");
  const title = await screen.findByLabelText("Title");
  await act(async () => fireEvent.changeText(title, "Water"));

  await act(async () => void listen.mock.calls.findLast(([, onBack]) => onBack()));
  fireEvent.press(await screen.findByText("Discard"));
  expect(await screen.findByText(/The admins have your request/)).toBeTruthy();
});
