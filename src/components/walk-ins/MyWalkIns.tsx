import type { ReactNode } from "react";
import { CardList } from "@/src/components/CardList";
import { useMyWalkIns } from "@/src/hooks/walk-ins";
import { WalkInRequest } from "./WalkInRequest";

/** The walk-ins that wait for the user's answer, in any of their communities. */
export function MyWalkIns({ header }: { header?: ReactNode }): ReactNode {
  return (
    <CardList
      {...useMyWalkIns()}
      header={header}
      keyOf={(pass) => pass.id}
      renderItem={(pass) => <WalkInRequest key={pass.id} pass={pass} />}
      empty={{
        icon: "walk",
        title: "Nobody is waiting",
        message: "When a visitor with no pass asks for you at the gate, you answer here.",
      }}
    />
  );
}
