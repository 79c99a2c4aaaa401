import icons from "@/assets/fonts/Icons.ttf";
import bold from "@/assets/fonts/Inter-Bold.ttf";
import regular from "@/assets/fonts/Inter-Regular.ttf";
import semibold from "@/assets/fonts/Inter-SemiBold.ttf";
import mono from "@/assets/fonts/JetBrainsMono-SemiBold.ttf";
import { FONT_NAMES } from "./tokens";

/** For expo-font's `useFonts`. */
export const FONTS = {
  [FONT_NAMES.regular]: regular,
  [FONT_NAMES.semibold]: semibold,
  [FONT_NAMES.bold]: bold,
  [FONT_NAMES.mono]: mono,
  [FONT_NAMES.icons]: icons,
};
