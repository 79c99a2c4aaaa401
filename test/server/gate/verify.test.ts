import { describe, expect, test } from "vitest";
import { HOUR, MINUTE, SECOND } from "@/domain/common/time";
import { serverForFile } from "@/test/support/file-server";
import { makeGatehouse, visitorOf } from "./gatehouse";

const server = await serverForFile();

describe("the verdict", () => {
  test("follows the server's clock to the millisecond, with no job run", async () => {
    const { makePass, verify } = await makeGatehouse(server);
    const { code } = await makePass({
      startAt: server.clock.in(MINUTE),
      endAt: server.clock.in(2 * MINUTE),
    });
    const verdicts = [];
    for (const step of [MINUTE - 1, 1, MINUTE - 1, 1]) {
      server.clock.advance(step);
      verdicts.push((await verify(code)).verdict);
    }
    expect(verdicts).toEqual(["not_yet_valid", "valid", "valid", "expired"]);
  });

  test("is recorded with its reason when it refuses", async () => {
    const gate = await makeGatehouse(server, { requiresPassApproval: true });
    const upcoming = { startAt: server.clock.in(HOUR) };
    const pending = await gate.makePass(upcoming);
    const rejected = await gate.makePass(upcoming);
    const cancelled = await gate.makePass(upcoming);
    await gate.admin.api.rejectPass({ passId: rejected.id, reason: "No parking" });
    await gate.resident.api.cancelPass({ passId: cancelled.id });
    const passes = [pending, rejected, cancelled];
    const verdicts = [];
    for (const wait of [0, 5 * HOUR]) {
      server.clock.advance(wait);
      for (const { code } of passes) verdicts.push((await gate.verify(code)).verdict);
    }

    const decided = ["rejected", "cancelled"];
    expect(verdicts).toEqual(["pending_approval", ...decided, "expired", ...decided]);
    expect(await gate.events("entry_refused")).toMatchObject(
      verdicts.map((reason, index) => ({
        actorId: gate.guard.id,
        passId: passes[index % 3]!.id,
        detail: { reason },
      })),
    );
    expect((await gate.verify(rejected.code)).pass?.rejectReason).toBeNull();
  });

  test("stays valid on a used pass, whose visitors say that nobody is left", async () => {
    const { makePass, verify, guard, events } = await makeGatehouse(server);
    const pass = await makePass();
    await guard.api.checkIn(visitorOf(pass));
    expect((await verify(pass.code)).pass?.visitors[0]?.refusal).toBe("already_inside");
    expect(await events("entry_refused")).toEqual([]);

    await guard.api.checkOut(visitorOf(pass));
    expect(await verify(pass.code)).toMatchObject({
      verdict: "valid",
      pass: { visitors: [{ canEnter: false, refusal: "already_used" }] },
    });
    expect(await events("entry_refused")).toMatchObject([{ detail: { reason: "already_used" } }]);
  });
});

describe("a look-up", () => {
  test("ignores case, spaces and hyphens, and uses nothing up", async () => {
    const { makePass, verify, events } = await makeGatehouse(server);
    const { code = "" } = await makePass();
    const typed = [code, code.toLowerCase(), ` ${code.slice(0, 4)} – ${code.slice(4)}\n`];
    for (const form of typed) {
      expect(await verify(form)).toMatchObject({
        verdict: "valid",
        pass: { visitors: [{ canEnter: true }] },
      });
    }
    expect(await events("entry_refused", "check_in")).toEqual([]);
  });

  test("shows a guard the host, unit and plate, but no phone, code or link", async () => {
    const { makePass, verify, resident } = await makeGatehouse(server);
    await resident.api.updateMe({
      address: { unit: "Penthouse", street: "Marina", city: "Lagos" },
    });
    const visitors = [{ name: "Luis Díaz", phone: "+447400123456", vehiclePlate: "KJA 482 AB" }];
    const { pass } = await verify((await makePass({ visitors })).code);

    expect(pass).toMatchObject({
      hostName: "Rosa Mendes",
      unitLabel: "B-12",
      visitors: [{ name: "Luis Díaz", phone: null, vehiclePlate: "KJA 482 AB" }],
    });
    expect(pass).not.toHaveProperty("code");
    expect(pass).not.toHaveProperty("link");
  });

  test("answers alike for another community's code, an unused one and any other QR", async () => {
    const { verify, events } = await makeGatehouse(server);
    const foreign = await (await makeGatehouse(server)).makePass();
    const texts = [foreign.code, "22222222", "https://shop.example/menu", "\0", "7".repeat(7089)];
    for (const text of texts) expect(await verify(text)).toEqual({ verdict: "unknown_code" });

    expect(await events("entry_refused")).toMatchObject(
      texts.map(() => ({ passId: null, detail: { reason: "unknown_code" } })),
    );
  });

  test("is for guards and admins", async () => {
    const { makePass, verify, admin, resident } = await makeGatehouse(server);
    const { code } = await makePass();
    expect((await verify(code, admin)).verdict).toBe("valid");
    await expect(verify(code, resident)).rejects.toMatchObject({ status: 403 });
  });

  test("of a pass found by search is recorded when refused, and stays in its community", async () => {
    const { makePass, guard, communityId, events } = await makeGatehouse(server);
    const { id: passId } = await makePass({ startAt: server.clock.in(HOUR) });
    expect((await guard.api.verifyPass({ communityId, passId })).verdict).toBe("not_yet_valid");
    expect(await events("entry_refused")).toMatchObject([{ passId }]);

    const other = await makeGatehouse(server);
    await expect(
      other.guard.api.verifyPass({ communityId: other.communityId, passId }),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe("guessing", () => {
  test("30 unknown codes stop that guard's look-ups, of known codes too, for the minute", async () => {
    const { makePass, verify, admin } = await makeGatehouse(server);
    const { code } = await makePass();
    for (let guess = 0; guess < 30; guess++) {
      expect((await verify(code)).verdict).toBe("valid");
      expect((await verify("22222222")).verdict).toBe("unknown_code");
    }
    server.clock.advance(20 * SECOND);
    for (const next of ["22222222", code]) {
      await expect(verify(next)).rejects.toMatchObject({
        status: 429,
        retryAfterSeconds: 40,
        message: "Too many unknown codes. Try again in 40 seconds.",
      });
    }
    expect((await verify(code, admin)).verdict).toBe("valid");

    server.clock.advance(40 * SECOND);
    expect((await verify(code)).verdict).toBe("valid");
  });

  test("simultaneous guesses don't slip past the limit", async () => {
    const { verify } = await makeGatehouse(server);
    const guesses = await Promise.allSettled(Array.from({ length: 45 }, () => verify("22222222")));
    expect(guesses.filter(({ status }) => status === "fulfilled")).toHaveLength(30);
  });
});
