import type { ReactNode } from "react";
import type { MyMembership } from "@/domain/communities/types";

export function PassesPanel(_props: { membership: MyMembership }): ReactNode {
  return null;
}
