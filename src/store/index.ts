import { configureStore, type Store } from "@reduxjs/toolkit";
import { PERSIST, persistReducer, persistStore, REHYDRATE } from "redux-persist";
import type { KeyValueStorage } from "@/src/device/types";
import { type Preferences, preferences } from "./preferences";

/** The little state that isn't the server's. `restored` resolves once the stored state is in. */
export function createStore(storage: KeyValueStorage): {
  store: Store<Preferences>;
  restored: Promise<void>;
} {
  const store = configureStore({
    reducer: persistReducer(
      { key: "preferences", keyPrefix: "gatelight.", storage, timeout: 0 },
      preferences.reducer,
    ),
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }),
  });
  return { store, restored: new Promise((resolve) => persistStore(store, null, resolve)) };
}
