import { createContext, useContext, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { makeStyles } from "@/src/theme";
import { Tap } from "./Tap";

interface Props extends Pick<ViewProps, "style" | "children" | "aria-label" | "testID"> {
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  /** No padding, for content that reaches the edges. */
  flush?: boolean;
}

/** True among cards that stand side by side, which then share one height. */
export const SideBySide = createContext(false);

export function Card({ onPress, flush, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const stretched = useContext(SideBySide);
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    stretched && styles.stretched,
    style,
  ];
  if (onPress) return <Tap onPress={onPress} style={look} {...rest} />;
  return <View role={rest["aria-label"] ? "group" : undefined} style={look} {...rest} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  padded: { padding: space.lg, gap: space.md },
  stretched: { flexGrow: 1 },
  flush: { overflow: "hidden" },
}));
