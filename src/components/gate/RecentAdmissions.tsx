import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";
import { SECOND } from "@/domain/common/time";
import { useAnnouncement } from "@/src/components/announce";
import { Button } from "@/src/components/Button";
import { Icon } from "@/src/components/Icon";
import { IconButton } from "@/src/components/IconButton";
import { Scroller } from "@/src/components/Scroller";
import { Text } from "@/src/components/Text";
import { countdownText } from "@/src/components/walk-ins/TimeLeft";
import { useUndoCheckIn } from "@/src/hooks/gate";
import type { Admission } from "@/src/hooks/gate-admissions";
import { useNow } from "@/src/hooks/time";
import { makeStyles, useCramped, useSqueezed } from "@/src/theme";
import { useSteady } from "./steady";

interface Props {
  /** Oldest first. */
  admissions: Admission[];
  /** The next visitor is on screen, and nothing green may seem to be about them. */
  past: boolean;
  onUndone: (admission: Admission) => void;
}

/** Confirms the latest check-in, and keeps each one's Undo at hand for its two minutes. */
export const RecentAdmissions = memo(function RecentAdmissions(props: Props): ReactNode {
  const { admissions, past, onUndone } = props;
  const styles = useStyles();
  const squeezed = useSqueezed();
  const [unfolded, setUnfolded] = useState(false);
  const [undone, setUndone] = useState<string>();
  // An undo moves another check-in's button to where the thumb is.
  const steady = useSteady(undone);
  const undo = useUndoCheckIn();
  const latest = admissions.at(-1);
  useAnnouncement(latest && `${latest.title} checked in`);
  // Above a verdict there is room for the latest alone.
  const earlier = past ? 0 : admissions.length - 1;

  async function takeBack(admission: Admission): Promise<void> {
    if (!(await undo.send(admission.input))) return;
    setUndone(admission.key);
    onUndone(admission);
  }

  function undoButton(admission: Admission): ReactNode {
    const name = `Undo for ${admission.title}`;
    const loading = undo.pendingInput === admission.input;
    const press = { disabled: !steady || loading, onPress: () => takeBack(admission) };
    if (squeezed) return <IconButton icon="undo" label={name} tinted {...press} />;
    return (
      <Button
        label="Undo"
        aria-label={name}
        variant="outlined"
        size="small"
        loading={loading}
        {...press}
      />
    );
  }

  return (
    <Scroller style={styles.list} contentContainerStyle={styles.rows}>
      {admissions.slice(unfolded && !past ? 0 : -1).map((admission) => (
        <View key={admission.key} style={[styles.row, past && styles.past]}>
          {!past && <Icon name="boom-gate-up-outline" size={24} tone="good" />}
          <View style={styles.words}>
            <Text role="status" variant="label" tone={past ? "soft" : "ink"} numberOfLines={1}>
              {admission.title}
            </Text>
            <UndoTime until={admission.undoUntil} />
          </View>
          {earlier > 0 && admission === latest && (
            <IconButton
              icon={unfolded ? "chevron-down" : "history"}
              label={`Earlier check-ins: ${earlier}`}
              aria-expanded={unfolded}
              onPress={() => setUnfolded(!unfolded)}
            />
          )}
          {undoButton(admission)}
        </View>
      ))}
    </Scroller>
  );
});

function UndoTime({ until }: { until: number }): ReactNode {
  const seconds = Math.max(0, Math.round((until - useNow(SECOND).getTime()) / SECOND));
  const cramped = useCramped();
  return (
    <Text variant="caption" tone="soft">
      {!cramped && "Checked in · "}
      {countdownText(seconds)} to undo
    </Text>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  list: { flexGrow: 0, flexShrink: 0, maxHeight: 200 },
  rows: { gap: space.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: 6,
    paddingLeft: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.goodTint,
  },
  past: { paddingLeft: space.sm, backgroundColor: colors.quietTint },
  words: { flex: 1, marginHorizontal: space.sm },
}));
