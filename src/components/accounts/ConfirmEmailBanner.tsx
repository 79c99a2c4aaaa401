import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Icon } from "@/src/components/Icon";
import { Tap } from "@/src/components/Tap";
import { Text } from "@/src/components/Text";
import { useMe } from "@/src/hooks/session";
import { makeStyles, TARGET, useCramped } from "@/src/theme";

/** On Home it doesn't scroll away, so it must stay low. */
const LARGEST_TEXT = 1.4;

/** Prompts until the sign-in address is confirmed or corrected. It shows it, so a slip is seen. */
export function ConfirmEmailBanner(): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();
  const navigation = useNavigation();
  const { signInEmail, signInEmailConfirmed } = useMe();
  if (!signInEmail || signInEmailConfirmed) return null;
  return (
    <Tap style={styles.banner} onPress={() => navigation.navigate("ConfirmEmail")}>
      {!cramped && <Icon name="email-alert-outline" tone="info" />}
      <Text numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT} style={styles.words}>
        <Text variant="label" tone="info" maxFontSizeMultiplier={LARGEST_TEXT}>
          Confirm
        </Text>
        {` ${signInEmail}`}
      </Text>
      <Icon name="chevron-right" tone="info" />
    </Tap>
  );
}

const useStyles = makeStyles(({ tones, radius, space }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: tones.info.tint,
  },
  words: { flex: 1 },
}));
