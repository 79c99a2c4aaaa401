import { EventEmitter, once } from "node:events";

const PATIENCE_MS = 30_000;

export interface Message {
  id: number;
  channel: "mail" | "sms";
  to: string;
  /** Empty for an SMS, as is `html`. */
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export class Messages {
  /** Oldest first. */
  readonly all: Message[] = [];
  readonly #taken = new Set<Message>();
  readonly #arrivals = new EventEmitter().setMaxListeners(0);

  add(message: Omit<Message, "id" | "receivedAt">): void {
    this.all.push({ ...message, id: this.all.length, receivedAt: new Date() });
    this.#arrivals.emit("message");
  }

  /** The oldest match that no earlier call has returned, as soon as there is one. */
  async take(channel: Message["channel"], to: string, saying = /(?:)/): Promise<Message> {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const matches = (message: Message): boolean =>
      message.channel === channel &&
      message.to === to &&
      !this.#taken.has(message) &&
      saying.test(`${message.subject}\n${message.text}`);

    for (;;) {
      const message = this.all.find(matches);
      if (message) {
        this.#taken.add(message);
        return message;
      }
      await once(this.#arrivals, "message", { signal }).catch(() => {
        throw new Error(`No ${channel} to ${to} matching ${saying} arrived`);
      });
    }
  }
}
