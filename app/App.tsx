import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState, useSyncExternalStore } from "react";
import { Platform } from "react-native";
import { NoConnection } from "@/src/api/errors";
import { ErrorState } from "@/src/components/ErrorState";
import { CrashBoundary } from "@/src/components/shell/CrashBoundary";
import { Providers } from "@/src/components/shell/Providers";
import { Starting } from "@/src/components/shell/Starting";
import { useServices } from "@/src/context";
import type { Runtime } from "@/src/context/runtime";
import { FONTS } from "@/src/theme/fonts";
import { INTERIM_PATHS } from "./navigation/linking";
import { Stage } from "./navigation/Stage";
import { Invited, isInvitation, useWaitingLink, type WaitingLink } from "./navigation/waiting-link";
import { signedOutScreens } from "./signed-out/screens";

/** Steps on the way in, which a link needn't return to afterwards. */
const WAY_IN = [
  ...Object.values(signedOutScreens).map(({ path }) => path),
  ...Object.values(INTERIM_PATHS),
];

/** A cached part comes sooner than this, and a spinner would only flash and delay it. */
const SPINNER_AFTER_MS = 400;

export function App({ runtime }: { runtime: Runtime }): ReactNode {
  return (
    <Providers runtime={runtime}>
      <CrashBoundary>
        <CurrentStage />
      </CrashBoundary>
    </Providers>
  );
}

function CurrentStage(): ReactNode {
  const services = useServices();
  const status = useSyncExternalStore(services.status.subscribe, services.status.get);
  const link = useWaitingLink(WAY_IN);
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  // A browser swaps a font in when it arrives. A phone measures text once.
  const canDraw = Platform.OS === "web" || fontsLoaded || fontsFailed !== null;
  const ready = canDraw && status !== "starting" && link.path !== undefined;

  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  if (!ready) return null;
  return status === "signedIn" ? (
    <SignedInPart link={link} />
  ) : (
    <Invited value={isInvitation(link.path)}>
      <Stage screens={signedOutScreens} />
    </Invited>
  );
}

/** A browser fetches this part only after sign-in. `lazy` couldn't try again if that failed. */
function SignedInPart({ link }: { link: WaitingLink }): ReactNode {
  const [part, setPart] = useState<typeof import("./signed-in/SignedIn") | "failed">();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (part) return;
    import("./signed-in/SignedIn").then(setPart, () => setPart("failed"));
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, [part]);

  if (typeof part === "object") return <part.SignedIn link={link} />;
  if (!part && !slow) return null;
  return (
    <Starting>
      {part && <ErrorState error={new NoConnection().message} onRetry={() => setPart(undefined)} />}
    </Starting>
  );
}
