import Fastify from "fastify";
import { type Message, Messages } from "./messages";
import { mailboxPage } from "./page";
import { listenForMail } from "./smtp";

const HTML = "text/html; charset=utf-8";

export interface Mailbox {
  /** The page that lists what arrived. */
  url: string;
  smtpUrl: string;
  /** Takes a POST of `{ to, text }` as JSON. */
  smsUrl: string;
  /** Oldest first. */
  messages: Message[];
  /** The next mail to that address that no earlier call has returned. */
  waitForMail(to: string, saying?: RegExp): Promise<Message>;
  waitForSms(to: string, saying?: RegExp): Promise<Message>;
  close(): Promise<void>;
}

/** An SMTP server and an SMS endpoint on loopback. Nothing that they receive goes any further. */
export async function startMailbox(pagePort = 0): Promise<Mailbox> {
  const messages = new Messages();
  const http = Fastify({ forceCloseConnections: true });

  http.get("/", (_request, reply) => reply.type(HTML).send(mailboxPage(messages.all)));
  http.get<{ Params: { id: string } }>("/mail/:id", (request, reply) => {
    const mail = messages.all[Number(request.params.id)];
    return mail ? reply.type(HTML).send(mail.html) : reply.callNotFound();
  });
  http.post<{ Body: { to: string; text: string } }>(
    "/sms",
    { schema: { body: { type: "object", required: ["to", "text"] } } },
    ({ body: { to, text } }) => {
      messages.add({ channel: "sms", to, subject: "", text, html: "" });
      return {};
    },
  );

  const url = await http.listen({ host: "127.0.0.1", port: pagePort });
  const smtp = await listenForMail(messages);
  return {
    url,
    smtpUrl: `smtp://127.0.0.1:${smtp.port}`,
    smsUrl: `${url}/sms`,
    messages: messages.all,
    waitForMail: (to, saying) => messages.take("mail", to, saying),
    waitForSms: (to, saying) => messages.take("sms", to, saying),
    async close() {
      await Promise.all([http.close(), smtp.close()]);
    },
  };
}
