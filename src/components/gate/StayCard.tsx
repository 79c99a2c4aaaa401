import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { UNDO_WINDOW } from "@/domain/gate/entry";
import type { OpenStay } from "@/domain/gate/types";
import { gateTime } from "@/domain/gate/wording";
import { Avatar } from "@/src/components/Avatar";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { Checkbox } from "@/src/components/Checkbox";
import { Pill } from "@/src/components/Pill";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { StatusBadge } from "@/src/components/StatusBadge";
import { Text } from "@/src/components/Text";
import { useCheckOut, useUndoCheckIn } from "@/src/hooks/gate";

interface Props {
  stay: OpenStay;
  userId: string;
  now: Date;
  /** During a roll call, a tick takes the place of the buttons. */
  tick?: { value: boolean; onChange: (value: boolean) => void };
}

export function StayCard({ stay, userId, now, tick }: Props): ReactNode {
  const { visitorName: name } = stay;
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= 360;
  const checkOut = useCheckOut();
  const undo = useUndoCheckIn();
  const input = { passId: stay.passId, visitorIds: [stay.visitorId] };
  const at = (moment: string): string => gateTime(moment, stay.timeZone, now);
  const mayUndo =
    stay.checkedInBy === userId && now.getTime() - Date.parse(stay.checkedInAt) < UNDO_WINDOW;
  const over = stay.passStatus === "cancelled" ? "pass cancelled" : `due ${at(stay.dueOutAt)}`;

  return (
    <Card aria-label={name}>
      <Row gap="md" wrap={!tick}>
        {roomy && <Avatar name={name} size={46} tone={stay.overstay ? "danger" : undefined} />}
        <Stack gap={0} style={[styles.who, { flexBasis: 110 * fontScale }]}>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="small" tone="soft">
            {[stay.unitLabel, stay.hostName].filter(Boolean).join(" · ")}
          </Text>
        </Stack>
        {tick ? (
          <Checkbox bare label={`${name} is accounted for`} {...tick} />
        ) : (
          <Button
            label="Check out"
            aria-label={`Check out ${name}`}
            variant="tonal"
            size="small"
            loading={checkOut.pending}
            onPress={() => checkOut.send(input)}
            style={styles.checkOut}
          />
        )}
      </Row>
      <Row wrap gap="xs">
        {stay.overstay && (
          <StatusBadge label={`Overstay: ${over}`} tone="danger" icon="clock-alert-outline" />
        )}
        <Pill label={`Since ${at(stay.checkedInAt)}`} icon="login" />
        {!!stay.vehiclePlate && <Pill label={stay.vehiclePlate} icon="car-outline" />}
      </Row>
      {mayUndo && !tick && (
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

const styles = StyleSheet.create({
  who: { flexGrow: 1, flexShrink: 1 },
  checkOut: { marginLeft: "auto" },
  undo: { alignSelf: "flex-start", margin: -10 },
});
