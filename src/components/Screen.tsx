import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, space, useSidePadding, useWide, type WIDTHS } from "@/src/theme";
import { useBottomInset } from "./bottom-inset";
import type { Action } from "./Button";
import { FLOATING_ACTION_ROOM, FloatingAction } from "./FloatingAction";
import { KeyboardSafe } from "./KeyboardSafe";
import { usePullToRefresh } from "./pull-to-refresh";
import { focusClearOf, Scroller } from "./Scroller";

interface Props {
  width?: keyof typeof WIDTHS;
  /** Reaches the screen's edges, above the content. */
  hero?: ReactNode;
  /** Stays in sight: at the foot, above the keyboard, or on a wide screen right under the content. */
  footer?: ReactNode;
  action?: Action;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The scrolling body of a screen, beneath its header. */
export function Screen({
  width = "regular",
  hero,
  footer,
  action,
  onRefresh,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const side = useSidePadding(width);
  const inset = useBottomInset();
  const refreshControl = usePullToRefresh(onRefresh);
  const follows = useWide() && !!footer;
  const covered = (footer ? 0 : inset) + (action ? FLOATING_ACTION_ROOM : 0);
  const paddingBottom = (footer ? space.lg : space.xl) + covered;
  return (
    <KeyboardSafe style={styles.page}>
      <Scroller
        style={[focusClearOf(covered), follows && styles.snug]}
        refreshControl={refreshControl}
        contentContainerStyle={styles.grow}
      >
        {hero}
        <View style={[styles.grow, styles.content, { paddingHorizontal: side, paddingBottom }]}>
          {children}
        </View>
      </Scroller>
      {!!footer && (
        <View
          style={[
            styles.footer,
            follows ? { marginHorizontal: side } : { paddingHorizontal: side },
            { paddingBottom: inset + space.md },
          ]}
        >
          {footer}
        </View>
      )}
      {action && <FloatingAction right={side} {...action} />}
    </KeyboardSafe>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  grow: { flexGrow: 1 },
  snug: { flexGrow: 0 },
  content: { gap: space.cards, paddingTop: space.lg },
  footer: { gap: space.sm, paddingTop: space.md, borderTopWidth: 1, borderColor: colors.edge },
}));
