import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { isRefusal, problemText } from "@/src/api/errors";
import { BannerCard } from "@/src/components/BannerCard";
import { Button } from "@/src/components/Button";
import { placeFacts } from "@/src/components/communities/badges";
import { EmptyState } from "@/src/components/EmptyState";
import { PillButton } from "@/src/components/PillButton";
import { Screen } from "@/src/components/Screen";
import { SectionTitle } from "@/src/components/SectionTitle";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { Text } from "@/src/components/Text";
import { useAcceptInvitation, useInvitationOffer } from "@/src/hooks/roster";
import { useMe } from "@/src/hooks/session";

/** After these, trying again would get the same answer. */
const FINAL_REFUSALS = [404, 409, 422];

export function InvitationScreen({ navigation, route }: ScreenProps<"Invitation">): ReactNode {
  const { secret } = route.params;
  const { fullName } = useMe();
  const query = useInvitationOffer(secret);
  const accept = useAcceptInvitation();
  const offer = query.data;
  const goHome = (): void => navigation.popTo("Tabs", { screen: "Home" });

  if (!offer && FINAL_REFUSALS.some((status) => isRefusal(query.error, status))) {
    return (
      <Screen>
        <EmptyState
          icon="email-remove-outline"
          title="This invitation can't be used"
          message={`${problemText(query.error)}.`}
          action={{ label: "Go to Home", onPress: goHome }}
        />
      </Screen>
    );
  }
  if (!offer) return <NotLoaded query={query} />;

  return (
    <Screen width="narrow">
      <SectionTitle large title="You are invited" />
      <BannerCard
        title={offer.communityName}
        line={offer.address}
        lineIcon="map-marker-outline"
        tiles={placeFacts(offer)}
      >
        <Text tone="soft">
          You join as {fullName}. The community's admins will see your contact details.
        </Text>
      </BannerCard>
      <PillButton
        label="Accept invitation"
        loading={accept.pending}
        onPress={async () => (await accept.send({ secret })) && goHome()}
      />
      <Button variant="text" label="Not now" onPress={goHome} />
    </Screen>
  );
}
