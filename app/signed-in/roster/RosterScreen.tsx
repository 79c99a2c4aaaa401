import { type ReactNode, useState } from "react";
import type { ScreenProps } from "@/app/navigation";
import { type Invitation, INVITATION_STATUSES, type InvitationStatus } from "@/domain/roster/types";
import type { Action } from "@/src/components/Button";
import { CardList } from "@/src/components/CardList";
import { NO_SUCH_PERSON, PeopleSearch } from "@/src/components/communities/PeopleSearch";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import type { EmptyStateProps } from "@/src/components/EmptyState";
import { InvitationLine } from "@/src/components/roster/InvitationLine";
import { ProgressCard } from "@/src/components/roster/ProgressCard";
import { RosterTitles } from "@/src/components/roster/RosterLine";
import { Segments } from "@/src/components/Segments";
import {
  useInvitations,
  useResendInvitation,
  useRosterProgress,
  useWithdrawInvitation,
} from "@/src/hooks/roster";

const WORDS: Record<InvitationStatus, { label: string; empty: string }> = {
  open: { label: "Not joined", empty: "No invitation is waiting" },
  accepted: { label: "Accepted", empty: "Nobody has accepted yet" },
  withdrawn: { label: "Withdrawn", empty: "No withdrawn invitations" },
};

export function RosterScreen({ navigation, route }: ScreenProps<"Roster">): ReactNode {
  const { communityId } = route.params;
  const [status, setStatus] = useState<InvitationStatus>("open");
  const [query, setQuery] = useState("");
  const [withdrawing, setWithdrawing] = useState<Invitation>();
  const progress = useRosterProgress(communityId);
  const list = useInvitations({ communityId, status, query });
  const resend = useResendInvitation();
  const withdraw = useWithdrawInvitation();
  const untouched = progress && Object.values(progress).every((count) => count === 0);
  const importRoster: Action = {
    label: "Import roster",
    icon: "file-upload-outline",
    onPress: () => navigation.navigate("RosterImport", { communityId }),
  };

  function whenEmpty(): EmptyStateProps {
    if (!untouched)
      return query ? NO_SUCH_PERSON : { icon: "email-outline", title: WORDS[status].empty };
    const message = "Import a spreadsheet of homes, and everyone on it gets an invitation.";
    return { icon: "file-table-outline", title: "No roster yet", message, action: importRoster };
  }

  return (
    <>
      <CardList
        {...list}
        keyOf={({ id }) => id}
        isFullWidth={() => true}
        skeleton="row"
        empty={whenEmpty()}
        action={untouched ? undefined : importRoster}
        header={
          !untouched && (
            <>
              {progress && <ProgressCard progress={progress} />}
              <Segments
                label="Invitations"
                options={INVITATION_STATUSES.map((value) => ({ value, label: WORDS[value].label }))}
                value={status}
                onChange={setStatus}
              />
              <PeopleSearch label="Search the roster" value={query} onChange={setQuery} />
              {!!list.items?.length && <RosterTitles of="invitations" />}
            </>
          )
        }
        renderItem={(invitation) => (
          <InvitationLine
            invitation={invitation}
            resending={resend.pendingInput?.invitationId === invitation.id}
            onResend={() => resend.send({ communityId, invitationId: invitation.id })}
            onWithdraw={() => setWithdrawing(invitation)}
          />
        )}
      />
      {withdrawing && (
        <ConfirmDialog
          visible
          danger
          title={`Withdraw the invitation to ${withdrawing.fullName}?`}
          message="Its link stops working."
          confirmLabel="Withdraw"
          loading={withdraw.pending}
          onConfirm={() =>
            withdraw
              .send({ communityId, invitationId: withdrawing.id })
              .then(() => setWithdrawing(undefined))
          }
          onCancel={() => setWithdrawing(undefined)}
        />
      )}
    </>
  );
}
