import type { ReactNode } from "react";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { Glyph, type IconName } from "./icons";
import type { Theme } from "./themes";

export function paperTheme({ dark, colors, font, radius }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: radius.field,
    fonts: configureFonts({
      config: { fontFamily: font.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.actionInk,
      onPrimary: colors.page,
      primaryContainer: colors.actionTint,
      onPrimaryContainer: colors.actionInk,
      background: colors.field,
      onBackground: colors.ink,
      surface: colors.card,
      onSurface: colors.ink,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.inkFaint,
      outline: colors.fieldEdge,
      outlineVariant: colors.edge,
      error: colors.dangerInk,
      backdrop: colors.scrim,
    },
  };
}

/** Left to itself, Paper would load the whole icon font. */
export const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }): ReactNode => (
    <Glyph name={name as IconName} color={color} size={size} aria-hidden />
  ),
};
