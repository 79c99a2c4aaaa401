import { expect, test } from "vitest";
import { END_OF_EXPORT, isWholeExport } from "@/domain/record/table";
import { contextOf } from "@/server/src/platform/context";
import { transact } from "@/server/src/platform/transaction";
import { audit } from "@/server/src/record/audit";
import { BATCH_ROWS } from "@/server/src/record/batches";
import { type Estate, makeEstate } from "@/test/support/estate";
import { serverForFile } from "@/test/support/file-server";
import { arrive, readExport } from "./support";

const server = await serverForFile();

const addBatches = ({ communityId, guard }: Estate, batches: number) =>
  transact(contextOf(server.platform), async (tx) => {
    for (let count = 0; count < batches * BATCH_ROWS; count++) {
      audit(tx, { communityId, action: "entry_refused", actorId: guard.id });
    }
  });

test("the export has a byte-order mark, the community's times, and text that stays text", async () => {
  const estate = await makeEstate(server);
  const host = await estate.addMember('José "Pepe" Díaz, Jr', "resident", "007");
  await arrive(estate, { name: "=HYPERLINK(A1)", vehiclePlate: "1-2" }, { host });
  const csv = await estate.admin.api.exportWholeRecord({ communityId: estate.communityId });

  expect(csv[0]).toBe("\ufeff");
  expect(readExport(csv).lines[1]).toMatchObject({
    "Time (Africa/Lagos)": "2027-03-01 10:00:00",
    UTC: "2027-03-01T09:00:00.000Z",
    Event: "Checked in",
    Name: "'=HYPERLINK(A1)",
    Plate: "'1-2",
    Unit: "'007",
    Host: 'José "Pepe" Díaz, Jr',
    By: "Gideon Bello",
  });
});

test("an export of many batches holds each event once, and ends with a count and the head", async () => {
  const estate = await makeEstate(server);
  await addBatches(estate, 3);
  const csv = await estate.admin.api.exportWholeRecord({ communityId: estate.communityId });
  const { lines, closing, head } = readExport(csv);
  const total = 3 * BATCH_ROWS + 6;
  expect(lines.map((line) => Number(line.Number))).toEqual(
    Array.from({ length: total }, (_, index) => total - index),
  );
  expect(closing.slice(0, 2)).toEqual([END_OF_EXPORT, `${total} rows`]);
  expect(isWholeExport(csv)).toBe(true);
  expect(head).toMatch(new RegExp(`^${total}-`));
});

test("a filtered view exports what the screen shows, and is recorded without its search", async () => {
  const estate = await makeEstate(server);
  const { admin, communityId } = estate;
  await arrive(estate, { name: "Night Caller", vehiclePlate: "LND 482 KJ" });
  await arrive(estate, { name: "Someone Else" });
  const filter = { communityId, query: "lnd482", from: server.clock.in(0) };

  const events = readExport(await admin.api.exportRecord(filter));
  expect(events.lines.map((line) => line.Event)).toEqual(["Checked in", "Pass created"]);
  const stays = readExport(await admin.api.exportRecord({ ...filter, view: "inside" }));
  expect(stays.lines).toMatchObject([
    { Name: "Night Caller", "Out (Africa/Lagos)": "Not checked out" },
  ]);

  const { items } = await admin.api.searchRecord({ communityId, kinds: ["administration"] });
  expect(items.slice(0, 2)).toMatchObject([
    { action: "record_exported", actorId: admin.id, detail: { view: "inside" } },
    { action: "record_exported", detail: { view: "events", filters: ["time", "search"] } },
  ]);
  expect(JSON.stringify(items)).not.toContain("lnd482");
});

test("an export that fails midway breaks the download, and has no closing row", async () => {
  const estate = await makeEstate(server);
  const unreadable = await estate.makePass();
  await addBatches(estate, 2);
  await server.query("update passes set sealed = sealed || 'x' where id = $1", [unreadable.id]);

  const reply = await fetch(`${await server.listen()}/communities/${estate.communityId}/log.csv`, {
    headers: { authorization: `Bearer ${(await estate.admin.tokens()).accessToken}` },
  });
  let received = "";
  const gather = new WritableStream<string>({ write: (text) => void (received += text) });
  await expect(reply.body!.pipeThrough(new TextDecoderStream()).pipeTo(gather)).rejects.toThrow();
  expect(received).toContain("Entry refused");
  expect(isWholeExport(received)).toBe(false);
});
