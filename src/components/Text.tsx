import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { makeStyles, typography, type Tone } from "@/src/theme";

export type TextTone = Tone | "ink" | "soft" | "faint" | "onFill";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  center?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = "body",
  tone = "ink",
  center,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const styles = useStyles();
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "codeLarge" ? 1.3 : 2}
      {...(heading && { role: "heading", "aria-level": heading })}
      style={[styles.text, styles[variant], inks[tone], center && styles.center, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(() => ({
  ...typography,
  // Lets a browser break a long word, such as an e-mail address, to fit a row.
  text: { minWidth: 0 },
  center: { textAlign: "center" },
}));

export const useInks = makeStyles(({ colors }) => ({
  ink: { color: colors.ink },
  soft: { color: colors.inkSoft },
  faint: { color: colors.inkFaint },
  onFill: { color: colors.onFill },
  info: { color: colors.actionInk },
  good: { color: colors.goodInk },
  warn: { color: colors.warnInk },
  danger: { color: colors.dangerInk },
  quiet: { color: colors.inkSoft },
}));
