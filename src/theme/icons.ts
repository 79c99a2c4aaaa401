import createIconSet from "@expo/vector-icons/createIconSet";
import glyphs from "@/assets/fonts/icons.json";
import { FONTS } from "./fonts";
import { FONT_NAMES } from "./tokens";

/** The Material Community Icons listed in scripts/assets/icon-names.txt. */
export type IconName = keyof typeof glyphs;

export const Glyph = createIconSet(glyphs, FONT_NAMES.icons, FONTS[FONT_NAMES.icons]);
