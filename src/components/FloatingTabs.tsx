import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, space, useTheme, type IconName } from "@/src/theme";
import { CountBadge, shortCount } from "./CountBadge";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";

export interface TabItem {
  key: string;
  label: string;
  icon: IconName;
  activeIcon?: IconName;
  badge?: number;
}

interface Props {
  items: readonly TabItem[];
  activeKey: string | undefined;
  onSelect: (key: string) => void;
  /** Gives the value for `BottomInset`. */
  onHeight: (height: number) => void;
}

export function FloatingTabs({ items, activeKey, onSelect, onHeight }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.dock, { paddingBottom: Math.max(bottom + space.xs, space.md) }]}
      onLayout={(event) => onHeight(event.nativeEvent.layout.height)}
    >
      <LinearGradient colors={[`${colors.page}00`, colors.page, colors.page]} style={styles.fade} />
      <View role="tablist" aria-label="Main" style={styles.bar}>
        {items.map(({ key, label, icon, activeIcon = icon, badge }) => {
          const active = key === activeKey;
          const tone = active ? "onFill" : "soft";
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={active}
              aria-label={badge ? `${label}, ${shortCount(badge)}` : label}
              onPress={() => onSelect(key)}
              style={[styles.tab, active && styles.active]}
            >
              <Icon name={active ? activeIcon : icon} size={24} tone={tone} />
              <Text variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
              {!!badge && (
                <View style={styles.corner}>
                  <CountBadge count={badge} />
                </View>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, lift }) => ({
  dock: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    paddingHorizontal: space.md,
    pointerEvents: "box-none",
  },
  fade: { position: "absolute", inset: 0, pointerEvents: "none" },
  bar: {
    flexDirection: "row",
    width: "100%",
    maxWidth: 520,
    padding: 5,
    borderRadius: radius.banner,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
    boxShadow: lift,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    minWidth: 56,
    paddingHorizontal: space.xs,
    paddingVertical: 7,
    borderRadius: radius.card,
  },
  active: { backgroundColor: colors.brand },
  corner: {
    position: "absolute",
    top: 2,
    left: "50%",
    marginLeft: 4,
    width: 44,
    pointerEvents: "none",
    alignItems: "flex-start",
  },
}));
