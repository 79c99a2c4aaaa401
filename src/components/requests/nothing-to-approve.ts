import { useMembership } from "@/src/hooks/memberships";

/** The words of an empty list of requests. Where approval is off, they say that none will come. */
export function useNothingToApprove(
  communityId: string,
  what: "passes" | "regulars",
): { title: string; message: string } {
  const message = useMembership(communityId)?.community.requiresPassApproval
    ? `New and edited ${what} wait here.`
    : `New ${what} are approved at once. To see them first, turn on approval in the community's settings.`;
  return { title: `No ${what} to approve`, message };
}
