import { countOf } from "@/domain/common/text";
import { WEB_APP_PATH } from "@/domain/common/web-app";
import type { Notification } from "@/domain/inbox/types";
import { MAIL_OPTIONS } from "@/domain/requests/mail";
import type { Letter } from "@/server/src/platform/letter";

export type DigestItem = Pick<Notification, "type" | "title" | "body"> & { communityName: string };

/** `items` are the first few of `types`, which has one entry for each notification gathered. */
export function digestLetter(
  items: DigestItem[],
  types: Notification["type"][],
  publicUrl: string,
): Letter {
  const toDecide = types.every((type) => MAIL_OPTIONS.approvals.types.includes(type));
  const ending = {
    action: toDecide
      ? { label: "Open Requests", url: `${publicUrl}${WEB_APP_PATH}/requests` }
      : { label: "Open Notifications", url: `${publicUrl}${WEB_APP_PATH}/notifications` },
    footnote: "You can choose what reaches you by e-mail in Gatelight's Settings.",
  };
  const [only] = items;
  if (only && types.length === 1) {
    const subject = `${only.communityName}: ${only.title}`;
    return { subject, heading: only.title, paragraphs: [only.body], ...ending };
  }

  const places = new Set(items.map((item) => item.communityName));
  const heading = toDecide
    ? `${types.length} requests are waiting for your approval`
    : countOf(types.length, "new notification");
  const lines = items.map(({ title, body, communityName }) =>
    places.size > 1 ? `${title} (${communityName}): ${body}` : `${title}: ${body}`,
  );
  if (types.length > items.length) lines.push(`And ${types.length - items.length} more`);
  const subject = places.size === 1 ? `${only?.communityName}: ${heading}` : heading;
  return { subject, heading, paragraphs: [], items: lines, ...ending };
}
