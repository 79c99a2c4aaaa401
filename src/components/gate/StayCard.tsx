import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { dotted } from "@/domain/common/text";
import { UNDO_WINDOW } from "@/domain/gate/entry";
import type { OpenStay } from "@/domain/gate/types";
import { gateTime } from "@/domain/gate/wording";
import { Avatar } from "@/src/components/Avatar";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { Pill } from "@/src/components/Pill";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { StatusBadge } from "@/src/components/StatusBadge";
import { Text } from "@/src/components/Text";
import { useCheckOut, useUndoCheckIn } from "@/src/hooks/gate";
import { useCramped } from "@/src/theme";

interface Props {
  stay: OpenStay;
  userId: string;
  now: Date;
}

export function StayCard({ stay, userId, now }: Props): ReactNode {
  const { visitorName: name } = stay;
  const cramped = useCramped();
  const checkOut = useCheckOut();
  const undo = useUndoCheckIn();
  const input = { passId: stay.passId, visitorIds: [stay.visitorId] };
  const at = (moment: string): string => gateTime(moment, stay.timeZone, now);
  const mayUndo =
    stay.checkedInBy === userId && now.getTime() - Date.parse(stay.checkedInAt) < UNDO_WINDOW;
  const over = stay.passStatus === "cancelled" ? "pass cancelled" : `due ${at(stay.dueOutAt)}`;
  const letOut = (
    <Button
      label="Check out"
      aria-label={`Check out ${name}`}
      variant="tonal"
      size="small"
      loading={checkOut.pending}
      onPress={() => checkOut.send(input)}
    />
  );

  return (
    <Card aria-label={name}>
      <Row gap="md">
        {!cramped && <Avatar name={name} size={46} tone={stay.overstay ? "danger" : undefined} />}
        <Stack grow gap={0}>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="small" tone="soft">
            {dotted(stay.unitLabel, stay.hostName)}
          </Text>
        </Stack>
        {!cramped && letOut}
      </Row>
      <Row wrap gap="xs">
        {stay.overstay && (
          <StatusBadge label={`Overstay: ${over}`} tone="danger" icon="clock-alert-outline" />
        )}
        <Pill label={`Since ${at(stay.checkedInAt)}`} icon="login" />
        {!!stay.vehiclePlate && <Pill label={stay.vehiclePlate} icon="car-outline" />}
      </Row>
      {cramped && letOut}
      {mayUndo && (
        <Button
          label="Undo check-in"
          aria-label={`Undo check-in of ${name}`}
          icon="undo"
          variant="text"
          size="small"
          loading={undo.pending}
          onPress={() => undo.send(input)}
          style={styles.undo}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ undo: { alignSelf: "flex-start", margin: -10 } });
