import type { ReactNode } from "react";
import type { LocalDay } from "@/domain/common/time";
import type { MyMembership } from "@/domain/communities/types";
import { BACKWARD_RANGE, isBackward } from "@/domain/passes/lists";
import { DateBox } from "@/src/components/DateBox";
import { FilterPanes } from "@/src/components/FilterPanes";
import { OptionList } from "@/src/components/OptionList";

/** Each is "" where it narrows nothing. */
export interface HistoryChoice {
  communityId: string;
  from: LocalDay;
  to: LocalDay;
}

interface Props {
  visible: boolean;
  onClose: () => void;
  value: HistoryChoice;
  cleared: HistoryChoice;
  onApply: (choice: HistoryChoice) => void;
  memberships: MyMembership[];
}

export function administers(membership: MyMembership | null | undefined): boolean {
  return membership?.status === "approved" && membership.role === "admin";
}

export function HistoryFilters({ memberships, ...sheet }: Props): ReactNode {
  const options = [
    {
      value: "",
      label: "All communities",
      hint: memberships.some(administers) ? "Your own passes" : undefined,
    },
    ...memberships.map((membership) => ({
      value: membership.communityId,
      label: membership.community.name,
      hint: administers(membership) ? "Everyone's passes" : undefined,
    })),
  ];
  return (
    <FilterPanes
      {...sheet}
      canApply={(draft) => !isBackward(draft)}
      sections={[
        {
          label: "Community",
          isSet: ({ communityId }) => communityId !== sheet.cleared.communityId,
          render: (draft, change) => (
            <OptionList
              label="Community"
              options={options}
              value={draft.communityId}
              onChange={(communityId) => change({ communityId })}
            />
          ),
        },
        {
          label: "Dates",
          isSet: ({ from, to }) => Boolean(from || to),
          render: (draft, change) => (
            <>
              <DateBox
                mode="date"
                label="First day"
                clearable
                value={draft.from}
                onChange={(from) => change({ from })}
              />
              <DateBox
                mode="date"
                label="Last day"
                clearable
                value={draft.to}
                error={isBackward(draft) ? BACKWARD_RANGE : undefined}
                onChange={(to) => change({ to })}
              />
            </>
          ),
        },
      ]}
    />
  );
}
