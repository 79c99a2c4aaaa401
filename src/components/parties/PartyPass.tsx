import type { ReactNode } from "react";
import { displayCode } from "@/domain/common/codes";
import { countOf } from "@/domain/common/text";
import { passTicket, ticketText } from "@/domain/passes/share";
import { STATUS_LABELS } from "@/domain/passes/wording";
import { problemText } from "@/src/api/errors";
import { BannerCard } from "@/src/components/BannerCard";
import { Button } from "@/src/components/Button";
import { ButtonRow } from "@/src/components/ButtonRow";
import { ErrorState } from "@/src/components/ErrorState";
import { Arrivals } from "@/src/components/passes/Arrivals";
import { Skeletons } from "@/src/components/Skeletons";
import { Text } from "@/src/components/Text";
import { usePassInPlace } from "@/src/hooks/passes";
import { useShare } from "@/src/hooks/share";
import { useSqueezed } from "@/src/theme";

interface Props {
  passId: string;
  title: string;
  onOpen: () => void;
}

/** One of a party's passes. What it shares names its guests, so each knows which code is theirs. */
export function PartyPass({ passId, title, onOpen }: Props): ReactNode {
  const share = useShare();
  const squeezed = useSqueezed();
  const { seen, query } = usePassInPlace(passId);
  if (!seen) {
    if (!query.error) return <Skeletons shape="banner" count={1} maxColumns={1} />;
    return (
      <ErrorState compact message={problemText(query.error)} onRetry={() => query.refetch()} />
    );
  }
  const { visitors, status } = seen.pass;
  const names = visitors.map(({ name }) => name).join(", ");
  const ticket = passTicket(seen.pass, seen.community);
  const code = ticket && (
    <Text variant="code" tone={squeezed ? "ink" : "onFill"}>
      {displayCode(ticket.code)}
    </Text>
  );
  return (
    <BannerCard
      title={title}
      line={`${countOf(visitors.length, "guest")} · ${STATUS_LABELS[status]}`}
      lineIcon="account-group-outline"
      right={!squeezed && code}
    >
      {squeezed && code}
      <Text>{names}</Text>
      <Arrivals visitors={visitors} />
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
