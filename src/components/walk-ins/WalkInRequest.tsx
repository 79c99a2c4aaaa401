import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { dotted } from "@/domain/common/text";
import type { Pass } from "@/domain/passes/types";
import { visitorsTitle } from "@/domain/passes/wording";
import { BannerCard } from "@/src/components/BannerCard";
import { Row } from "@/src/components/Row";
import { Text } from "@/src/components/Text";
import { useMembership } from "@/src/hooks/memberships";
import { useCramped } from "@/src/theme";
import { TimeLeft } from "./TimeLeft";
import { AnswerButtons } from "./WalkInAnswer";

/** Someone who waits at the gate for the user's answer. */
export function WalkInRequest({ pass }: { pass: Pass }): ReactNode {
  const place = useMembership(pass.communityId)?.community.name;
  const name = visitorsTitle(pass.visitors);
  return (
    <BannerCard
      aria-label={name}
      tone="warn"
      icon={useCramped() ? undefined : "walk"}
      title={name}
      line={place ? `At the gate of ${place}` : "At the gate"}
    >
      <Row wrap spread>
        <Text variant="label" style={styles.purpose}>
          {dotted(pass.purpose, pass.visitors[0]?.vehiclePlate)}
        </Text>
        <TimeLeft until={pass.endAt} />
      </Row>
      <AnswerButtons passId={pass.id} />
    </BannerCard>
  );
}

const styles = StyleSheet.create({ purpose: { flexShrink: 1 } });
