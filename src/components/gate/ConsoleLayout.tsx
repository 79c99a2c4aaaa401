import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useBottomInset } from "@/src/components/bottom-inset";
import { Card } from "@/src/components/Card";
import { EmptyState } from "@/src/components/EmptyState";
import { useKeyboardOpen } from "@/src/components/keyboard";
import { KeyboardSafe } from "@/src/components/KeyboardSafe";
import { Scroller } from "@/src/components/Scroller";
import { makeStyles, space, useSidePadding, useWide } from "@/src/theme";
import { useShort, useSideways } from "./short";

/** A strip of camera that a long verdict leaves free. An Undo can appear there and move no row. */
const HEADROOM = 72;

interface Props {
  stats: ReactNode;
  scanner: ReactNode;
  walkIns: ReactNode;
  shortcuts: ReactNode;
  notices: ReactNode;
  /** A verdict or search results. On a phone, all but the camera makes way for it. */
  task: ReactNode;
  box: ReactNode;
  /** Whether the box holds any text. */
  searching: boolean;
}

/**
 * What the guard watches, and under or beside it what they work with. On a phone it is built up
 * from the foot, so that the same button is always in the same place.
 */
export function ConsoleLayout(parts: Props): ReactNode {
  const { stats, scanner, walkIns, shortcuts, notices, task, box, searching } = parts;
  const styles = useStyles();
  const wide = useWide();
  const short = useShort();
  const sideways = useSideways();
  const typing = useKeyboardOpen();
  const { fontScale } = useWindowDimensions();
  // With large text, the shortcuts would fill the foot and push the box behind the tabs.
  const docked = fontScale <= 1.4;
  const inset = useBottomInset();
  const padding = {
    paddingHorizontal: useSidePadding("wide") - space.gutter,
    paddingBottom: (typing ? 0 : inset) + space.sm,
  };
  const crowded = !wide && !!task;
  const full = crowded && (short || typing);
  const counts = (
    <View style={[short ? styles.beneath : styles.above, crowded && styles.away]}>{stats}</View>
  );

  return (
    <KeyboardSafe style={styles.page}>
      <View style={[styles.fill, wide && styles.columns, padding]}>
        <View
          style={[
            styles.watch,
            crowded && !full && { minHeight: HEADROOM * Math.max(1, fontScale) },
          ]}
        >
          <Scroller
            style={styles.fill}
            contentContainerStyle={[styles.content, crowded && styles.squeezed]}
          >
            {!short && counts}
            {scanner}
            <View style={crowded && styles.away}>{walkIns}</View>
            {!docked && !crowded && <View style={styles.beneath}>{shortcuts}</View>}
            {short && counts}
          </Scroller>
          {!!notices && <View style={[styles.notices, full && styles.away]}>{notices}</View>}
        </View>
        <View style={wide ? styles.desk : styles.dock}>
          {wide && <View style={sideways && !!task && !searching && styles.unseen}>{box}</View>}
          {wide && !task && !sideways && (
            <Card style={styles.ready}>
              <EmptyState
                compact={short}
                icon="boom-gate-outline"
                title="Ready for the next visitor"
                message="Scan a pass, type its code or search."
              />
            </Card>
          )}
          {task}
          {docked && <View style={!!task && styles.away}>{shortcuts}</View>}
          {!wide && box}
        </View>
      </View>
    </KeyboardSafe>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  fill: { flex: 1 },
  columns: { flexDirection: "row" },
  watch: { flex: 1, overflow: "hidden" },
  content: { flexGrow: 1, paddingTop: space.md, paddingHorizontal: space.gutter },
  squeezed: { flex: 1, paddingTop: space.sm },
  above: { marginBottom: space.sm },
  beneath: { marginTop: space.md },
  // Hidden and not removed, so that nothing is built or read again between two cars.
  away: { display: "none" },
  // Gives up its room and can still take the focus, so that a keyboard can begin the next search.
  unseen: { position: "absolute", opacity: 0, pointerEvents: "none" },
  notices: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.gutter },
  dock: { flexShrink: 1, gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.gutter },
  desk: { flex: 1, gap: space.md, paddingTop: space.md, paddingRight: space.gutter },
  ready: { flex: 1, overflow: "hidden", justifyContent: "center" },
}));
