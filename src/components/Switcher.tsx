import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, TARGET, useSqueezed } from "@/src/theme";
import { Avatar } from "./Avatar";
import type { Action } from "./Button";
import { Divider } from "./Divider";
import { Icon } from "./Icon";
import { Overlay } from "./Overlay";
import { Scroller } from "./Scroller";
import { SettingRow } from "./SettingRow";
import { Tap } from "./Tap";
import { Text } from "./Text";

export interface SwitcherProps {
  items: readonly { id: string; name: string; line: string }[];
  activeId: string | undefined;
  onSelect: (id: string) => void;
  /** The rows beneath the communities, such as "Join or create". */
  actions: Action[];
  onFocus?: () => void;
}

/** The active community in the header, and the menu that changes it. */
export function Switcher({
  items,
  activeId,
  onSelect,
  actions,
  onFocus,
}: SwitcherProps): ReactNode {
  const styles = useStyles();
  const squeezed = useSqueezed();
  const [open, setOpen] = useState(false);
  const active = items.find((item) => item.id === activeId);
  const title = active?.name ?? "Gatelight";

  function choose(act: () => void): void {
    setOpen(false);
    act();
  }

  return (
    <>
      <Tap
        aria-label={[title, active?.line, "switch community"].filter(Boolean).join(", ")}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        onFocus={onFocus}
        style={styles.button}
      >
        <View style={styles.words}>
          <Text variant="cardTitle" tone="onFill" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {active && (
            <Text variant="caption" tone="onFill" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {active.line}
            </Text>
          )}
        </View>
        <Icon name="chevron-down" size={22} tone="onFill" />
      </Tap>
      <Overlay
        visible={open}
        onClose={() => setOpen(false)}
        label="Your communities"
        kind="menu"
        maxWidth={360}
      >
        <Scroller tabIndex={undefined} contentContainerStyle={styles.menu}>
          {items.map(({ id, name, line }) => (
            <SettingRow
              key={id}
              role="radio"
              aria-checked={id === activeId}
              label={name}
              hint={line}
              left={!squeezed && <Avatar name={name} size={38} />}
              onPress={() => choose(() => onSelect(id))}
            >
              {id === activeId && <Icon name="check-bold" tone="info" />}
            </SettingRow>
          ))}
          {items.length > 0 && <Divider />}
          {actions.map(({ label, icon = "plus", onPress }) => (
            <SettingRow key={label} label={label} icon={icon} onPress={() => choose(onPress)} />
          ))}
        </Scroller>
      </Overlay>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    maxWidth: "100%",
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    outlineColor: colors.onFill,
  },
  words: { flexShrink: 1 },
  menu: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
