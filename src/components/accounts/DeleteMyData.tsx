import { type ReactNode, useState } from "react";
import { DAYS_UNTIL_PURGE } from "@/domain/accounts/deletion";
import { DELETED_USER } from "@/domain/accounts/types";
import type { Community } from "@/domain/communities/types";
import { problemText } from "@/src/api/errors";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { LinkRow } from "@/src/components/LinkRow";
import { Notice } from "@/src/components/Notice";
import { Text } from "@/src/components/Text";
import { useMemberships } from "@/src/hooks/memberships";
import { useRead } from "@/src/hooks/read";
import { useSession } from "@/src/hooks/session";
import { useWrite } from "@/src/hooks/write";

interface Props {
  /** Opens the members of a community whose only admin this user is. */
  onHandOver: (communityId: string) => void;
}

/** The row and its confirmation. */
export function DeleteMyData({ onHandOver }: Props): ReactNode {
  const { forget } = useSession();
  const managed = useMemberships().approved.filter(({ role }) => role === "admin");
  const [asking, setAsking] = useState(false);
  const [problem, setProblem] = useState<string>();
  const deletion = useWrite("requestDeletion", {
    done: `Your data will be erased in ${DAYS_UNTIL_PURGE} days`,
    onSuccess: forget,
    refreshes: [],
  });

  function close(): void {
    setAsking(false);
    setProblem(undefined);
  }

  function handOver(communityId: string): void {
    close();
    onHandOver(communityId);
  }

  return (
    <>
      <LinkRow
        danger
        icon="trash-can-outline"
        label="Delete my data"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title="Delete your data?"
        message="You are signed out everywhere and leave your communities now. Your open passes are cancelled."
        confirmLabel="Delete"
        loading={deletion.pending}
        error={problem}
        onConfirm={() =>
          deletion.attempt({}).catch((error: unknown) => setProblem(problemText(error)))
        }
        onCancel={close}
      >
        <Text tone="soft">
          {`Your profile is erased in ${DAYS_UNTIL_PURGE} days, unless you sign in and keep it. Past visits stay in the security record under “${DELETED_USER}”.`}
        </Text>
        {managed.map(({ community }) => (
          <HandoverOffer key={community.id} community={community} onHandOver={handOver} />
        ))}
      </ConfirmDialog>
    </>
  );
}

function HandoverOffer({ community, onHandOver }: Props & { community: Community }): ReactNode {
  const counts = useRead("countMembers", { communityId: community.id }).data;
  if (counts?.admin !== 1 || counts.resident + counts.guard + counts.pending === 0) return null;
  return (
    <Notice
      tone="warn"
      message={`You are the only admin of ${community.name}. Without one its gate works, but nothing can be approved.`}
      action={{ label: "Choose another admin", onPress: () => onHandOver(community.id) }}
    />
  );
}
