import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Pass } from "@/domain/passes/types";
import { Button } from "@/src/components/Button";
import { Card } from "@/src/components/Card";
import { Divider } from "@/src/components/Divider";
import { Icon } from "@/src/components/Icon";
import { Identity } from "@/src/components/Identity";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { Tap } from "@/src/components/Tap";
import { Text } from "@/src/components/Text";
import { type IconName, radius, space } from "@/src/theme";
import { Arrivals } from "./Arrivals";
import { passIdentity, passTimes } from "./looks";
import { PassBadges } from "./PassBadges";

interface Props {
  pass: Pass;
  /** The community or the host, where the list mixes several. */
  place?: string;
  /** The visitor to name first, as the one whom a search found. */
  leadId?: string;
  onOpen: (pass: Pass) => void;
  onRepeat?: (pass: Pass) => void;
}

export const PassCard = memo(function PassCard({
  pass,
  place,
  leadId,
  onOpen,
  onRepeat,
}: Props): ReactNode {
  const identity = passIdentity(pass, leadId);
  return (
    <Card flush>
      <Tap onPress={() => onOpen(pass)} style={styles.body}>
        <Row gap="xs">
          <Identity
            size={54}
            {...identity}
            line={pass.purpose}
            badges={<PassBadges pass={pass} />}
          />
          <Icon name="chevron-right" tone="faint" />
        </Row>
        <Stack gap="xs">
          <Line icon="calendar-clock-outline" text={passTimes(pass)} />
          {!!place && <Line icon="map-marker-outline" text={place} />}
        </Stack>
        <Arrivals visitors={pass.visitors} status={pass.status} />
      </Tap>
      {onRepeat && (
        <>
          <Divider />
          <Button
            variant="text"
            size="small"
            icon="repeat"
            label="Invite again"
            aria-label={`Invite again: ${identity.title}`}
            onPress={() => onRepeat(pass)}
            style={styles.inset}
          />
        </>
      )}
    </Card>
  );
});

function Line({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row>
      <Icon name={icon} size={16} tone="info" />
      <Text variant="small" style={styles.line}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg, borderRadius: radius.card, outlineOffset: -2 },
  inset: { outlineOffset: -2 },
  line: { flexShrink: 1 },
});
