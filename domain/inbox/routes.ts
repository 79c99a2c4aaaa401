import { answers } from "@/domain/api/route";
import {
  choice,
  cursor,
  exactText,
  fields,
  id,
  line,
  list,
  paragraphs,
} from "@/domain/common/fields";
import {
  type CommunityUpdate,
  DEVICE_PLATFORMS,
  type DeviceToken,
  type Inbox,
  type UnreadCount,
} from "./types";

export const MAX_MARKED_AT_ONCE = 200;
const UPDATE_LIMITS = { title: 100, body: 2000 };

export const updateFields = fields({
  title: line("Enter a title", 1, UPDATE_LIMITS.title),
  body: paragraphs("Enter a message", UPDATE_LIMITS.body),
});

export const inboxRoutes = {
  listNotifications: answers<Inbox>().to({
    method: "GET",
    path: "/notifications",
    summary: "List the caller's notifications, newest first, with how many are unread",
    access: "user",
    input: fields({ cursor: cursor() }),
  }),
  markRead: answers<UnreadCount>().to({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark some of the caller's notifications as read",
    access: "user",
    input: fields({
      ids: list(
        id().required("Not a valid id"),
        MAX_MARKED_AT_ONCE,
        `Mark at most ${MAX_MARKED_AT_ONCE} at once`,
      ).required("Send the notifications' ids"),
    }),
  }),
  markAllRead: answers<UnreadCount>().to({
    method: "POST",
    path: "/notifications/read-all",
    summary: "Mark all of the caller's notifications as read",
    access: "user",
  }),
  registerDevice: answers<DeviceToken>().to({
    method: "POST",
    path: "/me/device-tokens",
    summary: "Set this sign-in's push token, which ends with the sign-in",
    access: "user",
    input: fields({
      platform: choice(DEVICE_PLATFORMS).required("Name the platform"),
      token: exactText().required("Send the token").max(1000, "Use at most 1000 characters"),
    }),
  }),
  postUpdate: answers<CommunityUpdate>().to({
    method: "POST",
    path: "/communities/:communityId/updates",
    summary: "Post an update to every approved member's inbox",
    access: "admin",
    input: updateFields,
  }),
};
