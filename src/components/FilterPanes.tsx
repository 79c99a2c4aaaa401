import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, useCramped } from "@/src/theme";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { Scroller } from "./Scroller";
import { Sheet } from "./Sheet";
import { Tap } from "./Tap";
import { Text } from "./Text";

export interface FilterSection<Filters> {
  label: string;
  /** Whether this section narrows the list, which dots its name. */
  isSet: (draft: Filters) => boolean;
  render: (draft: Filters, change: (patch: Partial<Filters>) => void) => ReactNode;
}

interface Props<Filters> {
  visible: boolean;
  onClose: () => void;
  value: Filters;
  /** What "Clear" sets the draft to. */
  cleared: Filters;
  onApply: (filters: Filters) => void;
  canApply?: (draft: Filters) => boolean;
  sections: FilterSection<Filters>[];
}

/** The filter sheet: sections at the left, their options at the right, a draft until applied. */
export function FilterPanes<Filters extends object>(props: Props<Filters>): ReactNode {
  return props.visible && <Draft {...props} />;
}

function Draft<Filters extends object>({
  onClose,
  value,
  cleared,
  onApply,
  canApply,
  sections,
}: Props<Filters>): ReactNode {
  const styles = useStyles();
  const cramped = useCramped();
  const [draft, setDraft] = useState(value);
  const [shown, setShown] = useState(0);

  function apply(): void {
    onApply(draft);
    onClose();
  }

  const footer = (
    <ButtonRow>
      <Button variant="outlined" label="Clear" onPress={() => setDraft(cleared)} />
      <Button label="Apply" disabled={canApply?.(draft) === false} onPress={apply} />
    </ButtonRow>
  );

  return (
    <Sheet visible tall title="Filters" onClose={onClose} footer={footer}>
      <View style={[styles.panes, !cramped && styles.across]}>
        <Scroller
          tabIndex={undefined}
          style={[styles.rail, cramped ? styles.above : styles.beside]}
        >
          <View role="tablist" aria-label="Filter by" style={cramped && styles.wrapped}>
            {sections.map(({ label, isSet }, index) => (
              <Tap
                key={label}
                role="tab"
                aria-selected={index === shown}
                onPress={() => setShown(index)}
                style={[styles.tab, cramped && styles.tabAbove, index === shown && styles.shown]}
              >
                <Text
                  variant="label"
                  tone={index === shown ? "info" : "soft"}
                  maxFontSizeMultiplier={1.3}
                  style={styles.name}
                >
                  {label}
                </Text>
                {isSet(draft) && <View role="img" aria-label="set" style={styles.dot} />}
              </Tap>
            ))}
          </View>
        </Scroller>
        <Scroller key={shown} style={styles.pane} contentContainerStyle={styles.options}>
          {sections[shown]?.render(draft, (patch) => setDraft((old) => ({ ...old, ...patch })))}
        </Scroller>
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  panes: { flex: 1, borderTopWidth: 1, borderColor: colors.edge },
  across: { flexDirection: "row" },
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    borderColor: colors.edge,
    backgroundColor: colors.field,
  },
  beside: { width: "32%", minWidth: 120, borderRightWidth: 1 },
  above: { borderBottomWidth: 1 },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 52,
    paddingVertical: space.sm,
    paddingLeft: 13,
    paddingRight: space.sm,
    borderLeftWidth: 3,
    borderColor: colors.field,
    outlineOffset: -2,
  },
  tabAbove: {
    flexGrow: 1,
    justifyContent: "center",
    paddingLeft: space.lg,
    paddingRight: space.lg,
    borderLeftWidth: 0,
    borderBottomWidth: 3,
  },
  shown: { borderColor: colors.actionInk, backgroundColor: colors.actionTint },
  name: { flexShrink: 1 },
  dot: {
    position: "absolute",
    top: 22,
    right: 6,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.actionInk,
  },
  pane: { flex: 1 },
  options: { gap: space.md, padding: space.lg, paddingTop: space.md },
}));
