import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useBottomInset } from "@/src/components/bottom-inset";
import { Card } from "@/src/components/Card";
import { EmptyState } from "@/src/components/EmptyState";
import { useKeyboardOpen } from "@/src/components/keyboard";
import { KeyboardSafe } from "@/src/components/KeyboardSafe";
import { Scroller } from "@/src/components/Scroller";
import { makeStyles, space, useSidePadding, useWide } from "@/src/theme";
import { useShort } from "./short";

interface Props {
  stats: ReactNode;
  scanner: ReactNode;
  walkIns: ReactNode;
  shortcuts: ReactNode;
  notices: ReactNode;
  /** A verdict or search results. On a phone, all but the camera makes way for it. */
  task: ReactNode;
  box: ReactNode;
}

/** On a phone, it is built up from the foot, so that the same button is always in the same place. */
export function ConsoleLayout(parts: Props): ReactNode {
  const { stats, scanner, walkIns, shortcuts, notices, task, box } = parts;
  const styles = useStyles();
  const wide = useWide();
  const short = useShort();
  // With large text, the shortcuts would fill the foot and push the box behind the tabs.
  const docked = useWindowDimensions().fontScale <= 1.4 && !wide;
  const inset = useBottomInset();
  const padding = {
    paddingHorizontal: useSidePadding("wide") - space.gutter,
    paddingBottom: (useKeyboardOpen() ? 0 : inset) + space.sm,
  };
  const crowded = !wide && !!task;
  const counts = <View style={crowded && styles.away}>{stats}</View>;

  return (
    <KeyboardSafe style={styles.page}>
      <View style={[styles.fill, wide && styles.columns, padding]}>
        <Scroller
          style={styles.fill}
          contentContainerStyle={[styles.watch, crowded && styles.squeezed]}
        >
          {!short && counts}
          <View style={[styles.scanner, !crowded && { minHeight: wide ? 220 : 132 }]}>
            {scanner}
          </View>
          {!docked && !crowded && shortcuts}
          {!crowded && walkIns}
          {short && counts}
        </Scroller>
        {wide ? (
          <View style={[styles.desk, styles.fill]}>
            {box}
            {notices}
            {task || (
              <Card style={styles.ready}>
                <EmptyState
                  compact={short}
                  icon="boom-gate-outline"
                  title="Ready for the next visitor"
                  message="Scan a pass, type its code or search."
                />
              </Card>
            )}
          </View>
        ) : (
          <View style={styles.dock}>
            {!(crowded && short) && notices}
            {task || (docked && shortcuts)}
            {box}
          </View>
        )}
      </View>
    </KeyboardSafe>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { backgroundColor: colors.page },
  fill: { flex: 1 },
  columns: { flexDirection: "row" },
  watch: { flexGrow: 1, gap: space.md, paddingTop: space.md, paddingHorizontal: space.gutter },
  squeezed: { flex: 1, paddingTop: space.sm },
  away: { display: "none" },
  scanner: { flexGrow: 1 },
  dock: { flexShrink: 1, gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.gutter },
  desk: { gap: space.md, paddingTop: space.md, paddingRight: space.gutter },
  ready: { flex: 1, overflow: "hidden", justifyContent: "center" },
}));
