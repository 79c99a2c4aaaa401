import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { LIGHT_THEME, type Theme } from "./themes";

export const ActiveTheme = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ActiveTheme);
}

/** Makes a hook that gives a component's styles, built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
