import { html, type Html } from "@/server/src/platform/html";
import type { WebPage } from "./frame";
import { type PageTone, toneIcon } from "./parts";

export interface PageStatus {
  tone: PageTone;
  label: string;
  /** A sentence on what to do next. */
  note: string;
}

/** A page that says one thing, and nothing of who or where. */
export function messagePage({ tone, label, note }: PageStatus, action?: Html): WebPage {
  return {
    title: label,
    body: html`<article class="card body center">
      <p class="disc ${tone}">${toneIcon(tone)}</p>
      <h1>${label}</h1>
      <p class="note">${note}</p>
      ${action}
    </article>`,
  };
}

export const UNKNOWN_LINK: WebPage = {
  ...messagePage({
    tone: "danger",
    label: "Link not found",
    note: "Check that you have the whole link, or ask for it to be sent again.",
  }),
  statusCode: 404,
};
