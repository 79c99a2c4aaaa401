import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, space, useSidePadding, WIDTHS } from "@/src/theme";
import { Circles } from "./Circles";
import { IconButton } from "./IconButton";
import { KeyboardSafe } from "./KeyboardSafe";
import { Rise } from "./Rise";
import { Row } from "./Row";
import { Scroller } from "./Scroller";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { useToastRoom } from "./toast";
import { Wordmark } from "./Wordmark";

/** About the height of the wordmark and the sign-in card with what is beneath it. */
const USUAL_HEIGHT = 620;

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
  const { width, height, fontScale } = useWindowDimensions();
  // From the window alone, so that nothing moves when an error appears or the next step is shorter.
  const paddingTop = Math.max(
    space.xl,
    Math.round((height - top - bottom - USUAL_HEIGHT * fontScale) / 2),
  );
  const underToast = useToastRoom() - paddingTop;
  return (
    <KeyboardSafe style={styles.page}>
      <Circles />
      <Scroller
        style={{ marginTop: top }}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal, paddingTop, paddingBottom: bottom + space.xl },
        ]}
      >
        <View
          style={[
            width < WIDTHS.narrow ? styles.onMint : styles.centre,
            underToast > 0 && { opacity: 0, minHeight: underToast },
          ]}
        >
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
  content: { gap: space.xl },
  centre: { alignItems: "center" },
  // Centred on a phone, its last letters would lie on the violet circle.
  onMint: { paddingLeft: space.xl },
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
