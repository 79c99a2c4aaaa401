import { type ReactNode, useEffect } from "react";
import { INTERIM_PATHS } from "@/app/navigation/linking";
import { Stage } from "@/app/navigation/Stage";
import type { Screens } from "@/app/navigation/types";
import type { WaitingLink } from "@/app/navigation/waiting-link";
import { problemText } from "@/src/api/errors";
import { Button } from "@/src/components/Button";
import { Deferred } from "@/src/components/Deferred";
import { ErrorState } from "@/src/components/ErrorState";
import { Starting } from "@/src/components/shell/Starting";
import { useServices } from "@/src/context";
import { useMeQuery } from "@/src/hooks/session";
import { communityScreens } from "./communities/screens";
import { gateScreens } from "./gate/screens";
import { LiveNews } from "./inbox/LiveNews";
import { inboxScreens } from "./inbox/screens";
import { partyScreens } from "./parties/screens";
import { passScreens } from "./passes/screens";
import { KeepAccountScreen } from "./profile/KeepAccountScreen";
import { ProfileSetupScreen } from "./profile/ProfileSetupScreen";
import { profileScreens } from "./profile/screens";
import { recordScreens } from "./record/screens";
import { regularScreens } from "./regulars/screens";
import { rosterScreens } from "./roster/screens";
import { Tabs } from "./tabs/Tabs";
import { walkInScreens } from "./walk-ins/screens";

const DELETION_WAITING: Screens = {
  KeepAccount: {
    path: INTERIM_PATHS.KeepAccount,
    title: "Keep my account",
    component: KeepAccountScreen,
    bare: true,
  },
};

const PROFILE_SETUP: Screens = {
  ProfileSetup: {
    path: INTERIM_PATHS.ProfileSetup,
    title: "Profile setup",
    component: ProfileSetupScreen,
  },
};

const MAIN: Screens = {
  Tabs: { path: "", title: "Home", component: Tabs, bare: true },
  ...communityScreens,
  ...gateScreens,
  ...inboxScreens,
  ...partyScreens,
  ...passScreens,
  ...profileScreens,
  ...recordScreens,
  ...regularScreens,
  ...rosterScreens,
  ...walkInScreens,
};

export function SignedIn({ link: { path, forget } }: { link: WaitingLink }): ReactNode {
  const { crashes, session } = useServices();
  const { data: me, error, refetch, isFetchedAfterMount } = useMeQuery(0);
  const userId = me?.id ?? null;
  useEffect(() => crashes.identify(userId), [crashes, userId]);

  // A stored sign-in may turn out to have ended, and the link must then wait for the next one.
  const arrived = !!me?.fullName && !me.deletionRequestedAt && isFetchedAfterMount;
  useEffect(() => {
    if (arrived && path) forget();
  }, [arrived, path, forget]);

  if (!me) {
    return (
      <Starting>
        {error && (
          <>
            <ErrorState compact error={problemText(error)} onRetry={() => refetch()} />
            <Button variant="text" label="Sign out" onPress={session.signOut} />
          </>
        )}
      </Starting>
    );
  }
  if (me.deletionRequestedAt) return <Stage key="deletion" screens={DELETION_WAITING} />;
  if (!me.fullName) return <Stage key="setup" screens={PROFILE_SETUP} />;
  return (
    <Stage key="main" screens={MAIN} link={path}>
      <Deferred>
        <LiveNews />
      </Deferred>
    </Stage>
  );
}
