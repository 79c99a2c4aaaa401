import { answers } from "@/domain/api/route";
import { choice, fields, list } from "@/domain/common/fields";
import { MAIL_KINDS } from "./mail";
import type { MailChoices, RequestCounts } from "./types";

export const requestRoutes = {
  countRequests: answers<RequestCounts>().to({
    method: "GET",
    path: "/me/request-counts",
    summary: "Count the walk-ins and approvals that wait for the caller",
    access: "user",
  }),
  getMailChoices: answers<MailChoices>().to({
    method: "GET",
    path: "/me/mail-choices",
    summary: "Read which kinds of notification also reach the caller's confirmed address",
    access: "user",
  }),
  setMailChoices: answers<MailChoices>().to({
    method: "PATCH",
    path: "/me/mail-choices",
    summary: "Choose which kinds of notification also reach the caller's confirmed address",
    access: "user",
    input: fields({
      kinds: list(
        choice(MAIL_KINDS).required("Choose a kind"),
        MAIL_KINDS.length,
        "Name each kind once",
      ).required("Send a list of kinds, which may be empty"),
    }),
  }),
};
