import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { Messages } from "./messages";

export interface Listener {
  port: number;
  close(): Promise<void>;
}

export async function listenForMail(messages: Messages): Promise<Listener> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, accept) {
      simpleParser(stream, { skipTextToHtml: true }).then(({ subject = "", text = "", html }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.add({ channel: "mail", to: address, subject, text, html: html || "" });
        }
        accept();
      }, accept);
    },
  });
  // A sender that hangs up in mid-mail is no fault of the mailbox.
  smtp.on("error", () => undefined);
  const socket = smtp.listen(0, "127.0.0.1");
  await once(socket, "listening");
  return {
    port: (socket.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
