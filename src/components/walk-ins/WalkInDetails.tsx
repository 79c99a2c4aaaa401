import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { displayPhone } from "@/domain/common/phone";
import { dotted } from "@/domain/common/text";
import { walkInState } from "@/domain/walk-ins/rules";
import type { WalkIn } from "@/domain/walk-ins/types";
import { Button } from "@/src/components/Button";
import { BanNotice } from "@/src/components/gate/BanNotice";
import { REACTION_MS, useJustShown } from "@/src/components/gate/steady";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import { useAskAnotherHost, useCloseWalkIn } from "@/src/hooks/walk-ins";
import { space } from "@/src/theme";

interface Props {
  walkIn: WalkIn;
  children?: ReactNode;
}

/** What an unfolded request adds: why and to whom, any ban, and what to do about no answer. */
export function WalkInDetails({ walkIn, children }: Props): ReactNode {
  const { purpose, hostName, hostPhone, visitors } = walkIn;
  const [visitor] = visitors;
  // Unfolding puts these buttons where the thumb has just been.
  const deaf = useJustShown(REACTION_MS / 2);
  const phone = hostPhone && displayPhone(hostPhone).replace(/ /g, "\u00a0");
  return (
    <View style={styles.details}>
      <Text variant="small" tone="soft">
        {dotted(purpose, visitor?.vehiclePlate, hostName, phone)}
      </Text>
      {visitor && <BanNotice pass={walkIn} visitor={visitor} />}
      {children}
      {walkInState(walkIn) === "waiting" && <WhileWaiting walkIn={walkIn} />}
      {deaf && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function WhileWaiting({ walkIn: { id: passId, housemates } }: Props): ReactNode {
  const close = useCloseWalkIn();
  const askAnother = useAskAnotherHost();
  const busy = close.pending || askAnother.pending;
  return (
    <Row wrap>
      {housemates.map(({ userId: hostUserId, fullName }) => (
        <Button
          key={hostUserId}
          size="small"
          variant="tonal"
          label={`Ask ${fullName}`}
          aria-label={`Ask ${fullName} instead`}
          loading={askAnother.pendingInput?.hostUserId === hostUserId}
          disabled={busy}
          onPress={() => askAnother.send({ passId, hostUserId })}
          style={styles.grow}
        />
      ))}
      <Button
        size="small"
        variant="outlined"
        label="Close request"
        loading={close.pending}
        disabled={busy}
        onPress={() => close.send({ passId })}
        style={styles.grow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: 10 },
  grow: { flexGrow: 1 },
});
