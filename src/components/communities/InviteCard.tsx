import { type ReactNode, useEffect, useState } from "react";
import { displayCode } from "@/domain/common/codes";
import type { Community } from "@/domain/communities/types";
import { inviteMessage } from "@/domain/communities/view";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { ConfirmDialog } from "@/src/components/ConfirmDialog";
import { IconButton } from "@/src/components/IconButton";
import { Qr } from "@/src/components/Qr";
import { Row } from "@/src/components/Row";
import { SectionCard } from "@/src/components/SectionCard";
import { Text } from "@/src/components/Text";
import { useInvite, useRotateInviteCode } from "@/src/hooks/communities";
import { useShare } from "@/src/hooks/share";
import { makeStyles, useWide } from "@/src/theme";

export function InviteCard({ community }: { community: Community }): ReactNode {
  const { id: communityId, name, inviteCode = "" } = community;
  const styles = useStyles();
  const wide = useWide();
  const share = useShare();
  const rotate = useRotateInviteCode();
  const [replacing, setReplacing] = useState(false);
  const { data, refetch } = useInvite(communityId);
  const invite = data?.code === inviteCode ? data : undefined;
  const outdated = data !== invite;

  // Another admin may have replaced the code.
  useEffect(() => void (outdated && refetch()), [outdated, refetch]);

  async function replace(): Promise<void> {
    await rotate.send({ communityId });
    setReplacing(false);
  }

  return (
    <SectionCard
      title="Invite code"
      icon="key-outline"
      subtitle="You approve everyone who enters it."
    >
      {wide && invite && <Qr value={invite.link} label="QR code of the link to join" size={174} />}
      <Row spread wrap style={styles.code}>
        <Text variant="codeLarge" selectable>
          {displayCode(inviteCode)}
        </Text>
        <IconButton
          icon="content-copy"
          label="Copy invite code"
          onPress={() => share.copy(displayCode(inviteCode))}
        />
      </Row>
      <ButtonRow>
        <Button
          label="Share"
          icon="share-variant"
          disabled={!invite}
          onPress={() => invite && share.text(inviteMessage(name, invite))}
        />
        <Button
          variant="tonal"
          label="Print poster"
          icon="printer-outline"
          disabled={!invite}
          onPress={() => invite && share.print(invite.posterHtml)}
        />
      </ButtonRow>
      <Button
        variant="text"
        size="small"
        label="Replace code"
        icon="refresh"
        onPress={() => setReplacing(true)}
      />
      <ConfirmDialog
        danger
        visible={replacing}
        title="Replace the invite code?"
        message="The old code, its links and its posters stop working. Members and waiting requests stay."
        confirmLabel="Replace"
        loading={rotate.pending}
        onConfirm={replace}
        onCancel={() => setReplacing(false)}
      />
    </SectionCard>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  code: {
    padding: space.xs,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
}));
