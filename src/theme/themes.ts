import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/domain/common/palette";
import { font, radius, space, typography } from "./tokens";

export type ThemeChoice = "system" | "light" | "dark";

/** What a colour says. "info" is the brand's violet. */
export type Tone = "info" | "good" | "warn" | "danger" | "quiet";

export interface Theme {
  dark: boolean;
  colors: Palette;
  /** `ink` reads on any ground and on `tint`; `colors.onFill` reads on `fill`. */
  tones: Record<Tone, { ink: string; fill: string; tint: string }>;
  /** The `boxShadow` of whatever floats. */
  lift: string;
  space: typeof space;
  radius: typeof radius;
  font: typeof font;
  typography: typeof typography;
}

function themeOf(colors: Palette, dark: boolean): Theme {
  const tones = {
    info: { ink: colors.actionInk, fill: colors.action, tint: colors.actionTint },
    good: { ink: colors.goodInk, fill: colors.goodFill, tint: colors.goodTint },
    warn: { ink: colors.warnInk, fill: colors.warnFill, tint: colors.warnTint },
    danger: { ink: colors.dangerInk, fill: colors.dangerFill, tint: colors.dangerTint },
    quiet: { ink: colors.inkSoft, fill: colors.quietFill, tint: colors.quietTint },
  };
  const lift = `0px 6px 20px ${colors.shadow}`;
  return { dark, colors, tones, lift, space, radius, font, typography };
}

export const LIGHT_THEME = themeOf(LIGHT_PALETTE, false);
export const DARK_THEME = themeOf(DARK_PALETTE, true);
