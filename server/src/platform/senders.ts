import { createTransport } from "nodemailer";
import type { Settings, SmsSettings } from "./settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface Senders {
  mail: (mail: Mail) => Promise<void>;
  /** Null where no SMS service is configured. */
  sms: ((sms: Sms) => Promise<void>) | null;
}

/** Says only what kind of failure it was, since a server's own reply often quotes the recipient. */
export class SendFailure extends Error {
  /** The recipient was refused for good, so trying again is pointless. */
  readonly final: boolean;

  constructor(message: string, final = false) {
    super(message);
    this.final = final;
  }
}

const TIMEOUT_MS = 15_000;

function smtpSender({ smtpUrl, mailFrom }: Settings): Senders["mail"] {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return async ({ to, ...content }) => {
    try {
      await transport.sendMail({ from: mailFrom, to: { name: "", address: to }, ...content });
    } catch (error) {
      const { code, response = "" } = error as { code?: string; response?: string };
      const noSuchMailbox = /^5\d\d[ -]5\.1\.[1-3]\b/.test(response);
      throw new SendFailure(`Mail was not sent: ${code} ${response.slice(0, 3)}`, noSuchMailbox);
    }
  };
}

function httpSmsSender({ url, headers, bodyTemplate }: SmsSettings): (sms: Sms) => Promise<void> {
  const isJson = /^\s*[{[]/.test(bodyTemplate);
  const type = isJson ? "application/json" : "application/x-www-form-urlencoded";
  const quote = isJson ? (text: string) => JSON.stringify(text).slice(1, -1) : encodeURIComponent;
  return async (sms) => {
    const reply = await fetch(url, {
      method: "POST",
      headers: { "content-type": type, ...headers },
      body: bodyTemplate.replace(/\{(to|text)\}/g, (_, name: keyof Sms) => quote(sms[name])),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await reply.arrayBuffer();
    if (!reply.ok) throw new SendFailure(`SMS was not sent: HTTP ${reply.status}`);
  };
}

export function realSenders(settings: Settings): Senders {
  return { mail: smtpSender(settings), sms: settings.sms && httpSmsSender(settings.sms) };
}
