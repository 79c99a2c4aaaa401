import { memo, type ReactNode } from "react";
import { searchFor } from "@/domain/common/search";
import { dotted } from "@/domain/common/text";
import { verdictOn } from "@/domain/gate/card";
import type { Pass } from "@/domain/passes/types";
import { visitorsTitle } from "@/domain/passes/wording";
import { PersonCard } from "@/src/components/PersonCard";
import { Pill } from "@/src/components/Pill";
import { StatusBadge } from "@/src/components/StatusBadge";
import type { Wanted } from "@/src/hooks/gate-look-up";
import { standingOf } from "./standing";

interface Props {
  pass: Pass;
  query: string;
  onLookUp: (wanted: Wanted) => void;
}

/** A search result, led by the visitor whom the guard asked for. */
export const FoundPass = memo(function FoundPass({ pass, query, onLookUp }: Props): ReactNode {
  const matches = searchFor(query);
  const sought = pass.visitors.filter(({ name, vehiclePlate }) =>
    matches({ texts: [name, pass.unitLabel, pass.hostName], plates: [vehiclePlate] }),
  );
  const visitors = [...new Set([...sought, ...pass.visitors])];
  const plate = visitors.find(({ vehiclePlate }) => vehiclePlate)?.vehiclePlate;
  const verdict = verdictOn(pass);
  const { title, line, tone, icon } = standingOf({ verdict, pass }, new Date());
  return (
    <PersonCard
      name={visitors[0]?.name ?? ""}
      title={visitorsTitle(visitors)}
      line={dotted(pass.unitLabel, pass.hostName, pass.purpose)}
      badges={
        <>
          <StatusBadge label={verdict === "not_yet_valid" ? line : title} tone={tone} icon={icon} />
          {tone !== "danger" && visitors.some(({ ban }) => ban) && (
            <StatusBadge label="Banned visitor" tone="danger" icon="cancel" />
          )}
          {!!plate && <Pill label={plate} icon="car-outline" />}
        </>
      }
      onPress={() =>
        onLookUp({ passId: pass.id, via: "search", sought: sought.map(({ id }) => id) })
      }
    />
  );
});
