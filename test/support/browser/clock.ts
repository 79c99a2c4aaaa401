import type { BrowserContext } from "@playwright/test";
import { START } from "@/test/support/server";

/** Runs in the page. Only `Date` moves: timers and animations keep their real pace. */
function shiftDate(offset: number): void {
  const scope = window as unknown as { clockOffset?: number };
  if (scope.clockOffset === undefined) {
    const realNow = Date.now;
    Date.now = () => realNow() + scope.clockOffset!;
    window.Date = new Proxy(Date, {
      construct: (real, values, kind) =>
        Reflect.construct(real, values.length > 0 ? values : [Date.now()], kind),
    });
  }
  scope.clockOffset = offset;
}

/** One running clock for the server and every page. It starts on the same Monday morning each time. */
export function sharedClock() {
  const contexts: BrowserContext[] = [];
  let offset = START.getTime() - Date.now();
  const now = () => new Date(Date.now() + offset);

  async function tell(context: BrowserContext): Promise<void> {
    await context.addInitScript(shiftDate, offset);
    await Promise.all(context.pages().map((page) => page.evaluate(shiftDate, offset)));
  }

  async function advance(milliseconds: number): Promise<void> {
    offset += milliseconds;
    await Promise.all(contexts.map(tell));
  }

  return {
    now,
    /** The ISO time that many milliseconds from now. */
    in: (milliseconds: number) => new Date(now().getTime() + milliseconds).toISOString(),
    advance,
    set: (moment: string | Date) => advance(new Date(moment).getTime() - now().getTime()),
    join(context: BrowserContext) {
      contexts.push(context);
      context.on("close", () => contexts.splice(contexts.indexOf(context), 1));
      return tell(context);
    },
  };
}
