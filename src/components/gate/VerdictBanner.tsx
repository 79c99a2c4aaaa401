import { type ReactNode, useEffect } from "react";
import { Platform, Vibration, View } from "react-native";
import { useAnnouncement } from "@/src/components/announce";
import { haptics } from "@/src/components/haptics";
import { Icon } from "@/src/components/Icon";
import { Scroller } from "@/src/components/Scroller";
import { Spinner } from "@/src/components/Spinner";
import { Text } from "@/src/components/Text";
import { makeStyles, useTheme } from "@/src/theme";
import { useShort, useSideways } from "./short";
import type { Standing } from "./standing";

const BUZZ = { good: [40], bad: [160, 80, 160] };

function feel(good: boolean): void {
  if (Platform.OS !== "web") return good ? haptics.success() : haptics.error();
  // A browser logs an error if it is asked to buzz before the first tap or key.
  if (navigator.userActivation?.hasBeenActive) Vibration.vibrate(good ? BUZZ.good : BUZZ.bad);
}

interface Props {
  standing: Standing;
  children: ReactNode;
}

/** A verdict, seen, felt and spoken. Its head stays in sight while the rest scrolls beneath. */
export function VerdictBanner({ standing, children }: Props): ReactNode {
  const { title, line, tone, icon } = standing;
  const styles = useStyles();
  const { fill } = useTheme().tones[tone];
  const short = useShort();
  // Sideways, a head that stayed would hide all else.
  const headStays = !useSideways();
  const good = tone === "good";
  useEffect(() => feel(good), [good]);
  useAnnouncement(`${title}. ${line}`);

  const head = (
    <View style={[styles.head, short && styles.low, { backgroundColor: fill }]}>
      <Icon name={icon} size={short ? 36 : 44} tone="onFill" />
      <View role="alert" style={styles.words}>
        <Text variant="hero" tone="onFill" heading={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="label" tone="onFill" maxFontSizeMultiplier={1.5}>
          {line}
        </Text>
      </View>
    </View>
  );
  return (
    <View style={styles.card}>
      {headStays && head}
      <Scroller style={styles.scroller}>
        {!headStays && head}
        <View style={styles.body}>{children}</View>
      </Scroller>
    </View>
  );
}

/** Holds the verdict's place while the server is asked. */
export function Checking(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.head, styles.checking]}>
      <Spinner />
      <Text variant="heading" tone="info">
        Checking…
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { flexShrink: 1, overflow: "hidden", borderRadius: radius.banner },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  low: { paddingVertical: space.sm },
  checking: { justifyContent: "center", backgroundColor: colors.actionTint },
  words: { flex: 1 },
  scroller: {
    flexGrow: 0,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.edge,
    borderBottomLeftRadius: radius.banner,
    borderBottomRightRadius: radius.banner,
    backgroundColor: colors.card,
  },
  body: { gap: 6, paddingHorizontal: space.lg, paddingVertical: 6 },
}));
