import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { displayCode } from "@/domain/common/codes";
import { countOf } from "@/domain/common/text";
import { passTicket, ticketText } from "@/domain/passes/share";
import { isOpen, statusAt } from "@/domain/passes/verdict";
import { failureOf } from "@/src/api/errors";
import { BannerCard } from "@/src/components/BannerCard";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { ErrorState } from "@/src/components/ErrorState";
import { Arrivals } from "@/src/components/passes/Arrivals";
import { passTimes } from "@/src/components/passes/looks";
import { PassBadges } from "@/src/components/passes/PassBadges";
import { Row } from "@/src/components/Row";
import { Skeletons } from "@/src/components/Skeletons";
import { Text } from "@/src/components/Text";
import { usePassInPlace } from "@/src/hooks/passes";
import { useShare } from "@/src/hooks/share";
import { useNow } from "@/src/hooks/time";

interface Props {
  passId: string;
  title: string;
  onOpen: () => void;
}

/** One of a party's passes. What it shares names its guests, so each knows which code is theirs. */
export function PartyPass({ passId, title, onOpen }: Props): ReactNode {
  const share = useShare();
  const now = useNow();
  const { seen, query } = usePassInPlace(passId);
  if (!seen) {
    if (!query.error) return <Skeletons shape="banner" count={1} maxColumns={1} />;
    return <ErrorState compact {...failureOf(query.error)} onRetry={() => query.refetch()} />;
  }
  const { pass, community } = seen;
  const names = pass.visitors.map(({ name }) => name).join(", ");
  const ticket = isOpen(statusAt(pass, now)) ? passTicket(pass, community) : null;
  return (
    <BannerCard
      title={`${title} · ${countOf(pass.visitors.length, "guest")}`}
      line={passTimes(pass, now)}
      lineIcon="calendar-clock-outline"
    >
      <Row wrap spread>
        <Row wrap style={styles.badges}>
          <PassBadges pass={pass} />
        </Row>
        {ticket && <Text variant="code">{displayCode(ticket.code)}</Text>}
      </Row>
      <Text>{names}</Text>
      <Arrivals pass={pass} />
      <ButtonRow>
        <Button
          variant="tonal"
          label="Open"
          aria-label={`Open ${title}`}
          icon="qrcode"
          onPress={onOpen}
        />
        {ticket && (
          <Button
            label="Share"
            aria-label={`Share ${title}`}
            icon="share-variant"
            onPress={() =>
              share.text({ title: ticket.title, text: `${ticketText(ticket)}\n\nFor: ${names}` })
            }
          />
        )}
      </ButtonRow>
    </BannerCard>
  );
}

const styles = StyleSheet.create({ badges: { flexShrink: 1 } });
