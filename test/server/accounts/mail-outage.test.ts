import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { expect, onTestFinished, test } from "vitest";
import { startMailbox } from "@/dev/mailbox";
import { workJobs } from "@/server/src/platform/worker";
import { jobs } from "@/server/src/subjects";
import { signUp } from "@/test/support/estate";
import { startServer } from "@/test/support/server";

test("a mail server that is down fails no request and loses no mail", async () => {
  const mailbox = await startMailbox();
  onTestFinished(() => mailbox.close());
  let down = true;
  const relay = createServer((socket) => {
    if (down) return socket.destroy();
    const smtp = connect(Number(new URL(mailbox.smtpUrl).port), "127.0.0.1");
    pipeline(socket, smtp, socket, () => undefined);
  }).listen(0, "127.0.0.1");
  onTestFinished(() => void relay.close());
  await once(relay, "listening");

  const SMTP_URL = `smtp://127.0.0.1:${(relay.address() as AddressInfo).port}`;
  const server = await startServer({ realSenders: true, environment: { SMTP_URL } });
  onTestFinished(() => server.close());
  const stopping = new AbortController();
  const working = workJobs(server.platform, jobs, stopping.signal);
  onTestFinished(() => {
    stopping.abort();
    return working;
  });

  const firstTry = once(relay, "connection");
  const { api, email } = await signUp(server, "Rosa Mendes");
  await firstTry;
  down = false;

  const { text, html } = await mailbox.waitForMail(email);
  const [code = ""] = text.match(/\d{6}/) ?? [];
  for (const part of [text, html]) expect(part).toMatch(new RegExp(`Gatelight[^]*${code}`));
  expect((await api.confirmEmail({ code })).signInEmailConfirmed).toBe(true);
}, 60_000);
