import QRCode from "qrcode";
import { displayCode } from "@/domain/common/codes";
import { LIGHT_PALETTE as colours } from "@/domain/common/palette";
import { WEB_APP_PATH } from "@/domain/common/web-app";
import type { Invite } from "@/domain/communities/types";
import { LOGO } from "@/server/src/pages/frame";
import { html, trustedHtml } from "@/server/src/platform/html";
import type { MemberContext } from "@/server/src/platform/subject";
import { readCommunity } from "./records";

/** A longer name is set smaller, or it would push the invite code onto a second sheet. */
const LONG_NAME = 36;

// Fits both A4 and Letter, and has no backgrounds, which printers leave out by default.
const STYLE = trustedHtml(`<style>
@page { margin: 14mm }
:root { color-scheme: only light }
@media screen { :root { padding: 5mm; background: ${colours.page} } }
body { max-width: 180mm; margin: 0 auto; color: ${colours.ink}; text-align: center;
  font: 15pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
header { display: flex; gap: 3mm; align-items: center; justify-content: center;
  color: ${colours.brand}; font-size: 20pt; font-weight: 700 }
header svg { width: 12mm }
h1 { margin: 8mm 0 0; font-size: 30pt; line-height: 1.1 }
h1.long { font-size: 21pt }
p { margin: 3mm 0 }
figure { max-width: 88mm; margin: 7mm auto; padding: 2mm; border: 1.5mm solid ${colours.brand};
  border-radius: 8mm }
figure svg { display: block }
ol { display: inline-block; margin: 0; text-align: left }
.code { margin: 0; color: ${colours.brand}; font: 700 44pt ui-monospace, monospace }
.label { margin: 8mm 0 0; font-weight: 700 }
.quiet { color: ${colours.inkSoft}; font-size: 12pt }
</style>`);

export async function getInvite(ctx: MemberContext): Promise<Invite> {
  const { name, inviteCode: code } = await readCommunity(ctx, ctx.member.communityId);
  const joinPage = `${ctx.settings.publicUrl}${WEB_APP_PATH}/join`;
  const link = `${joinPage}?code=${code}`;
  const qr = await QRCode.toString(link, { type: "svg", errorCorrectionLevel: "Q" });
  const poster = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Join ${name}</title>
        ${STYLE}
      </head>
      <body>
        <header>${trustedHtml(LOGO)}Gatelight</header>
        <h1 class="${name.length > LONG_NAME ? "long" : ""}">Join ${name}</h1>
        <p>Make a gate pass for your visitors, and hear when they arrive.</p>
        <figure role="img" aria-label="QR code of the link to join">${trustedHtml(qr)}</figure>
        <ol>
          <li>Point your phone's camera at the QR code.</li>
          <li>Create an account, and enter your unit.</li>
          <li>An admin approves your request.</li>
        </ol>
        <p class="label">Invite code</p>
        <p class="code">${displayCode(code)}</p>
        <p class="quiet">No camera? Enter it at ${joinPage}</p>
      </body>
    </html>`;
  return { code, link, posterHtml: poster.markup };
}
