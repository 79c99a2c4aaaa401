import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type Services, startRuntime } from "@/src/context/runtime";
import { App } from "./App";

/** Starts the app with the services that an entry hands in. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const runtime = startRuntime(services);
  registerRootComponent(() => <App runtime={runtime} />);
}
