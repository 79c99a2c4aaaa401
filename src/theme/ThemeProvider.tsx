import { useEffect, useMemo, useState, type ReactNode } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { ActiveTheme } from "./context";
import { ReducedMotion } from "./motion";
import { PAPER_SETTINGS, paperTheme } from "./paper";
import { DARK_THEME, LIGHT_THEME, type ThemeChoice } from "./themes";

interface Props {
  choice: ThemeChoice;
  children: ReactNode;
}

export function ThemeProvider({ choice, children }: Props): ReactNode {
  const system = useColorScheme();
  const theme = (choice === "system" ? system : choice) === "dark" ? DARK_THEME : LIGHT_THEME;
  const paper = useMemo(() => paperTheme(theme), [theme]);

  const [reducedMotion, setReducedMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((on) => on && setReducedMotion(true));
    const listener = AccessibilityInfo.addEventListener("reduceMotionChanged", setReducedMotion);
    return () => listener.remove();
  }, []);

  return (
    <ActiveTheme value={theme}>
      <ReducedMotion value={reducedMotion}>
        <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </ReducedMotion>
    </ActiveTheme>
  );
}
