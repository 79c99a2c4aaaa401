import type { ReactNode } from "react";
import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";
import { Glyph, type IconName } from "./icons";
import type { Theme } from "./themes";

/** Not built on `MD3DarkTheme`: Paper's Babel plugin doesn't know it, and would bundle all of Paper. */
export function paperTheme({ dark, colors, font, radius }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark,
    roundness: radius.field,
    fonts: configureFonts({
      config: { fontFamily: font.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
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
      surfaceDisabled: colors.quietTint,
      onSurfaceDisabled: colors.inkFaint,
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
