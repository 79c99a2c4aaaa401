import { type ReactNode, useState } from "react";
import { useAppNavigation } from "@/app/navigation";
import { MOST_DECISIONS } from "@/domain/communities/routes";
import type { MemberDetails } from "@/domain/communities/types";
import { Button } from "@/src/components/Button";
import { CardList } from "@/src/components/CardList";
import { Checkbox } from "@/src/components/Checkbox";
import { type Decision, DecisionDialog } from "@/src/components/communities/DecisionDialog";
import { MemberRequestCard } from "@/src/components/communities/MemberRequestCard";
import { MemberSheet } from "@/src/components/communities/MemberSheet";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import { useMembers } from "@/src/hooks/communities";
import { useMembership } from "@/src/hooks/memberships";
import { space, useCramped, useSidePadding } from "@/src/theme";

/** A community's requests to join, as a screen's whole body. */
export function MemberRequestsPanel({ communityId }: { communityId: string }): ReactNode {
  const list = useMembers({ communityId, status: "pending" });
  const timeZone = useMembership(communityId)?.community.timeZone ?? "UTC";
  const paddingHorizontal = useSidePadding("wide");
  const cramped = useCramped();
  const navigation = useAppNavigation();
  const [ticked, setTicked] = useState<string[]>([]);
  const [approving, setApproving] = useState<MemberDetails>();
  const [deciding, setDeciding] = useState<Decision>();

  const selectable = list.items?.slice(0, MOST_DECISIONS) ?? [];
  const requests = selectable.filter(({ id }) => ticked.includes(id));
  const several = selectable.length > 1;
  const tick = (id: string) => (selected: boolean) =>
    setTicked((ids) => (selected ? [...ids, id] : ids.filter((other) => other !== id)));

  return (
    <>
      {several && (
        <Row wrap spread style={{ paddingHorizontal, paddingVertical: space.sm }}>
          <Row gap="xs">
            <Checkbox
              bare
              label="Select all"
              value={requests.length === selectable.length}
              onChange={(all) => setTicked(all ? selectable.map(({ id }) => id) : [])}
            />
            <Text variant="label" aria-hidden>
              {requests.length > 0 ? "All" : "Select all"}
            </Text>
          </Row>
          {requests.length > 0 && (
            <Row wrap style={{ maxWidth: "100%" }}>
              <Button
                variant="dangerOutlined"
                size="small"
                label={`Reject ${requests.length}`}
                onPress={() => setDeciding({ decision: "rejected", requests })}
              />
              <Button
                variant="good"
                size="small"
                icon={cramped ? undefined : "check"}
                label={`Approve ${requests.length}`}
                onPress={() => setDeciding({ decision: "approved", requests })}
              />
            </Row>
          )}
        </Row>
      )}
      <CardList
        {...list}
        keyOf={({ id }) => id}
        empty={{
          icon: "account-check-outline",
          title: "No requests to join",
          message: "People who enter the invite code appear here.",
          action: {
            label: "Show invite code",
            onPress: () => navigation.navigate("Community", { communityId }),
          },
        }}
        renderItem={(request, index) => (
          <MemberRequestCard
            request={request}
            timeZone={timeZone}
            selected={ticked.includes(request.id)}
            onSelect={several && index < MOST_DECISIONS ? tick(request.id) : undefined}
            onApprove={() => setApproving(request)}
            onReject={() => setDeciding({ decision: "rejected", requests: [request] })}
          />
        )}
      />
      {approving && <MemberSheet member={approving} onClose={() => setApproving(undefined)} />}
      {deciding && (
        <DecisionDialog
          communityId={communityId}
          {...deciding}
          onClose={() => setDeciding(undefined)}
        />
      )}
    </>
  );
}
