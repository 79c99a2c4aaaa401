import type { ReactNode } from "react";
import type { MyMembership } from "@/domain/communities/types";

export function RegularsPanel(_props: { membership: MyMembership }): ReactNode {
  return null;
}
