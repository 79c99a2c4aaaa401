import type { Store } from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";
import type { SignedIn } from "@/domain/accounts/types";
import type { Api } from "@/src/api/api";
import type { Backend } from "@/src/api/backend";
import { createOfflineCache, createQueryClient } from "@/src/api/cache";
import { createCredentials } from "@/src/api/credentials";
import type { LiveFeed } from "@/src/api/live-feed";
import { watchCalls } from "@/src/api/reachability";
import { createSignal, type Watched } from "@/src/api/signal";
import type { Alerts } from "@/src/device/alerts";
import type { Crashes } from "@/src/device/crashes";
import type { PushChannel } from "@/src/device/push-channel";
import type { Device, TokenStore } from "@/src/device/types";
import { createStore } from "@/src/store";
import { type Preferences, signedOut } from "@/src/store/preferences";

/** What an entry hands to the app. */
export interface Services extends Device {
  backend: Backend;
  crashes: Crashes;
  /** Without them, news shows as a toast. */
  alerts?: Alerts;
  push?: PushChannel;
}

export interface Session {
  /** Takes the answer of any sign-in route. */
  begin: (signedIn: SignedIn) => Promise<void>;
  /** Wipes the device first and tells the server after, so that it works offline too. */
  signOut: () => Promise<void>;
  /** Only wipes the device, for a sign-in that the server has already ended. */
  forget: () => Promise<void>;
}

/** The services, and what the app builds from them once. */
export interface Runtime extends Services {
  api: Api;
  live: LiveFeed;
  queryClient: QueryClient;
  store: Store<Preferences>;
  session: Session;
  status: Watched<"starting" | "signedOut" | "signedIn">;
  offline: Watched<boolean>;
}

const NOWHERE: TokenStore = {
  read: async () => null,
  write: async () => undefined,
  clear: async () => undefined,
};

export function startRuntime(services: Services): Runtime {
  const credentials = createCredentials(services.tokens);
  const server = services.backend(credentials);
  const { api, offline } = watchCalls(server.api, services.connectivity, credentials);
  const queryClient = createQueryClient();
  const cache = createOfflineCache(queryClient, services.storage);
  const { store, restored } = createStore(services.storage);
  const status = createSignal<"starting" | "signedOut" | "signedIn">("starting");
  let wiped: Promise<unknown> = Promise.resolve();

  /** Gate phones are shared, so no step may keep another from running. */
  function wipe(): void {
    status.set("signedOut");
    store.dispatch(signedOut());
    services.crashes.identify(null);
    const steps = [cache.wipe, services.sharing.clear, () => services.alerts?.clear()];
    wiped = Promise.allSettled(steps.map(async (step) => step()));
  }

  async function start(): Promise<void> {
    await Promise.all([credentials.restore(), cache.open(), restored]);
    credentials.subscribe(() => credentials.get() ?? wipe());
    if (credentials.get()) status.set("signedIn");
    else wipe();
  }

  const session: Session = {
    async begin({ accessToken, refreshToken, user }) {
      await wiped;
      queryClient.clear();
      await Promise.all([credentials.set({ accessToken, refreshToken }), cache.open()]);
      queryClient.setQueryData(["getMe", {}], user);
      status.set("signedIn");
    },
    async signOut() {
      const leaving = createCredentials(NOWHERE);
      await Promise.all([leaving.set(credentials.get()), session.forget()]);
      // Unheard, the sign-in runs out by itself, and nothing holds its tokens any more.
      services
        .backend(leaving)
        .api.signOut({})
        .catch(() => undefined);
    },
    async forget() {
      await credentials.set(null);
      await wiped;
    },
  };

  void start();
  return { ...services, api, live: server.live, queryClient, store, session, status, offline };
}
