import { expect, it, onTestFinished } from "vitest";
import { localPushChannel } from "@/dev/push-channel";
import { answer, scriptedServer } from "./scripted-server";

it("the local push channel delivers each new item of the inbox once, oldest first", async () => {
  const items = [{ id: "before", readAt: null as string | null }];
  let away = false;
  const { origin, heard } = await scriptedServer((_, reply) => {
    answer(reply, away ? 503 : 200, { items });
    away = false;
  });
  const tokens = { read: async () => ({ accessToken: "a", refreshToken: "r" }) };
  const channel = localPushChannel(origin, tokens, 10);
  const delivered: string[] = [];
  onTestFinished(channel.onMessage(({ id }) => delivered.push(id)));
  await channel.register("token");

  away = true;
  items.unshift(
    { id: "second", readAt: null },
    { id: "seen", readAt: "then" },
    { id: "first", readAt: null },
  );
  await expect.poll(() => delivered).toEqual(["first", "second"]);
  items.unshift({ id: "third", readAt: null });
  await expect.poll(() => delivered).toEqual(["first", "second", "third"]);
  expect(heard[0]?.headers.authorization).toBe("Bearer a");
});
