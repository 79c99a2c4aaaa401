import { type ReactNode, useRef, useState } from "react";
import { type Ticket, ticketText } from "@/domain/passes/share";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { Sheet } from "@/src/components/Sheet";
import { useServices } from "@/src/context";
import { useFeedback } from "@/src/context/feedback";
import type { ShareOutcome } from "@/src/device/types";
import { type PictureHandle, TicketPicture } from "./TicketPicture";

/** Sends a ticket as text, or as a picture with its QR. */
export function ShareTicket({ ticket }: { ticket: Ticket }): ReactNode {
  const { sharing } = useServices();
  const feedback = useFeedback();
  const picture = useRef<PictureHandle>(null);
  const [previewing, setPreviewing] = useState(false);

  function report(outcome: ShareOutcome): void {
    if (outcome === "copied") feedback.succeeded("Pass copied. Paste it into a message.");
    if (outcome === "downloaded") feedback.succeeded("Picture saved to your downloads");
    if (outcome !== "dismissed") setPreviewing(false);
  }

  function sendText(): void {
    sharing
      .shareText({ title: ticket.title, text: ticketText(ticket) })
      .then(report, feedback.failed);
  }

  function sendPicture(): void {
    picture.current
      ?.toBase64Png()
      .then((base64Png) => sharing.sharePicture({ name: "gate-pass.png", base64Png }))
      .then(report, feedback.failed);
  }

  return (
    <>
      <ButtonRow>
        <Button label="Share" icon="share-variant" onPress={sendText} />
        <Button
          variant="tonal"
          label="As picture"
          icon="image-outline"
          onPress={() => setPreviewing(true)}
        />
      </ButtonRow>
      <Sheet
        visible={previewing}
        onClose={() => setPreviewing(false)}
        title="Share as a picture"
        footer={<Button label="Share picture" icon="share-variant" onPress={sendPicture} />}
      >
        <TicketPicture ref={picture} ticket={ticket} />
      </Sheet>
    </>
  );
}
