import { LIGHT_PALETTE as colours } from "@/domain/common/palette";
import { html } from "./html";
import type { Mail } from "./senders";

/** What an e-mail says. All of it is plain text. */
export interface Letter {
  subject: string;
  heading: string;
  paragraphs: string[];
  items?: string[];
  code?: string;
  action?: { label: string; url: string };
  /** Why the reader got it, or what to do if it wasn't meant for them. */
  footnote?: string;
}

function asText({ heading, paragraphs, items, code, action, footnote }: Letter): string {
  const list = items?.map((item) => `- ${item}`).join("\n");
  const link = action && `${action.label}: ${action.url}`;
  return `${[heading, ...paragraphs, list, code, link, footnote, "Gatelight"].filter(Boolean).join("\n\n")}\n`;
}

// Mail programs drop style sheets and ignore most layout, so this is a table with inline styles.
function asHtml({ subject, heading, paragraphs, items, code, action, footnote }: Letter): string {
  const styles = {
    body: `margin:0;padding:24px 12px;background:${colours.page};color:${colours.ink};font:16px/1.5 -apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif`,
    brand: `padding:16px 24px;border-radius:16px 16px 0 0;background:${colours.brand};color:${colours.onFill};font-size:18px;font-weight:700`,
    card: `padding:24px;border:1px solid ${colours.edge};border-top:0;border-radius:0 0 16px 16px;background:${colours.card}`,
    code: `margin:20px 0;padding:16px;border:1px solid ${colours.edge};border-radius:12px;background:${colours.page};font:700 28px/1 Menlo,Consolas,monospace;letter-spacing:4px;text-align:center`,
    button: `display:inline-block;padding:14px 28px;border-radius:26px;background:${colours.action};color:${colours.onFill};font-weight:700;text-decoration:none`,
    footnote: `padding:16px 24px;color:${colours.inkSoft};font-size:13px`,
  };
  // prettier-ignore
  return html`<!doctype html><html lang="en">
    <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
    <body style="${styles.body}">
      <table role="presentation" align="center" width="100%" cellspacing="0" style="max-width:520px">
        <tr><td style="${styles.brand}">Gatelight</td></tr>
        <tr><td style="${styles.card}">
          <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">${heading}</h1>
          ${paragraphs.map((text) => html`<p style="margin:0 0 12px;white-space:pre-line">${text}</p>`)}
          ${items && html`<ul style="padding-left:20px">${items.map((item) => html`<li>${item}</li>`)}</ul>`}
          ${code && html`<p style="${styles.code}">${code}</p>`}
          ${action && html`<p style="margin:20px 0 0"><a href="${action.url}" style="${styles.button}">${action.label}</a></p>`}
        </td></tr>
        <tr><td style="${styles.footnote}">${footnote}</td></tr>
      </table>
    </body></html>`.markup;
}

export function renderLetter(letter: Letter): Omit<Mail, "to"> {
  return { subject: letter.subject, text: asText(letter), html: asHtml(letter) };
}
