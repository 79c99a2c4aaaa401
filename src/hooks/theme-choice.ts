import { useDispatch, useSelector } from "react-redux";
import { type Preferences, themeChosen } from "@/src/store/preferences";
import type { ThemeChoice } from "@/src/theme";

export function useThemeChoice(): [ThemeChoice, (choice: ThemeChoice) => void] {
  const dispatch = useDispatch();
  const choice = useSelector((state: Preferences) => state.themeChoice);
  return [choice, (next) => void dispatch(themeChosen(next))];
}
