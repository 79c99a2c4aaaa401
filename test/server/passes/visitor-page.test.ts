import { createHash, randomBytes } from "node:crypto";
import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { displayCode } from "@/domain/common/codes";
import { HOUR } from "@/domain/common/time";
import type { Pass } from "@/domain/passes/types";
import { makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";

const server = await serverForFile();
const { admin, resident, makePass } = await makeEstate(server, {
  name: "Jacaranda <Court> & Co",
  requiresPassApproval: true,
});

const pathOf = (pass: Pass) => new URL(pass.link!).pathname;
const visit = (pass: Pass, file = "") => server.app.inject(pathOf(pass) + file);
const textOf = (markup: string) =>
  markup
    .replace(/<head>.*<\/head>/s, "")
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ")
    .trim();

test("the page has the QR, code, status, place and local times, and no people", async () => {
  const pass = await makePass({ visitors: [{ name: "Ana Cruz", phone: "+2348031234567" }] });
  await admin.api.approvePass({ passId: pass.id, version: 1 });
  const { body } = await visit(pass);
  expect(textOf(body)).toBe(
    `Gatelight Jacaranda &lt;Court&gt; &amp; Co 14 Marina Road, Lagos Valid ${displayCode(pass.code!)} ` +
      "Show this at the gate. From Mon 01 Mar 2027, 10:00 Until Mon 01 Mar 2027, 14:00 " +
      "Time zone Lagos time Add to calendar",
  );
  expect(body).toMatch(/aria-label="QR code of this pass">\s*<svg/);
  expect(body).not.toMatch(/Cruz|8031234567|Mendes|B-12|Family lunch/);
});

test("Add to calendar gives the visit in UTC, with its place and code", async () => {
  const pass = await makePass();
  const [, href] = /href="([^"]+)"\s*>Add to calendar/.exec((await visit(pass)).body)!;
  const { body, headers } = await server.app.inject(new URL(href!, pass.link).pathname);
  expect(headers["content-type"]).toBe("text/calendar; charset=utf-8");
  expect(body.replace(/\r\n\s/g, "").split("\r\n")).toEqual(
    expect.arrayContaining([
      "DTSTART:20270301T090000Z",
      "DTEND:20270301T130000Z",
      "STATUS:TENTATIVE",
      String.raw`LOCATION:Jacaranda <Court> & Co\, 14 Marina Road\, Lagos`,
      String.raw`DESCRIPTION:Gate code: ${displayCode(pass.code!)}\nYour pass: ${pass.link}`,
    ]),
  );
});

test("it runs no script and loads nothing, and its policy allows its one style sheet", async () => {
  const { body, headers } = await visit(await makePass());
  const [, style] = /<style>(.*)<\/style>/s.exec(body)!;
  const hash = createHash("sha256").update(style!).digest("base64");
  expect(headers["content-security-policy"]).toContain(
    `default-src 'none'; style-src 'sha256-${hash}'`,
  );
  expect(body).not.toMatch(/<script|\ssrc=|\sstyle=|url\(|@import|href="(https?:)?\/\//);
});

test("it is at most 10 KB compressed, with a long name and address", async () => {
  const [name, address] = [60, 150].map((bytes) => randomBytes(bytes).toString("base64"));
  const { rawPayload } = await visit(
    await (await makeEstate(server, { name, address })).makePass(),
  );
  expect(gzipSync(rawPayload).length).toBeLessThan(10_000);
});

test("its address holds a secret and not the code, and stays out of logs, referrers and indexes", async () => {
  const pass = await makePass();
  const secret = pathOf(pass).replace("/v/", "");
  expect(Buffer.from(secret, "base64url")).toHaveLength(16);
  for (const file of ["", "/visit.ics"]) {
    expect((await visit(pass, file)).headers).toMatchObject({
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-robots-tag": "noindex, nofollow",
    });
  }
  expect(server.logLines.join()).not.toContain(secret);
  const byCode = await server.app.inject(`/v/${pass.code}`);
  expect([byCode.statusCode, byCode.body]).toEqual([
    404,
    expect.stringContaining("Link not found"),
  ]);
});

test("it follows the pass's status, and once the pass is over shows nothing else", async () => {
  const [pass, rejected, cancelled] = [
    await makePass({ startAt: server.clock.in(HOUR) }),
    await makePass(),
    await makePass(),
  ];
  expect(textOf((await visit(pass)).body)).toContain("Pending approval");
  await admin.api.approvePass({ passId: pass.id, version: 1 });
  expect(textOf((await visit(pass)).body)).toContain("Not yet valid");
  await admin.api.rejectPass({ passId: rejected.id, reason: "No parking" });
  await resident.api.cancelPass({ passId: cancelled.id });
  server.clock.advance(4 * HOUR);

  for (const [status, over] of Object.entries({
    Expired: pass,
    Rejected: rejected,
    Cancelled: cancelled,
  })) {
    const { body } = await visit(over);
    expect(body).toContain(`<h1>${status}</h1>`);
    expect(body).not.toMatch(
      new RegExp(`Jacaranda|Marina|Mar 2027|parking|QR|${displayCode(over.code!)}`),
    );
    expect((await visit(over, "/visit.ics")).statusCode).toBe(410);
  }
});
