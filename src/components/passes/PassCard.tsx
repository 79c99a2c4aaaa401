import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Pass } from "@/domain/passes/types";
import { Icon } from "@/src/components/Icon";
import { PersonCard } from "@/src/components/PersonCard";
import { Row } from "@/src/components/Row";
import { Stack } from "@/src/components/Stack";
import { Text } from "@/src/components/Text";
import { useNow } from "@/src/hooks/time";
import type { IconName } from "@/src/theme";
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
    <PersonCard
      {...identity}
      line={pass.purpose}
      badges={<PassBadges pass={pass} />}
      onPress={() => onOpen(pass)}
      action={
        onRepeat && {
          icon: "repeat",
          label: "Invite again",
          "aria-label": `Invite again: ${identity.name}`,
          onPress: () => onRepeat(pass),
        }
      }
    >
      <Stack gap="xs">
        <Times pass={pass} />
        {!!place && <Line icon="map-marker-outline" text={place} />}
      </Stack>
      <Arrivals pass={pass} />
    </PersonCard>
  );
});

/** On its own, so that the clock draws only this line again. */
function Times({ pass }: { pass: Pass }): ReactNode {
  return <Line icon="calendar-clock-outline" text={passTimes(pass, useNow())} />;
}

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

const styles = StyleSheet.create({ line: { flexShrink: 1 } });
