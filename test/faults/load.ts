import { Refusal } from "@/domain/api/refusal";
import type { AuditAction } from "@/domain/record/actions";
import type { Estate, Person } from "@/test/support/estate";

/** What the servers have acknowledged, and so must hold exactly once. */
export class Ledger {
  /** Each is "action id", with the visitor's id for a check-in or out, and otherwise the object's. */
  writes: string[] = [];
  /** Each is "type userId refId". */
  notifications: string[] = [];
  mails: { to: string; saying: string }[] = [];

  wrote(action: AuditAction, id: string): void {
    this.writes.push(`${action} ${id}`);
  }

  told(type: string, people: Person[], refId: string): void {
    this.notifications.push(...people.map(({ id }) => `${type} ${id} ${refId}`));
  }
}

/** Losing a race is a 409. Any other refusal is a failure of the test. */
const won = (call: Promise<unknown>): Promise<boolean> =>
  call.then(
    () => true,
    (error) => (error instanceof Refusal && error.status === 409 ? false : Promise.reject(error)),
  );

/** Guard and admin race to admit one visitor, and then a cancel races the other's check-in. */
async function visit(estate: Estate, ledger: Ledger): Promise<void> {
  const { admin, guard, resident, communityId } = estate;
  const pass = await estate.makePass({ visitors: [{ name: "Ana Cruz" }, { name: "Diego Cruz" }] });
  ledger.wrote("pass_created", pass.id);
  const [first, second] = pass.visitors.map(({ id }) => ({ passId: pass.id, visitorId: id }));

  async function admit(by: Person, visitor: typeof first): Promise<void> {
    if (!(await won(by.api.checkIn(visitor)))) return;
    ledger.wrote("check_in", visitor.visitorId);
    ledger.told("check_in", [resident], pass.id);
  }

  await guard.api.verifyCode({ communityId, code: pass.code });
  await Promise.all([admit(guard, first), admit(admin, first)]);
  await Promise.all([admit(guard, second), resident.api.cancelPass({ passId: pass.id })]);
  ledger.wrote("pass_cancelled", pass.id);
  await guard.api.checkOut(first);
  ledger.wrote("check_out", first.visitorId);
}

async function walkIn({ guard, resident, communityId }: Estate, ledger: Ledger, round: number) {
  const visitorName = `Courier ${round} Jones`;
  const request = { communityId, hostUserId: resident.id, visitorName, purpose: "A parcel" };
  const { id } = await guard.api.createWalkIn(request);
  ledger.wrote("walk_in_requested", id);
  ledger.told("walk_in", [resident], id);
  ledger.mails.push({ to: resident.email, saying: visitorName });
  await resident.api.confirmWalkIn({ passId: id });
  ledger.wrote("walk_in_confirmed", id);
  ledger.told("visit_confirmed", [guard], id);
}

async function update({ admin, guard, resident, communityId }: Estate, ledger: Ledger) {
  const { id } = await admin.api.postUpdate({ communityId, title: "Water", body: "Off at ten." });
  ledger.wrote("update_posted", id);
  ledger.told("community_update", [admin, guard, resident], id);
}

export async function playRound(estate: Estate, ledger: Ledger, round: number): Promise<void> {
  await visit(estate, ledger);
  if (round % 7 === 0) await walkIn(estate, ledger, round);
  if (round % 23 === 0) await update(estate, ledger);
}
