import QRCode from "qrcode";
import { displayCode } from "@/domain/common/codes";
import { LIGHT_PALETTE } from "@/domain/common/palette";
import { html, trustedHtml } from "@/server/src/platform/html";
import type { WebPage } from "./frame";
import type { PageStatus } from "./message";
import { bannerCard, type Fact, factList, linkButton, statusBadge } from "./parts";

export interface TicketPage {
  place: { name: string; address: string };
  status: PageStatus;
  code: string;
  facts: Fact[];
  calendarLink?: string;
}

/** What a visitor holds up at the gate. */
export async function ticketPage(ticket: TicketPage): Promise<WebPage> {
  const { place, status, code, facts, calendarLink } = ticket;
  const qr = await QRCode.toString(code, {
    type: "svg",
    margin: 4,
    errorCorrectionLevel: "H",
    color: { dark: LIGHT_PALETTE.qrInk, light: LIGHT_PALETTE.qrPaper },
  });
  const calendar = calendarLink && linkButton("Add to calendar", calendarLink);
  return {
    title: `Gate pass for ${place.name}`,
    body: bannerCard(
      place.name,
      place.address,
      html`${statusBadge(status.tone, status.label)}
        <div class="qr" role="img" aria-label="QR code of this pass">${trustedHtml(qr)}</div>
        <p class="code" translate="no">${displayCode(code)}</p>
        <p class="note">${status.note}</p>
        ${factList(facts)} ${calendar}`,
    ),
  };
}
