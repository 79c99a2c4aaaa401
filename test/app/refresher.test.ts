import { QueryObserver } from "@tanstack/react-query";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { SECOND } from "@/domain/common/time";
import { createQueryClient } from "@/src/api/cache";
import { createRefresher } from "@/src/api/refresher";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** One read on screen, whose answers take 100 ms to arrive. */
function openScreen(live: boolean) {
  const client = createQueryClient();
  const server = { version: 0, reads: 0 };
  const observer = new QueryObserver(client, {
    queryKey: ["inside"],
    meta: { keep: false, live },
    queryFn() {
      server.reads += 1;
      return new Promise((resolve) => setTimeout(resolve, 100, server.version));
    },
  });
  observer.subscribe(() => {});
  return { server, shown: () => observer.getCurrentResult().data, ...createRefresher(client) };
}

describe("refreshing open screens", () => {
  it("costs a read a second in a burst of changes, and ends on the last", async () => {
    const { server, shown, request } = openScreen(true);
    await vi.advanceTimersByTimeAsync(SECOND);
    for (let change = 0; change < 100; change++) {
      server.version += 1;
      request("live");
      await vi.advanceTimersByTimeAsync(20);
    }
    await vi.advanceTimersByTimeAsync(5 * SECOND);
    expect(shown()).toBe(100);
    expect(server.reads).toBe(4);
  });

  it("reads once for messages that come together", async () => {
    const { server, request } = openScreen(true);
    await vi.advanceTimersByTimeAsync(SECOND);
    request("all");
    await vi.advanceTimersByTimeAsync(5);
    request("live");
    await vi.advanceTimersByTimeAsync(5 * SECOND);
    expect(server.reads).toBe(2);
  });

  it("doesn't lose a change that comes during the first load", async () => {
    const { server, shown, request } = openScreen(true);
    await vi.advanceTimersByTimeAsync(50);
    server.version = 1;
    request("live");
    await vi.advanceTimersByTimeAsync(SECOND);
    expect(shown()).toBe(1);
  });

  it("spares a read that opted out, except when catching up", async () => {
    const { server, request } = openScreen(false);
    for (const [scope, reads] of [
      ["live", 1],
      ["all", 2],
    ] as const) {
      request(scope);
      await vi.advanceTimersByTimeAsync(2 * SECOND);
      expect(server.reads).toBe(reads);
    }
  });
});
