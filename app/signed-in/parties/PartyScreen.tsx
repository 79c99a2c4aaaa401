import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation";
import { CardGrid } from "@/src/components/CardGrid";
import { Hero } from "@/src/components/Hero";
import { PartyPass } from "@/src/components/parties/PartyPass";
import { Screen } from "@/src/components/Screen";

export function PartyScreen({ navigation, route }: ScreenProps<"Party">): ReactNode {
  const passIds = route.params.passIds.split(",");
  const several = passIds.length > 1;
  const width = several ? "regular" : "narrow";
  return (
    <Screen
      width={width}
      hero={
        <Hero
          width={width}
          title="Your party"
          line={`Send ${several ? "each pass to the guests it names" : "it to your guests"}. The guard can also find them by name.`}
        />
      }
    >
      <CardGrid maxColumns={several ? 2 : 1}>
        {passIds.map((passId, index) => (
          <PartyPass
            key={passId}
            passId={passId}
            title={several ? `Pass ${index + 1} of ${passIds.length}` : "Party pass"}
            onOpen={() => navigation.navigate("PassDetail", { passId })}
          />
        ))}
      </CardGrid>
    </Screen>
  );
}
