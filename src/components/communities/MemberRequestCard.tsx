import type { ReactNode } from "react";
import { displayPhone } from "@/domain/common/phone";
import { displayMoment } from "@/domain/common/time";
import type { MemberDetails } from "@/domain/communities/types";
import { isUnlikeRoster } from "@/domain/roster/names";
import { Button } from "@/src/components/Button";
import { Checkbox } from "@/src/components/Checkbox";
import type { Fact } from "@/src/components/FactTiles";
import { Notice } from "@/src/components/Notice";
import { RequestCard } from "@/src/components/RequestCard";
import { useNow } from "@/src/hooks/time";
import { PlacePills } from "./badges";

interface Props {
  request: MemberDetails;
  timeZone: string;
  selected: boolean;
  /** Left out where there is only one request. */
  onSelect?: (selected: boolean) => void;
  onApprove: () => void;
  onReject: () => void;
}

export function MemberRequestCard({
  request,
  timeZone,
  selected,
  onSelect,
  onApprove,
  onReject,
}: Props): ReactNode {
  const now = useNow();
  const { fullName, invitedAs } = request;
  const rows: Fact[] = [
    { label: "Phone", value: displayPhone(request.phone), icon: "phone-outline" },
    { label: "E-mail", value: request.contactEmail, icon: "email-outline" },
    {
      label: invitedAs ? "Accepted invitation" : "Asked",
      value: displayMoment(request.createdAt, timeZone, now),
      icon: "clock-outline",
    },
  ];
  return (
    <RequestCard
      name={fullName}
      badges={<PlacePills {...request} />}
      corner={
        onSelect && (
          <Checkbox bare label={`Select ${fullName}`} value={selected} onChange={onSelect} />
        )
      }
      rows={rows.filter(({ value }) => value)}
      actions={
        <>
          <Button variant="dangerOutlined" size="small" label="Reject" onPress={onReject} />
          <Button variant="good" size="small" icon="check" label="Approve" onPress={onApprove} />
        </>
      }
    >
      {isUnlikeRoster(request) && (
        <Notice
          tone="warn"
          message={`This invitation was for ${invitedAs}. Check that it reached the right person.`}
        />
      )}
    </RequestCard>
  );
}
