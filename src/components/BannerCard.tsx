import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, useTheme, type IconName, type Tone } from "@/src/theme";
import { BrandGradient } from "./BrandGradient";
import { Card } from "./Card";
import { FactTiles, type Fact } from "./FactTiles";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface Props {
  title: string;
  line?: string;
  lineIcon?: IconName;
  icon?: IconName;
  /** Fills the head with a status colour in place of the gradient. */
  tone?: Tone;
  right?: ReactNode;
  tiles?: Fact[];
  onPress?: () => void;
  "aria-label"?: string;
  children?: ReactNode;
}

export function BannerCard({
  title,
  line,
  lineIcon,
  icon,
  tone,
  right,
  tiles,
  onPress,
  children,
  "aria-label": label,
}: Props): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const Head = tone ? View : BrandGradient;
  return (
    <Card flush aria-label={label} onPress={onPress} style={styles.card}>
      <Head style={[styles.head, tone && { backgroundColor: tones[tone].fill }]}>
        {icon && <Icon name={icon} size={28} tone="onFill" />}
        <Stack grow gap="xs">
          <Text
            variant="heading"
            tone="onFill"
            heading={onPress ? undefined : 2}
            maxFontSizeMultiplier={1.6}
          >
            {title}
          </Text>
          {!!line && (
            <Row gap="xs">
              {lineIcon && <Icon name={lineIcon} size={16} tone="onFill" />}
              <Text variant="small" tone="onFill" style={styles.line}>
                {line}
              </Text>
            </Row>
          )}
        </Stack>
        {right}
      </Head>
      {!!(tiles || children) && (
        <Stack style={styles.body}>
          {tiles && <FactTiles facts={tiles} />}
          {children}
        </Stack>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: { borderRadius: radius.banner, borderWidth: 0 },
  head: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.lg },
  line: { flexShrink: 1 },
  body: {
    flexGrow: 1,
    padding: space.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.edge,
    borderBottomLeftRadius: radius.banner,
    borderBottomRightRadius: radius.banner,
  },
}));
