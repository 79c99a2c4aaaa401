import type { Person } from "@/test/support/estate";
import { type CallerKind, CALLERS, type Scene } from "./scene";

export type Answers = Record<CallerKind, number>;

/** Marks a route that uses up a caller's standing or allowance, so that it needs a scene of its own. */
export const ALONE = true;

/** The status that each caller should get for a request that is right in every other way. */
export type Case = [
  answers: Answers,
  input?: (scene: Scene, caller: Person) => object | Promise<object>,
  alone?: typeof ALONE,
];

function answers(statusOf: (caller: CallerKind) => number): Answers {
  return Object.fromEntries(CALLERS.map((caller) => [caller, statusOf(caller)])) as Answers;
}

/** Those who know of a thing are allowed or get 403. To the others it doesn't exist. */
const knownTo =
  (...knowers: CallerKind[]) =>
  (...allowed: CallerKind[]) =>
    answers((caller) => {
      if (caller === "signedOut") return 401;
      if (allowed.includes(caller)) return 200;
      return knowers.includes(caller) ? 403 : 404;
    });

const only = knownTo(...CALLERS);

export const ANYONE = answers(() => 200);
export const SIGNED_IN = only(...CALLERS);
export const MEMBERS = only("resident", "neighbour", "guard", "admin");
export const OUTSIDERS = { ...SIGNED_IN, resident: 409, neighbour: 409, guard: 409, admin: 409 };
export const STAFF = only("guard", "admin");
export const ADMIN = only("admin");

export const onPass = knownTo("resident", "guard", "admin");
export const onRegular = knownTo("resident", "admin");
export const onMembership = knownTo("resident", "admin");
export const onApplication = knownTo("pending", "admin");
