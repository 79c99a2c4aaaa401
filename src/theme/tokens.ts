import { Platform, type TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16, cards: 14 };
export const radius = { badge: 8, field: 12, card: 16, banner: 20, panel: 30, round: 999 };

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

export const HEADER_HEIGHT = 60;

/** How wide a screen's content may grow. */
export const WIDTHS = { narrow: 572, regular: 860, wide: 1200 };

export const FONT_NAMES = {
  regular: "Inter-Regular",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
  mono: "JetBrainsMono-SemiBold",
  icons: "GatelightIcons",
} as const;

/** Phones fall back to the system's face for other scripts; a browser would fall back to a serif. */
function withFallback(name: string, generic = "system-ui, sans-serif"): string {
  return Platform.OS === "web" ? `${name}, ${generic}` : name;
}

/** A weight is a family: Android ignores `fontWeight` on a font loaded at run time. */
export const font = {
  regular: withFallback(FONT_NAMES.regular),
  semibold: withFallback(FONT_NAMES.semibold),
  bold: withFallback(FONT_NAMES.bold),
  mono: withFallback(FONT_NAMES.mono, "monospace"),
};

export const typography = {
  hero: { fontFamily: font.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  section: { fontFamily: font.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  cardTitle: { fontFamily: font.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  button: { fontFamily: font.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  input: { fontFamily: font.regular, fontSize: 16 },
  body: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: font.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: font.mono, fontSize: 15, lineHeight: 20, letterSpacing: 0.5 },
  codeLarge: { fontFamily: font.mono, fontSize: 28, lineHeight: 36, letterSpacing: 2 },
} satisfies Record<string, TextStyle>;
