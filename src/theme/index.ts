export { makeStyles, useTheme } from "./context";
export type { IconName } from "./icons";
export { useColumns, useCramped, useSidePadding, useSqueezed, useWide } from "./layout";
export { NATIVE_DRIVER, useEased, useReducedMotion } from "./motion";
export { ThemeProvider } from "./ThemeProvider";
export type { ThemeChoice, Tone } from "./themes";
export { font, HEADER_HEIGHT, radius, space, TARGET, typography, WIDTHS } from "./tokens";
