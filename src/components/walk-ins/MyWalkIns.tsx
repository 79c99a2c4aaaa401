import type { ReactNode } from "react";
import type { Pass } from "@/domain/passes/types";
import { visitorsTitle } from "@/domain/passes/wording";
import { CardList } from "@/src/components/CardList";
import { Pill } from "@/src/components/Pill";
import { RequestCard } from "@/src/components/RequestCard";
import { useMembership } from "@/src/hooks/memberships";
import { useMyWalkIns } from "@/src/hooks/walk-ins";
import { TimeLeft } from "./TimeLeft";
import { AnswerButtons } from "./WalkInAnswer";

/** The walk-ins that wait for the user's answer, in any of their communities. */
export function MyWalkIns({ header }: { header?: ReactNode }): ReactNode {
  return (
    <CardList
      {...useMyWalkIns()}
      header={header}
      keyOf={(pass) => pass.id}
      renderItem={(pass) => <AskingCard key={pass.id} pass={pass} />}
      empty={{
        icon: "walk",
        title: "Nobody is waiting",
        message: "When a visitor with no pass asks for you at the gate, you answer here.",
      }}
    />
  );
}

function AskingCard({ pass }: { pass: Pass }): ReactNode {
  const place = useMembership(pass.communityId)?.community.name;
  const plate = pass.visitors[0]?.vehiclePlate;
  return (
    <RequestCard
      name={visitorsTitle(pass.visitors)}
      line={place ? `At the gate of ${place}` : "At the gate"}
      badges={
        <>
          {!!plate && <Pill icon="car-outline" label={plate} />}
          <TimeLeft until={pass.endAt} />
        </>
      }
      rows={[{ label: "Purpose", value: pass.purpose }]}
    >
      <AnswerButtons passId={pass.id} />
    </RequestCard>
  );
}
