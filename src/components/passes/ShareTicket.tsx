import { type ReactNode, useRef, useState } from "react";
import { Platform } from "react-native";
import { type Ticket, ticketText } from "@/domain/passes/share";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { Sheet } from "@/src/components/Sheet";
import { useFeedback } from "@/src/context/feedback";
import { useShare } from "@/src/hooks/share";
import { type PictureHandle, TicketPicture } from "./TicketPicture";

/** iOS can answer while its share sheet is still up. Closing the preview then would strand its modal. */
const KEEPS_PREVIEW = Platform.OS === "ios";

/** Sends a ticket as text, or as a picture with its QR. */
export function ShareTicket({ ticket }: { ticket: Ticket }): ReactNode {
  const share = useShare();
  const feedback = useFeedback();
  const picture = useRef<PictureHandle>(null);
  const [previewing, setPreviewing] = useState(false);

  function sendText(): void {
    void share.text({ title: ticket.title, text: ticketText(ticket) });
  }

  function sendPicture(): void {
    void picture.current
      ?.toBase64Png()
      .then((base64Png) => share.picture({ name: "gate-pass.png", base64Png }), feedback.failed)
      .finally(() => setPreviewing((open) => open && KEEPS_PREVIEW));
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="tonal"
          label="As picture"
          icon="image-outline"
          onPress={() => setPreviewing(true)}
        />
        <Button label="Share" icon="share-variant" onPress={sendText} />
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
