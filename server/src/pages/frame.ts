import { createHash } from "node:crypto";
import type { FastifyReply } from "fastify";
import { MARK } from "@/domain/common/mark";
import { LIGHT_PALETTE } from "@/domain/common/palette";
import { html, type Html, trustedHtml } from "@/server/src/platform/html";
import { STYLE } from "./style";

/** A page for somebody with no app. It has no scripts, and loads nothing. */
export interface WebPage {
  title: string;
  body: Html;
  /** 200 where absent. */
  statusCode?: number;
}

/** A page's address is a secret, which caches, referrers and search engines must not learn. */
export const PRIVATE_HEADERS = {
  "cache-control": "no-store",
  "referrer-policy": "no-referrer",
  "x-robots-tag": "noindex, nofollow",
};

const CONTENT_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash("sha256").update(STYLE).digest("base64")}'`,
  "img-src data:",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ");

const { brand, onFill, lamp } = LIGHT_PALETTE;
export const LOGO = [
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK.viewBox}" aria-hidden="true">`,
  `<rect width="100" height="100" rx="26" fill="${brand}"/>`,
  `<path d="${MARK.light}" fill="${lamp}"/>`,
  `<g fill="none" stroke="${onFill}" stroke-linecap="round">`,
  `<path d="${MARK.arch}" stroke-width="${MARK.archWidth}"/>`,
  `<path d="${MARK.bars}" stroke-width="${MARK.barWidth}"/>`,
  "</g></svg>",
].join("");

// The policy names the hash of exactly these characters, so no template may add space to them.
const STYLE_ELEMENT = trustedHtml(`<style>${STYLE}</style>`);

export function sendPage(reply: FastifyReply, page: WebPage): FastifyReply {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no" />
        <title>${page.title} · Gatelight</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO)}" />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>${trustedHtml(LOGO)}Gatelight</header>
        <main>${page.body}</main>
      </body>
    </html>`;
  return reply
    .code(page.statusCode ?? 200)
    .headers({ ...PRIVATE_HEADERS, "content-security-policy": CONTENT_POLICY })
    .type("text/html; charset=utf-8")
    .send(document.markup);
}
