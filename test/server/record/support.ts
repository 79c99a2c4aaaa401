import { parse } from "csv-parse/sync";
import type { Estate, Person } from "@/test/support/estate";
import type { TestServer } from "@/test/support/server";

/** Makes a pass for one visitor and checks them in. */
export async function arrive(
  estate: Estate,
  visitor: { name: string; vehiclePlate?: string },
  { host = estate.resident as Person, guard = estate.guard as Person } = {},
) {
  const pass = await estate.makePass({ visitors: [visitor] }, host);
  const ids = { passId: pass.id, visitorId: pass.visitors[0]!.id };
  await guard.api.checkIn({ ...ids, via: "scan" });
  return { ...ids, pass, leave: () => guard.api.checkOut(ids) };
}

/** Runs SQL as the database's owner can: with the record's append-only trigger off. */
export const asOwner = (server: TestServer, statements: string) =>
  server.query(`
    alter table audit_events disable trigger audit_events_append_only;
    ${statements};
    alter table audit_events enable trigger audit_events_append_only`);

export function readExport(csv: string) {
  const [header = [], ...rows] = parse(csv, { bom: true }) as string[][];
  const closing = rows.pop() ?? [];
  const lines = rows.map((row) => Object.fromEntries(header.map((name, at) => [name, row[at]])));
  return { lines, closing, head: closing[3]! };
}
