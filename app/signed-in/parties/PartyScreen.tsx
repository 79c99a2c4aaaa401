import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { CardGrid } from "@/src/components/CardGrid";
import { Hero } from "@/src/components/Hero";
import { PartyPass } from "@/src/components/parties/PartyPass";
import { Screen } from "@/src/components/Screen";

export function PartyScreen({ navigation, route }: ScreenProps<"Party">): ReactNode {
  const passIds = route.params.passIds.split(",");
  return (
    <Screen
      hero={
        <Hero
          title="Ready to share"
          line="Send each pass to the guests it names. The guard can also find them by name."
        />
      }
    >
      <CardGrid maxColumns={2}>
        {passIds.map((passId, index) => (
          <PartyPass
            key={passId}
            passId={passId}
            title={passIds.length > 1 ? `Pass ${index + 1} of ${passIds.length}` : "Party pass"}
            onOpen={() => navigation.navigate("PassDetail", { passId })}
          />
        ))}
      </CardGrid>
    </Screen>
  );
}
