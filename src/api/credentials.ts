import type { Tokens } from "@/domain/accounts/types";
import type { TokenStore } from "@/src/device/types";
import { createSignal, type Watched } from "./signal";

/** The current sign-in's tokens. Whoever sets them to null signs the user out. */
export interface Credentials extends Watched<Tokens | null> {
  /** Reads what an earlier start of the app stored. */
  restore(): Promise<void>;
  /** Takes effect at once, and resolves when it is stored. */
  set(tokens: Tokens | null): Promise<void>;
  /** Rises with each sign-out, so that a late answer to an earlier sign-in can be told apart. */
  generation(): number;
}

export function createCredentials(store: TokenStore): Credentials {
  const current = createSignal<Tokens | null>(null);
  let generation = 0;
  let stored = Promise.resolve();
  return {
    get: current.get,
    subscribe: current.subscribe,
    generation: () => generation,
    async restore() {
      current.set(await store.read().catch(() => null));
    },
    set(tokens) {
      if (!tokens) generation += 1;
      // In order, so that a slow write can't undo a sign-out. If the store fails, the sign-in
      // still lasts until the app closes.
      stored = stored
        .then(() => (tokens ? store.write(tokens) : store.clear()))
        .catch(() => undefined);
      current.set(tokens);
      return stored;
    },
  };
}
