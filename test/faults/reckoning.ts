import type { Release } from "@/test/support/operations/release";
import type { Ledger } from "./load";

const EVENTS = `select action || ' ' || coalesce(subject_id, pass_id) as line from audit_events
  where action !~ '^(community_|membership_|entry_refused)'`;

/** The same lines, worked out from the data itself. */
const ROWS = `
  select case origin when 'walk_in' then 'walk_in_requested ' else 'pass_created ' end || id as line
    from passes
  union all select 'pass_' || status || ' ' || id from passes where status in ('cancelled', 'expired')
  union all select 'walk_in_confirmed ' || id from passes where origin = 'walk_in' and status = 'approved'
  union all select 'check_in ' || visitor_id from stays
  union all select 'check_out ' || visitor_id from stays where out_at is not null
  union all select 'update_posted ' || id from community_updates`;

const NOTIFICATIONS = `select concat_ws(' ', type, user_id, ref_id) as line from notifications
  where type !~ '^membership_'`;

const ADMITTED_TWICE = "select visitor_id as line from stays group by 1 having count(*) > 1";

/** Each line that the two lists hold a different number of times. */
export function differences(expected: string[], found: string[]): string[] {
  const surplus = new Map<string, number>();
  for (const line of found) surplus.set(line, (surplus.get(line) ?? 0) + 1);
  for (const line of expected) surplus.set(line, (surplus.get(line) ?? 0) - 1);
  return [...surplus]
    .filter(([, count]) => count !== 0)
    .map(([line, count]) => `${count > 0 ? "extra" : "missing"} ${line}`);
}

/** Holds the database and the mailbox against the ledger. */
export async function reckon(release: Release, ledger: Ledger): Promise<string[]> {
  const compare = async (what: string, expected: string[], query: string) =>
    differences(
      expected,
      (await release.query(query)).map(({ line }) => line),
    ).map((line) => `${what}: ${line}`);
  const arrived = ({ to, saying }: Ledger["mails"][number]) =>
    release.mailbox.messages.some((mail) => mail.to === to && mail.text.includes(saying));
  const chain = await release.operator("verify-record");

  return [
    ...(await compare("data", ledger.writes, ROWS)),
    ...(await compare("audit event", ledger.writes, EVENTS)),
    ...(await compare("notification", ledger.notifications, NOTIFICATIONS)),
    ...(await compare("admission", [], ADMITTED_TWICE)),
    ...ledger.mails.filter((mail) => !arrived(mail)).map(({ saying }) => `mail: missing ${saying}`),
    ...(chain.code === 0 ? [] : [`chain: ${chain.output}`]),
  ];
}
