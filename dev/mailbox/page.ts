import escape from "escape-html";
import type { Message } from "./messages";

const SHOWN = 100;

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
  article { border: 1px solid GrayText; border-radius: 12px; padding: 1rem; margin: 1rem 0 }
  h2 { font-size: 1rem; margin: 0 }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; margin-bottom: 0 }`;

function card(message: Message): string {
  const text = escape(message.text).replace(/https?:\/\/\S*[\w/-]/g, '<a href="$&">$&</a>');
  const html = message.html && ` · <a href="/mail/${message.id}">HTML version</a>`;
  return `<article>
    <h2>${escape(message.subject || "SMS")}</h2>
    <small>To ${escape(message.to)} at ${message.receivedAt.toLocaleTimeString()}${html}</small>
    <pre>${text}</pre>
  </article>`;
}

export function mailboxPage(messages: Message[]): string {
  const cards = messages.slice(-SHOWN).reverse().map(card).join("");
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Gatelight mailbox</title>
    <style>${STYLE}</style>
    <h1>Gatelight mailbox</h1>
    <p>The development server's mail and SMS, newest first. <a href="/">Check again</a></p>
    ${cards || "<p>Nothing has arrived yet.</p>"}`;
}
