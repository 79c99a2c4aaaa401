import { useRecyclingState } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, useSqueezed, type IconName, type Tone } from "@/src/theme";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconDisc } from "./IconDisc";
import { Stack } from "./Stack";
import { Tap } from "./Tap";
import { Text } from "./Text";

const FOLDED_LINES = 3;
const FOLDS_FROM = 160;

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  date: string;
  body: string;
  unread?: boolean;
  onPress?: () => void;
  onUnfold?: () => void;
}

export function NoteCard({
  icon,
  tone,
  title,
  date,
  body,
  unread,
  onPress,
  onUnfold,
}: Props): ReactNode {
  const styles = useStyles();
  const squeezed = useSqueezed();
  const [open, setOpen] = useRecyclingState(false, [title, body]);
  const folds = body.length > FOLDS_FROM || body.split("\n").length > FOLDED_LINES;

  function toggle(): void {
    if (!open) onUnfold?.();
    setOpen(!open);
  }

  const note = (
    <>
      {!squeezed && <IconDisc icon={icon} tone={tone} />}
      <Stack grow gap="xs">
        <View style={styles.head}>
          <Text variant={unread ? "section" : "cardTitle"} style={styles.title}>
            {title}
          </Text>
          {unread && <View role="img" aria-label="Unread" style={styles.dot} />}
        </View>
        {!!body && (
          <Text
            tone={unread ? "ink" : "soft"}
            numberOfLines={folds && !open ? FOLDED_LINES : undefined}
          >
            {body}
          </Text>
        )}
        <Text variant="caption" tone="faint">
          {date}
        </Text>
      </Stack>
    </>
  );

  return (
    <Card flush style={unread === false && styles.read}>
      {onPress ? (
        <Tap onPress={onPress} style={styles.note}>
          {note}
        </Tap>
      ) : (
        <View style={styles.note}>{note}</View>
      )}
      {folds && (
        <Button
          variant="text"
          size="small"
          label={open ? "Show less" : "Read more"}
          onPress={toggle}
          style={[styles.fold, !squeezed && styles.pastDisc]}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  read: { backgroundColor: colors.page },
  note: {
    flexDirection: "row",
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
  head: { flexDirection: "row", gap: space.sm },
  title: { flex: 1 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: 5, backgroundColor: colors.actionInk },
  fold: { alignSelf: "flex-start", margin: space.xs, marginTop: -space.md },
  pastDisc: { marginLeft: 62 },
}));
