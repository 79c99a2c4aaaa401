import { once } from "node:events";
import { expect, onTestFinished } from "vitest";
import { type ClientOptions, WebSocket } from "ws";
import type { LiveMessage } from "@/domain/inbox/types";
import type { TestServer } from "@/test/support/server";

/** A socket that has said nothing yet. It lasts as long as the test. */
export async function openSocket(server: TestServer, options?: ClientOptions) {
  const socket = new WebSocket(`${(await server.listen()).replace("http", "ws")}/live`, options);
  const messages: LiveMessage[] = [];
  socket.on("message", (text) => messages.push(JSON.parse(String(text))));
  const closed = new Promise<number>((resolve) => socket.on("close", resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, "open");
  return {
    socket,
    messages,
    closed,
    heard: <Type extends LiveMessage["type"]>(type: Type) =>
      messages.filter((message): message is LiveMessage & { type: Type } => message.type === type),
  };
}

/** A socket that the server has told `ready`. */
export async function listenAs(
  server: TestServer,
  person: { tokens: () => Promise<{ accessToken: string }> },
  options?: ClientOptions,
) {
  const line = await openSocket(server, options);
  const { accessToken } = await person.tokens();
  line.socket.send(JSON.stringify({ accessToken }));
  await once(line.socket, "message");
  expect(line.messages[0]).toEqual({ type: "ready" });
  const updates = () =>
    line
      .heard("notification")
      .filter(({ notification }) => notification.type === "community_update")
      .map(({ notification }) => notification.title);
  return { ...line, updates };
}
