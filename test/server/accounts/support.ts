import { expect } from "vitest";
import { Refusal } from "@/domain/api/refusal";
import { MINUTE } from "@/domain/common/time";
import { sealedColumns } from "@/server/src/accounts/resealing";
import { contextOf } from "@/server/src/platform/context";
import { signUp } from "@/test/support/estate";
import type { TestServer } from "@/test/support/server";

/** Turns phone sign-in on. Test servers gather their texts, so nothing calls this address. */
export const WITH_SMS = { SMS_URL: "https://sms.invalid/send" };
export const OTHER_PASSWORD = "amber kettle on the porch";

/** The real server or the fake, with what it has sent. */
export interface MailingBackend extends Pick<TestServer, "client" | "clock"> {
  mails: { to: string; text: string }[];
  texts: { to: string; text: string }[];
  drainJobs: () => Promise<unknown>;
}

let made = 0;
export const newEmail = () => `owner${++made}@example.com`;
export const newPhone = () => `+447400${100000 + ++made}`;

export async function refusalOf(call: Promise<unknown>): Promise<Refusal> {
  const outcome = await call.catch((error: unknown) => error);
  expect(outcome).toBeInstanceOf(Refusal);
  return outcome as Refusal;
}

export const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    (refusal: Refusal) => refusal.status,
  );

/** The texts of all that went to an address or number, oldest first. */
export async function sentTo(server: MailingBackend, recipient: string) {
  await server.drainJobs();
  return [...server.mails, ...server.texts]
    .filter(({ to }) => to === recipient)
    .map(({ text }) => text);
}

export async function codeSentTo(server: MailingBackend, recipient: string) {
  const code = (await sentTo(server, recipient)).at(-1)?.match(/\b\d{6,8}\b/)?.[0];
  if (!code) throw new Error(`The last message to ${recipient} holds no code`);
  return code;
}

/** Another code of the same length. */
export const unlike = (code: string) => code.replace(/^./, (digit) => String((+digit + 1) % 10));

/** Someone whose address is confirmed, and who may be sent another code. */
export async function signUpConfirmed(server: MailingBackend, name: string, profile?: object) {
  const person = await signUp(server, name, profile);
  await person.api.confirmEmail({ code: await codeSentTo(server, person.email) });
  server.clock.advance(MINUTE);
  return person;
}

export async function signInByPhone(server: MailingBackend, phone: string, typed = phone) {
  const { challengeId } = await server.client().requestPhoneCode({ phone: typed });
  const code = await codeSentTo(server, phone);
  const signedIn = await server.client().verifyPhoneCode({ challengeId, code });
  server.clock.advance(MINUTE);
  return { ...signedIn, api: server.client(() => signedIn.accessToken) };
}

/** Every encrypted value of the database, opened. */
export async function everythingSealed(server: TestServer) {
  const values: string[] = [];
  for (const { table, column } of await sealedColumns(contextOf(server.platform))) {
    const rows = await server.query(`select ${column} from ${table} where ${column} is not null`);
    for (const row of rows) {
      values.push(`${table}.${column} ${JSON.stringify(server.platform.vault.open(row[column]))}`);
    }
  }
  return values.sort();
}
