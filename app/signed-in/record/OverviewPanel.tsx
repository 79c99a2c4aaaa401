import type { ReactNode } from "react";
import type { MyMembership } from "@/domain/communities/types";

export function OverviewPanel(_props: { membership: MyMembership }): ReactNode {
  return null;
}
