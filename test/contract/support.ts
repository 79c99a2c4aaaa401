import { expect } from "vitest";
import { Refusal } from "@/domain/api/refusal";
import { CODE_ALPHABET, CODE_LENGTH } from "@/domain/common/codes";
import { type Fake, startFake } from "@/test/fake";
import { type MailingBackend, WITH_SMS } from "@/test/server/accounts/support";
import type { Client } from "@/test/support/client";
import { serverForFile } from "@/test/support/file-server";
import { setClock } from "@/test/support/server";

export interface Outcome {
  status: number;
  body: unknown;
  retryAfterSeconds?: number;
}

export function outcomeOf(call: Promise<unknown>): Promise<Outcome> {
  return call.then(
    (body) => ({ status: 200, body }),
    (error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      const { status, retryAfterSeconds } = error;
      return { status, body: error.toBody(), retryAfterSeconds };
    },
  );
}

/** What is drawn at random, or made by machinery that the fake lacks. Only its type is compared. */
const OPAQUE = ["accessToken", "refreshToken", "nextCursor", "posterHtml"];

/** What differs between two runs. Each is numbered as it first appears, so references still count. */
const DRAWN = new RegExp(
  [
    "(?<=/[vr]/|Chain head,)[^,\\s]+",
    "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}",
    `(?<=^|code=)[${CODE_ALPHABET}]{${CODE_LENGTH}}$`,
    "(person|owner|Villa |Strand |\\+4474001)\\d+",
  ].join("|"),
  "g",
);

function comparable(answers: unknown): unknown {
  const numbers = new Map<string, string>();
  function numbered(drawn: string): string {
    if (!numbers.has(drawn)) numbers.set(drawn, `<${numbers.size + 1}>`);
    return numbers.get(drawn)!;
  }
  function walk(value: unknown, key = ""): unknown {
    if (typeof value === "string") {
      if (OPAQUE.includes(key)) return "<opaque>";
      return value.startsWith("{") ? walk(JSON.parse(value)) : value.replace(DRAWN, numbered);
    }
    if (typeof value !== "object" || value === null) return value;
    if (Array.isArray(value)) return value.map((item) => walk(item));
    const entries = Object.entries(value).sort(([one], [other]) => one.localeCompare(other));
    return Object.fromEntries(entries.map(([name, part]) => [name, walk(part, name)]));
  }
  return walk(answers);
}

/** The real server or the fake. */
export type Twin = MailingBackend & Pick<Fake, "runJob">;

function recording(backend: Twin, calls: unknown[]): Twin {
  const client: Twin["client"] = (accessToken) => {
    const methods = Object.entries(backend.client(accessToken)).map(([route, method]) => [
      route,
      async (...sent: [never, never]) => {
        const call = method(...sent);
        calls.push({ route, ...(await outcomeOf(call)) });
        return call;
      },
    ]);
    return Object.fromEntries(methods) as Client;
  };
  return Object.create(backend, { client: { value: client } });
}

/** A real server and a fake for a whole test file, on clocks that start at the same moment. */
export async function twinsForFile() {
  const server = await serverForFile({ environment: { ...WITH_SMS, SMS_COUNTRIES: "NG,GB" } });
  const fake = startFake(setClock());

  /** Runs a case against each, and requires the same result. */
  async function agreeOn(play: (backend: Twin) => Promise<unknown>): Promise<void> {
    fake.clock.set(server.clock.now());
    const real = await play(server);
    expect(comparable(await play(fake))).toEqual(comparable(real));
  }

  /** A test body that plays a story on each, and requires the same answer to every call in it. */
  const onBoth = (story: (backend: Twin) => Promise<void>) => () =>
    agreeOn(async (backend) => {
      const calls: unknown[] = [];
      await story(recording(backend, calls));
      return calls;
    });

  return { server, fake, agreeOn, onBoth };
}

export async function expectRefusal(call: Promise<unknown>, status: number, code?: string) {
  await expect(call).rejects.toMatchObject({ status, ...(code && { code }) });
}
