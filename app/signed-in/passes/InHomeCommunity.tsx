import { type ReactNode, useState } from "react";
import type { Community } from "@/domain/communities/types";
import { NotLoaded } from "@/src/components/shell/NotLoaded";
import { useActiveMembership, useMemberships } from "@/src/hooks/memberships";
import { JoinFirst } from "./JoinFirst";

/** Gives a form the community that Home shows, or asks the user to join one first. */
export function InHomeCommunity({
  children,
}: {
  children: (community: Community) => ReactNode;
}): ReactNode {
  const { query } = useMemberships();
  const active = useActiveMembership();
  // Opening another community's notification changes the active one under a half-filled form.
  const [community, setCommunity] = useState<Community>();
  if (!community && active?.status === "approved") setCommunity(active.community);
  if (!query.data) return <NotLoaded query={query} />;
  return community ? children(community) : <JoinFirst />;
}
