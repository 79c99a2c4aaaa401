import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, useWide, WIDTHS } from "@/src/theme";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { Scroller } from "./Scroller";
import { Text } from "./Text";

const TALL = 580;

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** A steady height and no padding, for children that scroll by themselves. */
  tall?: boolean;
  children: ReactNode;
}

/** Slides up on a phone, and is a centred dialog on a wide screen. Its children mount when it opens. */
export function Sheet({ visible, onClose, title, footer, tall, children }: Props): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  return (
    <Overlay
      visible={visible}
      onClose={onClose}
      label={title}
      kind={wide ? "dialog" : "sheet"}
      maxWidth={wide ? WIDTHS.narrow : undefined}
      height={tall ? TALL : undefined}
    >
      <Row style={styles.head}>
        <Text variant="heading" heading={2} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" tone="soft" onPress={onClose} />
      </Row>
      {tall ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <Scroller contentContainerStyle={styles.body}>{children}</Scroller>
      )}
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flex: 1 },
  head: { padding: space.sm, paddingLeft: space.lg },
  body: { gap: space.cards, padding: space.lg, paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.edge,
  },
}));
