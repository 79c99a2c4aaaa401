import type { ReactNode } from "react";
import type { MyMembership } from "@/domain/communities/types";

export function GatePanel(_props: { membership: MyMembership }): ReactNode {
  return null;
}
