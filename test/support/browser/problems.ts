import type { BrowserContext, ConsoleMessage } from "@playwright/test";

/** Chromium's own notes on a refusal or a lost connection, which the app is meant to meet. */
const NETWORK_NOTE = /^(Failed to load resource: .*(status of (4\d\d|503)|net::)|WebSocket )/;

function isProblem(message: ConsoleMessage): boolean {
  if (message.type() !== "error") return false;
  const missingFile =
    /status of 404/.test(message.text()) && /\/app\//.test(message.location().url);
  return missingFile || !NETWORK_NOTE.test(message.text());
}

export function gatherProblems(context: BrowserContext, problems: string[]): void {
  context.on("weberror", (thrown) => problems.push(thrown.error().stack ?? String(thrown.error())));
  context.on("console", (message) => {
    if (isProblem(message)) problems.push(`${message.text()} (${message.location().url})`);
  });
}
