import { setImmediate as letOthersRun } from "node:timers/promises";
import type { Steps } from "@/domain/roster/reading";

/** A request at the gate waits at most about this long, at each of its turns, for an import. */
const SLICE_MS = 2;

/** Runs long work in short slices, and gives the event loop back between them. */
export async function paced<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    const until = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < until);
    await letOthersRun();
  }
}

function* mapInSteps<Item, Result>(items: Item[], turn: (item: Item) => Result): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(turn(item));
    yield;
  }
  return results;
}

export function pacedMap<Item, Result>(
  items: Item[],
  turn: (item: Item) => Result,
): Promise<Result[]> {
  return paced(mapInSteps(items, turn));
}

/** Small, since a row can be two bytes long and still cost the CSV parser 40 µs. */
const PIECE_BYTES = 512;

/** Hands bytes to a parser in small pieces, and gives the event loop back between them. */
export async function* inPieces(bytes: Uint8Array): AsyncGenerator<Uint8Array> {
  let until = performance.now() + SLICE_MS;
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.subarray(start, start + PIECE_BYTES);
    if (performance.now() < until) continue;
    await letOthersRun();
    until = performance.now() + SLICE_MS;
  }
}
