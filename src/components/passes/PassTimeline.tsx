import type { ReactNode } from "react";
import { View } from "react-native";
import { dotted } from "@/domain/common/text";
import { displayMoment } from "@/domain/common/time";
import type { Pass } from "@/domain/passes/types";
import type { AuditAction } from "@/domain/record/actions";
import { Button } from "@/src/components/Button";
import { ErrorState } from "@/src/components/ErrorState";
import { IconDisc } from "@/src/components/IconDisc";
import { SectionCard } from "@/src/components/SectionCard";
import { Spinner } from "@/src/components/Spinner";
import { Text } from "@/src/components/Text";
import { usePassTimeline } from "@/src/hooks/passes";
import { useNow } from "@/src/hooks/time";
import { type IconName, makeStyles, type Tone } from "@/src/theme";

const LOOKS: Partial<Record<AuditAction, { icon: IconName; tone: Tone }>> = {
  pass_edited: { icon: "pencil-outline", tone: "info" },
  pass_approved: { icon: "check", tone: "good" },
  pass_rejected: { icon: "close", tone: "danger" },
  pass_cancelled: { icon: "cancel", tone: "quiet" },
  pass_revoked: { icon: "cancel", tone: "danger" },
  pass_expired: { icon: "timer-off-outline", tone: "quiet" },
  walk_in_requested: { icon: "walk", tone: "info" },
  walk_in_confirmed: { icon: "check", tone: "good" },
  walk_in_declined: { icon: "close", tone: "danger" },
  walk_in_closed: { icon: "cancel", tone: "quiet" },
  check_in: { icon: "login", tone: "good" },
  check_out: { icon: "logout", tone: "info" },
  check_in_undone: { icon: "undo", tone: "warn" },
  entry_refused: { icon: "alert-outline", tone: "danger" },
  namesake_cleared: { icon: "account-check-outline", tone: "info" },
};

/** What happened to a pass, when and by whom. */
export function PassTimeline({ pass }: { pass: Pass }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { items, error, offline, refused, ...list } = usePassTimeline(pass.id);
  return (
    <SectionCard title="Timeline" icon="history">
      {list.loading && <Spinner label="Loading the timeline" />}
      {!items && !!error && (
        <ErrorState
          compact
          error={error}
          offline={offline}
          refused={refused}
          onRetry={list.onRefresh}
        />
      )}
      {!!items?.length && (
        <View role="list">
          {items.map(({ id, action, text, at, actorName }, index) => (
            <View key={id} role="listitem" style={styles.entry}>
              <View style={styles.rail}>
                <IconDisc size={30} icon="ticket-outline" {...LOOKS[action]} />
                {index < items.length - 1 && <View style={styles.thread} />}
              </View>
              <View style={[styles.words, index < items.length - 1 && styles.spaced]}>
                <Text variant="label">{text}</Text>
                <Text variant="small" tone="soft">
                  {dotted(displayMoment(at, pass.timeZone, now), actorName)}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
      {list.hasMore && (
        <Button
          variant="text"
          size="small"
          label="Show later events"
          loading={list.loadingMore}
          onPress={list.onLoadMore}
        />
      )}
    </SectionCard>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  entry: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  thread: { flex: 1, width: 2, backgroundColor: colors.edge },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
