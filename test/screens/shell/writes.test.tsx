import { describe, expect, it } from "@jest/globals";
import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { apiFrom } from "@/src/api/api";
import { NoConnection } from "@/src/api/errors";
import { Providers } from "@/src/components/shell/Providers";
import { useWrite } from "@/src/hooks/write";
import { PhoneScreen, startPhone } from "@/test/screens/support/phone";

/** Gives a function that sends one write and returns the key that went with it. */
async function gate() {
  const server = { reply: "heard", key: undefined as string | undefined };
  const phone = await startPhone({
    signedIn: { accessToken: "a", refreshToken: "r" },
    backend: () => ({
      api: apiFrom(async (_name, _input, { idempotencyKey }) => {
        server.key = idempotencyKey;
        if (server.reply === "lost") throw new NoConnection();
        return {};
      }),
      live: { open: () => ({ wake() {}, close() {} }) },
    }),
  });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <PhoneScreen>
      <Providers runtime={phone}>{children}</Providers>
    </PhoneScreen>
  );
  const { result } = renderHook(() => ({ in: useWrite("checkIn"), out: useWrite("checkOut") }), {
    wrapper,
  });
  return async (way: "in" | "out", visitorId: string, reply: "heard" | "lost", passId = "p1") => {
    server.reply = reply;
    await act(() => result.current[way].send({ passId, visitorId }));
    return server.key;
  };
}

describe("a write's idempotency key", () => {
  it("is the same on trying again, and new after a success", async () => {
    const check = await gate();
    const first = await check("in", "ana", "lost");
    expect(await check("in", "ana", "heard")).toBe(first);
    expect(await check("in", "ana", "heard")).not.toBe(first);
  });

  it("is new for other input, and survives other people going through", async () => {
    const check = await gate();
    const first = await check("in", "ana", "lost");
    expect(await check("in", "bola", "heard")).not.toBe(first);
    await check("out", "chidi", "heard", "p2");
    expect(await check("in", "ana", "heard")).toBe(first);
  });

  it("is new for a second entry, even if the reply to the first was lost", async () => {
    const check = await gate();
    const first = await check("in", "ana", "lost");
    await check("out", "ana", "heard");
    expect(await check("in", "ana", "heard")).not.toBe(first);
  });
});
