import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, space, useSidePadding } from "@/src/theme";
import { Circles } from "./Circles";
import { IconButton } from "./IconButton";
import { KeyboardSafe } from "./KeyboardSafe";
import { Rise } from "./Rise";
import { Row } from "./Row";
import { Scroller } from "./Scroller";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Wordmark } from "./Wordmark";

interface Props {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Centred beneath the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A whole screen with no header: the circles, the wordmark and a rising card. */
export function SignInFrame({ title, subtitle, onBack, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const paddingHorizontal = useSidePadding("narrow");
  return (
    <KeyboardSafe style={styles.page}>
      <Circles />
      <Scroller
        style={{ marginTop: top }}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal, paddingBottom: bottom + space.xl },
        ]}
      >
        <View style={styles.centre}>
          <Wordmark />
        </View>
        <Rise fade distance={28} style={styles.card}>
          <Stack gap="xs">
            <Row gap="xs">
              {onBack && (
                <IconButton
                  icon="chevron-left"
                  label="Back"
                  tone="ink"
                  onPress={onBack}
                  style={styles.back}
                />
              )}
              <Text variant="title" heading={1} maxFontSizeMultiplier={1.5} style={styles.title}>
                {title}
              </Text>
            </Row>
            {!!subtitle && <Text tone="soft">{subtitle}</Text>}
          </Stack>
          {children}
        </Rise>
        {!!footer && <View style={styles.centre}>{footer}</View>}
      </Scroller>
    </KeyboardSafe>
  );
}

const useStyles = makeStyles(({ colors, radius, lift }) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: "center", gap: space.xl, paddingTop: 40 },
  centre: { alignItems: "center" },
  card: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
    boxShadow: lift,
  },
  back: { marginLeft: -space.md, marginVertical: -space.sm },
  title: { flex: 1 },
}));
